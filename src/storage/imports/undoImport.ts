import {mapValues, pickBy} from 'es-toolkit/object';
import {isEqual} from 'es-toolkit/predicate';
import sql from 'sql-template-tag';
import type {AnyFields, Fields} from '../../domain/records';
import type {Database} from '../../services/database';
import {changeConcerts} from '../concerts/changeConcerts';
import type {Diary} from '../Diary';
import {stageFestivalsUndone} from './importedFestivals';
import type {MergedFields, PastImport} from './saveImport';

const RECENT_IMPORTS = 5;
/** These stay or go together. */
const PRICE = ['priceMinor', 'currency'];

export function readRecentImports(db: Database): Promise<PastImport[]> {
  return db.query<PastImport>(
    sql`SELECT * FROM imports ORDER BY rowid DESC LIMIT ${RECENT_IMPORTS}`,
  );
}

/** Deletes the shows that an import added, and takes back what it merged unless that has been edited since. */
export function undoImport(diary: Diary, importId: string): Promise<void> {
  return changeConcerts(diary, async change => {
    const rows = await diary.db.query<{
      concertId: string;
      merged: string | null;
    }>(
      sql`SELECT concertId, merged FROM importedConcerts WHERE importId = ${importId}`,
    );
    const concerts = await change.read(
      'concert',
      rows.map(row => row.concertId),
    );
    for (const {concertId, merged} of rows) {
      const current = concerts.get(concertId);
      if (merged === null) {
        change.remove('concert', concertId);
      } else if (current) {
        change.set('concert', concertId, reverted(current, JSON.parse(merged)));
      }
    }
    await stageFestivalsUndone(change, importId);
    change.runLocally([sql`DELETE FROM imports WHERE id = ${importId}`]);
  });
}

function reverted(
  current: AnyFields,
  {before, after}: MergedFields,
): Fields<'concert'> {
  const isEdited = (field: string): boolean =>
    field in after && !isEqual(current[field] ?? null, after[field]);
  const untouched = pickBy(
    after,
    (_, field) => !(PRICE.includes(field) ? PRICE : [field]).some(isEdited),
  );
  return mapValues(untouched, (_, field) => before[field]) as Fields<'concert'>;
}
