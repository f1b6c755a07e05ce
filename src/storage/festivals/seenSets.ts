import sql from 'sql-template-tag';
import {checked} from '../../domain/checked';
import type {Familiarity} from '../../domain/concert';
import {concertSchema} from '../../domain/concertSchema';
import type {Day} from '../../domain/dates';
import {concertIdOfSet} from '../../domain/ids';
import {hasDayCome, type FestivalSet} from '../../domain/plans/festival';
import {Refusal} from '../../domain/Refusal';
import {changeConcerts} from '../concerts/changeConcerts';
import type {Diary} from '../Diary';
import {changePlans, requireFestival, requireSet} from './guards';

export interface SeenRequest {
  setId: string;
  /** The user's answers, once asked. */
  day?: Day;
  familiarity?: Familiarity;
}

export type SeenResult = 'seen' | 'needsDay' | 'needsFamiliarity';

/** Puts the set in the diary as an attended show, or says what it has to ask first. */
export function markSetSeen(
  diary: Diary,
  request: SeenRequest,
): Promise<SeenResult> {
  return changePlans(diary, async change => {
    const set = await requireSet(diary, request.setId);
    const festival = await requireFestival(diary, set.festivalId);
    const {id: festivalId, venueId, startDate, endDate} = festival;
    const day =
      set.day ?? request.day ?? (startDate === endDate ? startDate : null);
    if (!hasDayCome(festival, day, diary.today())) {
      throw new Refusal(
        'invalid',
        'A set can’t be marked as seen before its day.',
      );
    }
    if (!day) {
      return 'needsDay';
    }

    const seen = {festivalId, markedSeen: true, cancelled: null} as const;
    const loggedId = await findLoggedShow(diary, set, day);
    if (loggedId) {
      change.fill('concert', loggedId, {venueId, setTime: set.start});
      change.set('concert', loggedId, seen);
    } else {
      const familiarity =
        request.familiarity ??
        (await readFamiliarity(diary, set.artistId, day));
      if (!familiarity) {
        return 'needsFamiliarity';
      }
      // The set may have been marked and unmarked before, here or on another device.
      const id = concertIdOfSet(set.id);
      change.restore('concert', id);
      change.fill('concert', id, {
        venueId,
        source: 'manual',
        createdAt: diary.services.clock.now().toISOString(),
      });
      change.set('concert', id, {
        ...seen,
        type: 'festivalSet',
        artistId: set.artistId,
        date: checked(concertSchema.shape.date, day),
        setTime: set.start,
        familiarity,
      });
    }
    change.set('festivalSet', set.id, {
      day,
      dropped: null,
      concertId: loggedId,
    });
    return 'seen';
  });
}

/** Deletes the set's show. */
export function unmarkSetSeen(diary: Diary, setId: string): Promise<void> {
  return changeConcerts(diary, async change => {
    const {concertId} = await requireSet(diary, setId);
    if (concertId) {
      change.remove('concert', concertId);
    }
  });
}

/** The set's own show, or else one that was logged by hand or imported and that no other set has claimed. */
async function findLoggedShow(
  {db}: Diary,
  set: FestivalSet,
  day: Day,
): Promise<string | null> {
  const [show] = await db.query<{id: string}>(sql`
    SELECT concerts.id FROM festivalSets JOIN concerts ON concerts.id = concertId WHERE festivalSets.id = ${set.id}
    UNION ALL
    SELECT id FROM acts JOIN concerts ON id = acts.concertId
    WHERE acts.artistId = ${set.artistId} AND role = 'main' AND acts.date = ${day} AND type = 'festivalSet'
      AND coalesce(festivalId, ${set.festivalId}) = ${set.festivalId}
      AND id NOT IN (SELECT concertId FROM festivalSets WHERE festivalId = ${set.festivalId})
    LIMIT 1`);
  return show?.id ?? null;
}

/** Goes by the act's latest show up to that day. Nobody is brand new twice. */
async function readFamiliarity(
  {db}: Diary,
  artistId: string,
  day: Day,
): Promise<Familiarity | undefined> {
  const [latest] = await db.query<{
    familiarity: Familiarity;
  }>(sql`SELECT familiarity
    FROM acts JOIN concerts ON id = concertId
    WHERE acts.artistId = ${artistId} AND role = 'main' AND acts.date <= ${day} AND concerts.attendedAfter IS NOT NULL
    ORDER BY acts.sortKey DESC LIMIT 1`);
  return latest?.familiarity === 'new' ? 'casual' : latest?.familiarity;
}
