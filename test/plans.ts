import {momentOf, type Day} from '../src/domain/dates';
import type {BucketItemDraft} from '../src/domain/plans/bucket';
import type {
  FestivalDraft,
  FestivalSet,
  SetDraft,
} from '../src/domain/plans/festival';
import {artistIdOf} from '../src/domain/ids';
import type {Diary} from '../src/storage/Diary';
import {readSets} from '../src/storage/festivals/readSets';
import {saveFestival} from '../src/storage/festivals/saveFestival';
import {importTimetable} from '../src/storage/festivals/saveSets';
import {saveBucketItem} from '../src/storage/plans/bucketList';

export const FRIDAY = '2027-08-20';
export const SATURDAY = '2027-08-21';
export const SUNDAY = '2027-08-22';

export const GREEN_MAN: FestivalDraft = {
  name: 'Green Man',
  startDate: FRIDAY,
  endDate: SUNDAY,
  venue: null,
  priceMinor: null,
  currency: null,
};

/** `times` reads "19:00-20:00", or is blank for an act with no time yet. */
export function aSet(
  artist: string,
  times = '',
  details: Partial<SetDraft> = {},
): SetDraft {
  const [start, end = null] = times.split('-');
  return start
    ? {artist, stage: 'Mountain', day: FRIDAY, start, end, ...details}
    : {artist, stage: null, day: null, start: null, end: null, ...details};
}

export function aPlannedSet(...draft: Parameters<typeof aSet>): FestivalSet {
  const set = aSet(...draft);
  return {
    ...set,
    id: set.artist,
    festivalId: 'festival',
    artistId: artistIdOf(set.artist),
    planned: true,
    dropped: false,
    concertId: null,
  };
}

/** Gives the saved sets in the order of their artists' names. */
export async function addFestival(
  diary: Diary,
  sets: SetDraft[] = [],
  details: Partial<FestivalDraft> = {},
) {
  const festivalId = diary.services.randomId();
  await saveFestival(diary, festivalId, {...GREEN_MAN, ...details});
  await importTimetable(diary, {festivalId, sets, isWhole: true});
  return {festivalId, sets: await readSets(diary, {festivalId})};
}

/** Moves the phone's clock to that day, since a set cannot be marked as seen before it. */
export function waitUntil({services}: Diary, day: Day) {
  services.clock.set(momentOf(day, '12:00'));
}

export async function addGoal(
  diary: Diary,
  label: string,
  details: Partial<BucketItemDraft> = {},
) {
  const id = diary.services.randomId();
  await saveBucketItem(diary, id, {
    kind: 'artist',
    label,
    venue: null,
    targetYear: null,
    ...details,
  });
  return id;
}
