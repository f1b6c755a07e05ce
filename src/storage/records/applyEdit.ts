import {omit} from 'es-toolkit/object';
import {isEmptyObject, isNil} from 'es-toolkit/predicate';
import type {AnyFields, DiaryRecord, RecordKind} from '../../domain/records';
import {
  changedFields,
  withStampedChanges,
  type StampSource,
} from '../../domain/stamps';
import {
  deleted,
  isTombstone,
  recreated,
  restored,
  valuesOf,
} from './tombstones';

/** Everything that one change asks of one record. */
export interface Edit {
  id: string;
  kind: RecordKind;
  /** Used only where the record is blank. */
  fillers: AnyFields;
  values: AnyFields;
  isRemoval: boolean;
  isRestoration: boolean;
}

/** Null for a record that is not in the diary. */
export function liveFields(stored: DiaryRecord | null): AnyFields | null {
  return stored && !isTombstone(stored) ? stored.fields : null;
}

export function fieldsAfter(
  edit: Edit,
  stored: DiaryRecord | null,
): AnyFields | null {
  if (edit.isRemoval) {
    return null;
  }
  if (!stored || (isTombstone(stored) && !edit.isRestoration)) {
    return {...edit.fillers, ...edit.values};
  }
  // The first line keeps the cleared fields, which tell a removed act from one that was never on the bill.
  return {
    ...omit(stored.fields, ['deletedAt']),
    ...edit.fillers,
    ...valuesOf(stored),
    ...edit.values,
  };
}

/** The record with a new stamp on each field that really changed, or null if none did. */
export function applyEdit(
  edit: Edit,
  stored: DiaryRecord | null,
  source: StampSource,
): DiaryRecord | null {
  if (onlyFillsWhatIsFilled(edit, liveFields(stored))) {
    return null;
  }
  const after = fieldsAfter(edit, stored);
  if (!after) {
    return stored && !isTombstone(stored) ? deleted(stored, source) : null;
  }
  if (stored && isTombstone(stored)) {
    if (!edit.isRestoration) {
      return Object.values(after).every(isNil)
        ? null
        : recreated(stored, after, source);
    }
    const record = restored(stored, source);
    return applyEdit(edit, record, source) ?? record;
  }
  const record = stored ?? {
    id: edit.id,
    kind: edit.kind,
    fields: {},
    stamps: {},
  };
  const changes = changedFields(record.fields, after);
  if (!stored && edit.isRestoration) {
    changes.deletedAt = null;
  }
  return Object.keys(changes).length > 0
    ? withStampedChanges(record, changes, source)
    : null;
}

/** True of most of the names on a show, which the diary knows already. */
function onlyFillsWhatIsFilled(edit: Edit, fields: AnyFields | null): boolean {
  return (
    fields !== null &&
    !edit.isRemoval &&
    isEmptyObject(edit.values) &&
    Object.keys(edit.fillers).every(name => !isNil(fields[name]))
  );
}
