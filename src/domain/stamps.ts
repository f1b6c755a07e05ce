import {isEqual} from 'es-toolkit/predicate';
import type {AnyFields, DiaryRecord} from './records';

// A stamp is a time in fixed-width base 36, then a random tie-break, so stamps compare as text.
const TIME_WIDTH = 9;

export interface StampSource {
  now: number;
  tieBreak: string;
}

function timeOfStamp(stamp: string): number {
  return parseInt(stamp.slice(0, TIME_WIDTH), 36);
}

/** Always later than `previous`, so an edit wins over what it replaces even when the clock is behind. */
export function nextStamp(
  previous: string | undefined,
  {now, tieBreak}: StampSource,
): string {
  const time = previous ? Math.max(now, timeOfStamp(previous) + 1) : now;
  return time.toString(36).padStart(TIME_WIDTH, '0') + tieBreak;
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

export function withStampedChanges(
  record: DiaryRecord,
  changes: AnyFields,
  source: StampSource,
): DiaryRecord {
  const stamps = {...record.stamps};
  for (const name of Object.keys(changes)) {
    stamps[name] = nextStamp(stamps[name], source);
  }
  return {...record, fields: {...record.fields, ...changes}, stamps};
}

export function updatedAtOf(record: DiaryRecord): string {
  return new Date(
    Math.max(0, ...Object.values(record.stamps).map(timeOfStamp)),
  ).toISOString();
}
