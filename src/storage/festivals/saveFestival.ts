import sql from 'sql-template-tag';
import {checked} from '../../domain/checked';
import {
  festivalSchema,
  type Festival,
  type FestivalDates,
  type FestivalDraft,
} from '../../domain/plans/festival';
import {earliestShows} from '../../domain/plans/goals';
import {festivalTarget, isSameTarget} from '../../domain/plans/targets';
import {withUntouchedFrom} from '../../domain/plans/withUntouchedFrom';
import {Refusal} from '../../domain/Refusal';
import {changeConcerts} from '../concerts/changeConcerts';
import {stageVenue} from '../concerts/stageConcert';
import type {Diary} from '../Diary';
import {stageFreshTicks} from '../plans/freshTicks';
import {readAllGoals, readCandidates} from '../plans/readGoals';
import type {Change} from '../records/Change';
import {attended, queryCount} from '../sql';
import {changePlans} from './guards';
import {readFestival} from './readFestivals';
import {readSets} from './readSets';

/** `opened` is the festival as its form first showed it. */
export function saveFestival(
  diary: Diary,
  id: string,
  draft: FestivalDraft,
  opened?: Festival,
): Promise<void> {
  return changePlans(diary, async change => {
    const {venue, currency, ...details} = checked(festivalSchema, draft);
    const edited = {
      ...details,
      venueId: venue && stageVenue(change, venue),
      currency: details.priceMinor === null ? null : currency,
    };
    const original = await readFestival(diary, id);
    const fields =
      original && opened
        ? withUntouchedFrom(original, {opened, edited}, [
            ['name'],
            ['venueId'],
            ['startDate', 'endDate'],
            ['priceMinor', 'currency'],
          ])
        : edited;
    change.set('festival', id, fields);

    if (original) {
      const {name, venueId} = fields;
      await refuseStrandedSets(diary, id, fields);
      await stageRenameTicks(diary, change, original, name);
      for (const show of await readShows(diary, id)) {
        if (show.venueId === original.venueId && show.venueId !== venueId) {
          change.set('concert', show.id, {venueId});
        }
      }
    }
  });
}

/** Its logged sets stay in the diary as shows of their own, unless they are to go too. */
export function deleteFestival(
  diary: Diary,
  id: string,
  loggedSets: 'keep' | 'delete' = 'keep',
): Promise<void> {
  const work = async (change: Change): Promise<void> => {
    change.remove('festival', id);
    for (const set of await readSets(diary, {festivalId: id})) {
      change.remove('festivalSet', set.id);
    }
    for (const show of await readShows(diary, id)) {
      if (loggedSets === 'keep') {
        change.set('concert', show.id, {festivalId: null});
      } else {
        change.remove('concert', show.id);
      }
    }
  };
  // Kept shows were still attended, so a plain write leaves their ticks as they are.
  return loggedSets === 'keep'
    ? diary.write(work)
    : changeConcerts(diary, work);
}

function readShows(
  {db}: Diary,
  festivalId: string,
): Promise<{id: string; venueId: string | null}[]> {
  return db.query(
    sql`SELECT id, venueId FROM concerts WHERE festivalId = ${festivalId}`,
  );
}

async function refuseStrandedSets(
  {db}: Diary,
  id: string,
  {startDate, endDate}: FestivalDates,
): Promise<void> {
  const count = await queryCount(
    db,
    sql`SELECT count(*) AS count FROM festivalSets WHERE festivalId = ${id} AND day NOT BETWEEN ${startDate} AND ${endDate}`,
  );
  if (count > 0) {
    throw new Refusal(
      'invalid',
      'Those dates leave out a day that has sets. Move or remove its sets first.',
    );
  }
}

/** A festival is on the bucket list by name, so a new name can open one item and tick another. */
async function stageRenameTicks(
  diary: Diary,
  change: Change,
  original: Festival,
  festivalName: string,
): Promise<void> {
  const [before, after] = [
    festivalTarget(original.name),
    festivalTarget(festivalName),
  ];
  if (isSameTarget(before, after)) {
    return;
  }
  const today = diary.today();
  const [goals, shows] = await Promise.all([
    readAllGoals(diary.db, today),
    readCandidates(
      diary.db,
      sql`festivalId = ${original.id} AND ${attended('concerts', today)}`,
    ),
  ]);
  for (const goal of goals) {
    if (
      isSameTarget(goal, before) &&
      shows.some(show => show.id === goal.doneConcertId)
    ) {
      change.set(goal.kind, goal.id, {doneConcertId: null});
    }
  }
  const open = goals.filter(
    goal => !goal.doneConcertId && isSameTarget(goal, after),
  );
  stageFreshTicks(
    change,
    earliestShows(
      open,
      shows.map(show => ({...show, festivalName})),
    ),
  );
}
