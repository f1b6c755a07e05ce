import {mapValues, omitBy} from 'es-toolkit/object';
import {isNil} from 'es-toolkit/predicate';
import type {AnyFields, DiaryRecord} from '../../domain/records';
import {
  clearedStamp,
  restoredStamp,
  withStampedChanges,
  type StampSource,
} from '../../domain/stamps';

// On a device that syncs, deleting sets `deletedAt`, a field like any other. Such a record is a tombstone.

export function isTombstone(record: DiaryRecord): boolean {
  return !isNil(record.fields.deletedAt);
}

/** What the record says, apart from whether it is deleted. */
export function valuesOf(record: DiaryRecord): AnyFields {
  return omitBy(
    record.fields,
    (value, name) => isNil(value) || name === 'deletedAt',
  );
}

export function deleted(record: DiaryRecord, source: StampSource): DiaryRecord {
  const deletedAt = new Date(source.now).toISOString();
  return withStampedChanges(record, {deletedAt}, source);
}

/** Back in the diary with its values, even if another device has meanwhile cleared them. */
export function restored(
  tombstone: DiaryRecord,
  source: StampSource,
): DiaryRecord {
  const stamps = restampValues(tombstone, restoredStamp);
  return withStampedChanges({...tombstone, stamps}, {deletedAt: null}, source);
}

/** A new record under a tombstone's id. It takes none of the old values, and outranks them all. */
export function recreated(
  tombstone: DiaryRecord,
  fields: AnyFields,
  source: StampSource,
): DiaryRecord {
  return withStampedChanges(
    tombstone,
    {...blanksFor(tombstone), ...omitBy(fields, isNil), deletedAt: null},
    source,
  );
}

/** Emptied for good. */
export function cleared(tombstone: DiaryRecord): DiaryRecord {
  return {
    ...tombstone,
    fields: {...tombstone.fields, ...blanksFor(tombstone)},
    stamps: restampValues(tombstone, clearedStamp),
  };
}

function blanksFor(record: DiaryRecord): AnyFields {
  return mapValues(valuesOf(record), () => null);
}

function restampValues(
  record: DiaryRecord,
  restamp: (stamp: string) => string,
): DiaryRecord['stamps'] {
  const values = valuesOf(record);
  return mapValues(record.stamps, (stamp, name) =>
    name in values ? restamp(stamp) : stamp,
  );
}
