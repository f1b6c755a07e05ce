import {compact, keyBy, partition, uniq} from 'es-toolkit/array';
import sql from 'sql-template-tag';
import type {Day} from '../../domain/dates';
import {
  addedOn,
  dateOf,
  earliestShows,
  isAttended,
  meets,
  type Candidate,
  type Goal,
} from '../../domain/plans/goals';
import {isFestivalTarget, targetsOfShow} from '../../domain/plans/targets';
import type {Fields} from '../../domain/records';
import type {Diary} from '../Diary';
import type {Change, Transition} from '../records/Change';
import {attended} from '../sql';
import {stageFreshTicks} from './freshTicks';
import {readAllGoals, readCandidates, readGoalsAround} from './readGoals';

interface EditedShow {
  id: string;
  before: Candidate | null;
  after: Candidate | null;
}

/**
 * Saving a show ticks `allMatches`. A change that only passes over it, such as a rename, ticks `newMatches`,
 * which leaves open a goal to see its act again.
 */
export type TickRule = 'allMatches' | 'newMatches';

/** Ticks what the saved shows bring, and reopens what they no longer do. */
export async function stageTicks(
  change: Change,
  concerts: Transition<'concert'>[],
  today: Day,
  rule: TickRule,
): Promise<void> {
  // A show that is not attended, and was not before, can neither earn a tick nor lose one.
  const edits = (await withFestivalNames(change, concerts)).filter(edit =>
    compact([edit.before, edit.after]).some(show => isAttended(show, today)),
  );
  const goals = await readGoalsAtStake(change, edits, today);
  if (goals.length === 0) {
    return;
  }

  const editsById = new Map(edits.map(edit => [edit.id, edit]));
  const metBefore = ({id}: Candidate, goal: Goal): boolean => {
    const before = editsById.get(id)?.before;
    return Boolean(before && isAttended(before, today) && meets(before, goal));
  };
  const saved = compact(edits.map(edit => edit.after)).filter(show =>
    isAttended(show, today),
  );
  stageFreshTicks(
    change,
    earliestShows(
      goals.filter(goal => !goal.doneConcertId),
      saved,
      (show, goal) => rule === 'allMatches' || !metBefore(show, goal),
    ),
  );

  const editOf = (goal: Goal): EditedShow | undefined =>
    editsById.get(goal.doneConcertId ?? '');
  const undone = goals.filter(goal => undoes(editOf(goal), goal, today));
  if (undone.length === 0) {
    return;
  }

  // The tick passes to a show that would have earned it anyway: a later one, or another set of the same festival.
  const others = await readCandidates(
    change.db,
    sql`${attended('concerts', today)} AND (sortKey >= ${firstAddedOn(undone)} OR festivalId IN (
      SELECT ticking.festivalId FROM goals JOIN concerts AS ticking ON ticking.id = goals.doneConcertId))`,
  );
  const heirs = earliestShows(
    undone,
    [...saved, ...others.filter(show => !editsById.has(show.id))],
    (show, goal) =>
      isSinceAdded(show, goal) || isAtSameFestival(show, editOf(goal)?.before),
  );
  for (const goal of undone) {
    change.set(goal.kind, goal.id, {
      doneConcertId: heirs.get(goal)?.id ?? null,
    });
  }
}

/** Ticks for shows that became attended with no save: at midnight, while the app was closed, or on another device. */
export function catchUpTicks(diary: Diary): Promise<void> {
  return diary.write(async change => {
    const today = diary.today();
    const [done, waiting] = partition(
      await readAllGoals(diary.db, today),
      goal => goal.doneConcertId !== null,
    );
    const mistaken = await findMistakenTicks(diary, done);
    mistaken.forEach(goal =>
      change.set(goal.kind, goal.id, {doneConcertId: null}),
    );

    const open = [...waiting, ...mistaken];
    if (open.length > 0) {
      const shows = await readCandidates(
        diary.db,
        sql`sortKey >= ${firstAddedOn(open)} AND ${attended('concerts', today)}`,
      );
      stageFreshTicks(change, earliestShows(open, shows, isSinceAdded));
    }
  });
}

/**
 * Ticks made while another device edited their show away. Only those that catching up would make again count,
 * since half of a rename can look the same. A deleted festival's shows keep their tick.
 */
async function findMistakenTicks({db}: Diary, done: Goal[]): Promise<Goal[]> {
  if (done.length === 0) {
    return [];
  }
  const shows = keyBy(
    await readCandidates(
      db,
      sql`concerts.id IN (SELECT doneConcertId FROM goals)`,
    ),
    show => show.id,
  );
  return done.filter(goal => {
    const show = shows[goal.doneConcertId ?? ''];
    return (
      show &&
      isSinceAdded(show, goal) &&
      !isFestivalTarget(goal) &&
      !meets(show, goal)
    );
  });
}

/** Someone who lists an act that they have seen wants to see it again, so an older show ticks nothing by itself. */
function isSinceAdded(show: Candidate, goal: Goal): boolean {
  return dateOf(show) >= addedOn(goal);
}

function firstAddedOn(goals: Goal[]): Day {
  return addedOn(
    goals.reduce((a, b) =>
      (a.createdAt ?? '') <= (b.createdAt ?? '') ? a : b,
    ),
  );
}

function isAtSameFestival(
  {fields}: Candidate,
  other?: Candidate | null,
): boolean {
  return (
    Boolean(fields.festivalId) && fields.festivalId === other?.fields.festivalId
  );
}

function undoes(edit: EditedShow | undefined, goal: Goal, today: Day): boolean {
  if (!edit?.before) {
    return false;
  }
  const {before, after} = edit;
  return (
    !after ||
    !isAttended(after, today) ||
    (meets(before, goal) && !meets(after, goal))
  );
}

async function withFestivalNames(
  change: Change,
  concerts: Transition<'concert'>[],
): Promise<EditedShow[]> {
  const festivals = await change.read(
    'festival',
    uniq(
      compact(
        concerts.flatMap(({before, after}) => [
          before?.festivalId,
          after?.festivalId,
        ]),
      ),
    ),
  );
  const candidate = (
    id: string,
    fields: Fields<'concert'> | null,
  ): Candidate | null =>
    fields && {
      id,
      fields,
      festivalName: festivals.get(fields.festivalId ?? '')?.name ?? null,
    };
  return concerts.map(({id, before, after}) => ({
    id,
    before: candidate(id, before),
    after: candidate(id, after),
  }));
}

/** One show looks up its own few targets. For a batch, reading every goal once is quicker. */
async function readGoalsAtStake(
  change: Change,
  [edit, ...more]: EditedShow[],
  today: Day,
): Promise<Goal[]> {
  if (!edit) {
    return [];
  }
  const targets = compact([edit.before, edit.after]).flatMap(show =>
    targetsOfShow(show.fields, show.festivalName),
  );
  const goals = await (more.length > 0
    ? readAllGoals(change.db, today)
    : readGoalsAround(change.db, today, edit.id, targets));
  if (goals.length === 0) {
    return [];
  }

  // A rename moves a goal along with its shows, and the goal's stored target is then out of date.
  const edited = [
    ...(await change.transitions('bucketItem')),
    ...(await change.transitions('songWish')),
  ];
  const editedIds = new Set(edited.map(goal => goal.id));
  return goals.filter(goal => !editedIds.has(goal.id));
}
