import sql from 'sql-template-tag';
import type {Match} from '../../domain/plans/battle';
import type {BattlePool} from '../../domain/records';
import {Refusal} from '../../domain/Refusal';
import type {Diary} from '../Diary';

interface StoredMatch extends Match {
  id: string;
  playedAt: string;
}

/** Oldest first, in the same order on every device. */
export function readMatches({db}: Diary, pool: BattlePool): Promise<Match[]> {
  return db.query(
    sql`SELECT winnerId, loserId FROM matchResults WHERE pool = ${pool} ORDER BY playedAt, id`,
  );
}

export function recordMatch(
  diary: Diary,
  pool: BattlePool,
  {winnerId, loserId}: Match,
): Promise<void> {
  return diary.write(async change => {
    if (winnerId === loserId) {
      throw new Refusal('invalid', 'A battle needs two different entries.');
    }
    const {clock, randomId} = diary.services;
    // Ratings depend on the order of play, which must hold even when the clock is set back.
    const last = await readLastMatch(diary, pool);
    const time = Math.max(
      clock.now().getTime(),
      last ? Date.parse(last.playedAt) + 1 : 0,
    );
    change.set('matchResult', randomId(), {
      pool,
      winnerId,
      loserId,
      playedAt: new Date(time).toISOString(),
    });
  });
}

/** Takes back the pool's latest result. */
export function undoMatch(diary: Diary, pool: BattlePool): Promise<void> {
  return diary.write(async change => {
    const last = await readLastMatch(diary, pool);
    if (last) {
      change.remove('matchResult', last.id);
    }
  });
}

async function readLastMatch(
  {db}: Diary,
  pool: BattlePool,
): Promise<StoredMatch | undefined> {
  const [last] = await db.query<StoredMatch>(
    sql`SELECT * FROM matchResults WHERE pool = ${pool} ORDER BY playedAt DESC, id DESC LIMIT 1`,
  );
  return last;
}
