import sql from 'sql-template-tag';
import type {Day} from '../../domain/dates';
import type {Database, Statement} from '../../services/database';
import type {Diary} from '../Diary';
import {attended, queryCount} from '../sql';
import {COUNT_KINDS, countedAfresh} from './countsSql';

/** Moves the tallies to today. From then on, triggers keep them in step with every write. */
export function catchUpTallies(diary: Diary): Promise<void> {
  return diary.write(async change => {
    const today = diary.today();
    const [last] = await diary.db.query<{day: Day}>(
      sql`SELECT day FROM tallyDay`,
    );
    if (last?.day === today) {
      return;
    }
    if (!last || (await hasAttendanceChanged(diary.db, last.day, today))) {
      change.runLocally(recount(today));
    }
    change.runLocally([
      sql`DELETE FROM tallyDay`,
      sql`INSERT INTO tallyDay VALUES (${today})`,
    ]);
  });
}

/** Either day can be the later one, since a flight west turns the date back. */
async function hasAttendanceChanged(
  db: Database,
  oneDay: Day,
  otherDay: Day,
): Promise<boolean> {
  const changed = await queryCount(
    db,
    sql`SELECT count(*) AS count FROM concerts
      WHERE (${attended('concerts', oneDay)}) <> (${attended('concerts', otherDay)})`,
  );
  return changed > 0;
}

function recount(today: Day): Statement[] {
  return [
    sql`DELETE FROM tallies`,
    ...COUNT_KINDS.map(
      kind =>
        sql`INSERT INTO tallies SELECT ${kind}, subjectId, count, amount FROM (${countedAfresh(kind, {}, today)})`,
    ),
  ];
}
