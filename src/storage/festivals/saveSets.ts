import {compact, uniq, uniqBy} from 'es-toolkit/array';
import {isSameName, matchKey} from '../../domain/names';
import {checked} from '../../domain/checked';
import {
  hasDayCome,
  isDuring,
  MAX_FESTIVAL_SETS,
  setSchema,
  type Festival,
  type SetDraft,
} from '../../domain/plans/festival';
import {reviseTimetable, type NewTimetable} from '../../domain/plans/revision';
import {withUntouchedFrom} from '../../domain/plans/withUntouchedFrom';
import {artistIdOf} from '../../domain/ids';
import type {Fields} from '../../domain/records';
import {Refusal} from '../../domain/Refusal';
import {changedFields} from '../../domain/stamps';
import {stageArtist} from '../concerts/stageConcert';
import type {Diary} from '../Diary';
import type {Change} from '../records/Change';
import {changePlans, requireFestival, requireSet} from './guards';
import {readSet, readSets} from './readSets';

export interface SetRequest {
  festivalId: string;
  id: string;
  draft: SetDraft;
  /** The set as its form first showed it. */
  opened?: SetDraft;
}

export interface TimetableRequest extends NewTimetable {
  festivalId: string;
}

/** Correcting the day or time of a set that was seen corrects its show too. */
export function saveSet(
  diary: Diary,
  {festivalId, id, draft: edited, opened}: SetRequest,
): Promise<void> {
  return changePlans(diary, async change => {
    const [festival, original] = await Promise.all([
      requireFestival(diary, festivalId),
      readSet(diary, id),
    ]);
    const draft =
      original && opened
        ? withUntouchedFrom(original, {opened, edited}, [
            ['artist'],
            ['stage'],
            ['day', 'start', 'end'],
          ])
        : edited;
    refuseTooMany(festival.setCount + (original ? 0 : 1));
    stageSets(change, festival, [{id, draft}]);

    if (original?.concertId) {
      if (!draft.day || artistIdOf(draft.artist) !== original.artistId) {
        throw new Refusal(
          'invalid',
          'This set is in your diary, so it keeps its artist and needs a day. Unmark it first.',
        );
      }
      if (!hasDayCome(festival, draft.day, diary.today())) {
        throw new Refusal(
          'invalid',
          'This set is in your diary, so it can’t be on a day still to come. Unmark it first.',
        );
      }
      change.set(
        'concert',
        original.concertId,
        changedFields(showTimesOf(original), showTimesOf(draft)),
      );
    }
  });
}

/** A set that has gone from the timetable is kept only for the plan's sake, so it leaves with its star. */
export function planSet(
  diary: Diary,
  id: string,
  isPlanned: boolean,
): Promise<void> {
  return changePlans(diary, async change => {
    const {dropped} = await requireSet(diary, id);
    if (dropped && !isPlanned) {
      change.remove('festivalSet', id);
    } else {
      change.set('festivalSet', id, {planned: isPlanned || null});
    }
  });
}

/** Its show, if it was seen, stays in the diary. */
export function removeSet(diary: Diary, id: string): Promise<void> {
  return diary.write(change => change.remove('festivalSet', id));
}

export function importTimetable(
  diary: Diary,
  {festivalId, ...timetable}: TimetableRequest,
): Promise<void> {
  return changePlans(diary, async change => {
    const [festival, existing] = await Promise.all([
      requireFestival(diary, festivalId),
      readSets(diary, {festivalId}),
    ]);
    const {added, moved, dropped, removed} = reviseTimetable(
      existing,
      timetable,
    );
    refuseTooMany(existing.length + added.length - removed.length);

    stageSets(change, festival, [
      ...added.map(draft => ({id: diary.services.randomId(), draft})),
      ...moved.map(({set, to}) => ({id: set.id, draft: to})),
    ]);
    dropped.forEach(({id}) => change.set('festivalSet', id, {dropped: true}));
    removed.forEach(({id}) => change.remove('festivalSet', id));
  });
}

/** Writes sets, giving each stage the one spelling that the festival first had for it. */
export function stageSets(
  change: Change,
  festival: Pick<Festival, 'id' | 'startDate' | 'endDate' | 'stages'>,
  sets: {id: string; draft: SetDraft}[],
): void {
  const tidied = sets.map(({id, draft}) => ({
    id,
    draft: checked(setSchema, draft),
  }));
  const typed = uniq(compact(tidied.map(({draft}) => draft.stage)));
  const stages = uniqBy([...festival.stages, ...typed], matchKey);
  const spellings = new Map(
    typed.map(name => [name, stages.find(stage => isSameName(stage, name))]),
  );
  change.set('festival', festival.id, {stages});

  for (const {id, draft} of tidied) {
    const {artist, stage, day, start, end} = draft;
    if (day !== null && !isDuring(festival, day)) {
      throw new Refusal(
        'invalid',
        `${artist} plays outside the festival’s dates.`,
      );
    }
    change.set('festivalSet', id, {
      festivalId: festival.id,
      artistId: stageArtist(change, artist),
      stage: stage && spellings.get(stage),
      day,
      start,
      end,
      dropped: null,
    });
  }
}

function showTimesOf({day, start}: SetDraft): Fields<'concert'> {
  return {date: day, setTime: start};
}

function refuseTooMany(setCount: number): void {
  if (setCount > MAX_FESTIVAL_SETS) {
    throw new Refusal('invalid', 'A festival can have 10,000 sets at most.');
  }
}
