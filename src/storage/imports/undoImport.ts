import {uniq} from 'es-toolkit/array';
import {pickBy} from 'es-toolkit/object';
import {isEqual} from 'es-toolkit/predicate';
import sql, {type Sql} from 'sql-template-tag';
import {mapInSlices} from '../../domain/mapInSlices';
import type {AnyFields, RecordKind} from '../../domain/records';
import {fieldGroupOf, wasEverEdited} from '../../domain/stamps';
import type {Database} from '../../services/database';
import {changeConcerts} from '../concerts/changeConcerts';
import type {Diary} from '../Diary';
import type {Change} from '../records/Change';
import {recordFromRow, type RecordRow} from '../records/readRecords';
import {limitTo} from '../sql';
import {IMPORTED_KINDS, type MergedFields, type PastImport} from './saveImport';

type ImportedKind = (typeof IMPORTED_KINDS)[number];

const RECENT_IMPORTS = 5;

/** A record, and the festival or venue that it names. */
interface Reference {
  kind: RecordKind;
  id: string;
  targetId: string;
}

const REFERENCES = sql`SELECT 'concert' AS kind, id, festivalId AS targetId FROM concerts
  UNION ALL SELECT 'concert', id, venueId FROM concerts
  UNION ALL SELECT 'festivalSet', id, festivalId FROM festivalSets
  UNION ALL SELECT 'festival', id, venueId FROM festivals
  UNION ALL SELECT 'bucketItem', id, refId FROM bucketItems`;

const NO_VENUE_DETAILS = {
  country: null,
  place: null,
  capacity: null,
  pickedTier: null,
};

export function readRecentImports(db: Database): Promise<PastImport[]> {
  return db.query<PastImport>(
    sql`SELECT * FROM imports ORDER BY rowid DESC ${limitTo(RECENT_IMPORTS)}`,
  );
}

/** Takes back what an import added and the blanks that it filled, except what has been edited or built on since. */
export function undoImport(diary: Diary, importId: string): Promise<void> {
  return changeConcerts(diary, async change => {
    for (const kind of IMPORTED_KINDS) {
      await stageBlanksEmptied(change, importId, kind);
      await stageAdditionsRemoved(change, importId, kind);
    }
    change.runLocally([sql`DELETE FROM imports WHERE id = ${importId}`]);
  });
}

async function stageBlanksEmptied(
  change: Change,
  importId: string,
  kind: ImportedKind,
): Promise<void> {
  const rows = await change.db.query<{id: string; merged: string}>(
    sql`SELECT id, merged FROM importedRecords WHERE importId = ${importId} AND kind = ${kind} AND merged IS NOT NULL`,
  );
  const records = await change.read(
    kind,
    rows.map(({id}) => id),
  );
  for (const {id, merged} of rows) {
    const current = records.get(id);
    if (current) {
      change.set(kind, id, reverted(current, JSON.parse(merged)));
    }
  }
}

function reverted(
  current: AnyFields,
  {before, after}: MergedFields,
): AnyFields {
  const isEdited = (field: string): boolean =>
    field in after && !isEqual(current[field] ?? null, after[field]);
  return pickBy(before, (_, field) => !fieldGroupOf(field).some(isEdited));
}

async function stageAdditionsRemoved(
  change: Change,
  importId: string,
  kind: ImportedKind,
): Promise<void> {
  const addedIds = sql`SELECT id FROM importedRecords WHERE importId = ${importId} AND kind = ${kind} AND merged IS NULL`;
  const added = await change.db.query<RecordRow>(
    sql`SELECT * FROM records WHERE id IN (${addedIds})`,
  );
  const usedIds = await readUsedIds(change, addedIds);
  for (const record of await mapInSlices(added, recordFromRow)) {
    if (wasEverEdited(record) || usedIds.has(record.id)) {
      continue;
    }
    if (kind === 'venue') {
      // A venue is never deleted, and its details would otherwise pass to the next show there.
      change.set(kind, record.id, NO_VENUE_DETAILS);
    } else {
      change.remove(kind, record.id);
    }
  }
}

/** Those of the selected ids that a record will still refer to after the change. */
async function readUsedIds(
  change: Change,
  selectIds: Sql,
): Promise<Set<string>> {
  const references = await change.db.query<Reference>(
    sql`SELECT * FROM (${REFERENCES}) WHERE targetId IN (${selectIds})`,
  );
  const usedIds = new Set<string>();
  for (const kind of uniq(references.map(reference => reference.kind))) {
    const records = await change.read(
      kind,
      references.map(({id}) => id),
    );
    for (const {id, targetId} of references) {
      if (Object.values(records.get(id) ?? {}).includes(targetId)) {
        usedIds.add(targetId);
      }
    }
  }
  return usedIds;
}
