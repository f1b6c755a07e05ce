import {isEqual} from 'es-toolkit/predicate';
import {matchKey} from './names';
import type {AnyFields, DiaryRecord, RecordKind} from './records';

// A stamp is a time in fixed-width base 36, then a random tie-break, so stamps compare as text.
const TIME_WIDTH = 9;
export const STAMP_PATTERN = /^[0-9a-z]{9}/;

/**
 * The fields that hold the user's own writing. Their stamps go on to list the stamps that they replaced, which
 * is how a merge tells a later edit from a rival one.
 */
export const TEXT_FIELDS = ['moodNote', 'setlist'] as const;
export type TextField = (typeof TEXT_FIELDS)[number];
/** Text from longer ago is taken for a rival, and offered needlessly. */
const EDITS_LISTED = 100;

/** Starts the name of each field that holds another version of `field`. */
export function versionPrefix(field: TextField): string {
  return `version/${field}/`;
}

export const PHOTO_FIELD = 'photo/';

const FIELDS_IN_IDS: Partial<Record<RecordKind, string[]>> = {
  artist: ['name'],
  companion: ['name'],
  venue: ['name', 'city'],
};

/** Each group means something only as a whole, so a merge must take all of it from one device. */
const FIELD_GROUPS = [
  ['priceMinor', 'currency'],
  ['startDate', 'endDate'],
  ['start', 'end'],
  ['kind', 'refId', 'label'],
];

/** The field itself, and any that are always stamped with it. */
export function fieldGroupOf(name: string): string[] {
  return FIELD_GROUPS.find(group => group.includes(name)) ?? [name];
}

// Clearing a deleted record and restoring it are not edits. Each only adds an ending to a field's stamp, so
// restoring outranks clearing, and any real edit outranks both.
const CLEARED = '.0';
const RESTORED = '.1';

export interface StampSource {
  now: number;
  tieBreak: string;
}

function timeOfStamp(stamp: string): number {
  return parseInt(stamp.slice(0, TIME_WIDTH), 36);
}

/** Always later than `previous`, so an edit wins over what it replaces even when the clock is behind. */
function nextStamp(
  previous: string | undefined,
  {now, tieBreak}: StampSource,
): string {
  const time = previous ? Math.max(now, timeOfStamp(previous) + 1) : now;
  return time.toString(36).padStart(TIME_WIDTH, '0') + tieBreak;
}

/** The part of a stamp that names the edit itself. */
export function editOf(stamp: string): string {
  return stamp.replace(/[ .].*/, '');
}

/** Whether the text with `stamp` was written over the text with `earlier`, directly or not. */
export function hasSeen(stamp: string, earlier: string): boolean {
  return stamp.includes(editOf(earlier));
}

export function clearedStamp(stamp: string): string {
  return stamp + CLEARED;
}

export function isClearedStamp(stamp: string): boolean {
  return stamp.endsWith(CLEARED);
}

export function restoredStamp(stamp: string): string {
  return stamp + RESTORED;
}

/** The fields that differ, with their values in `after`. One that `after` lacks comes back as null. */
export function changedFields<Values extends object>(
  before: Values,
  after: Values,
): Values {
  const [old, current] = [before as AnyFields, after as AnyFields];
  const changes: AnyFields = {};
  for (const name of Object.keys({...old, ...current})) {
    if (!isEqual(old[name] ?? null, current[name] ?? null)) {
      changes[name] = current[name] ?? null;
    }
  }
  return changes as Values;
}

function stampFor(
  record: DiaryRecord,
  name: string,
  value: unknown,
  source: StampSource,
): string {
  const previous = record.stamps[name];
  const stamp = nextStamp(previous, source);
  if (!previous) {
    // A bare key stands in for a name that has yet to arrive, and must not outrank its real spelling.
    const isBareKey =
      FIELDS_IN_IDS[record.kind]?.includes(name) &&
      value === matchKey(String(value));
    return isBareKey ? nextStamp(undefined, {...source, now: 0}) : stamp;
  }
  if (TEXT_FIELDS.some(field => field === name)) {
    return [stamp, ...previous.split(' ', EDITS_LISTED).map(editOf)].join(' ');
  }
  // Moving or cropping a photo must not outrank its removal elsewhere, which may already have deleted the file.
  // A dash sorts before the endings above, so it does not outrank a clearing either.
  const isPhotoTouchUp =
    name.startsWith(PHOTO_FIELD) && value && record.fields[name];
  return isPhotoTouchUp ? `${previous}-${stamp}` : stamp;
}

export function withStampedChanges(
  record: DiaryRecord,
  changes: AnyFields,
  source: StampSource,
): DiaryRecord {
  const fields = {...record.fields, ...changes};
  const stamps = {...record.stamps};
  for (const name of Object.keys(changes).flatMap(fieldGroupOf)) {
    fields[name] ??= null;
    stamps[name] = stampFor(record, name, fields[name], source);
  }
  return {...record, fields, stamps};
}

/** True if neither copy of a record has an edit that the other lacks. */
export function haveSameStamps(
  first: DiaryRecord,
  second: DiaryRecord,
): boolean {
  const names = Object.keys(first.stamps);
  return (
    names.length === Object.keys(second.stamps).length &&
    names.every(name => first.stamps[name] === second.stamps[name])
  );
}

/** The fields of a new record all share one stamp. */
export function wasEverEdited({stamps}: DiaryRecord): boolean {
  return new Set(Object.values(stamps)).size > 1;
}

export function updatedAtOf(record: DiaryRecord): string {
  return new Date(
    Math.max(0, ...Object.values(record.stamps).map(timeOfStamp)),
  ).toISOString();
}
