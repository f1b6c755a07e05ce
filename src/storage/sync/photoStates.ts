import sql from 'sql-template-tag';
import type {Database} from '../../services/database';
import type {Diary} from '../Diary';
import {deleteRows, putRows, queryCount} from '../sql';

/** A photo that some record names. */
export interface PhotoState {
  id: string;
  /** 0 once every record that names it says that it was removed. */
  isKept: 0 | 1;
  /** Whether this device and the server were last known to agree with that. */
  isSettled: 0 | 1;
}

const PHOTO_STATES = sql`
  SELECT named.id, named.isKept, settledPhotos.isKept IS named.isKept AS isSettled
  FROM (SELECT id, max(isKept) AS isKept FROM namedPhotos GROUP BY id) AS named
  LEFT JOIN settledPhotos USING (id)`;

export function readPhotoStates(db: Database): Promise<PhotoState[]> {
  return db.query(PHOTO_STATES);
}

export function countUnsettledPhotos(db: Database): Promise<number> {
  return queryCount(
    db,
    sql`SELECT count(*) AS count FROM (${PHOTO_STATES}) WHERE NOT isSettled`,
  );
}

export function settlePhotos(
  diary: Diary,
  photos: PhotoState[],
): Promise<void> {
  const rows = photos.map(({id, isKept}) => ({id, isKept}));
  return diary.write(change =>
    change.runLocally(putRows('settledPhotos', rows)),
  );
}

export function unsettlePhotos(
  diary: Diary,
  photos: PhotoState[],
): Promise<void> {
  const ids = photos.map(({id}) => id);
  return diary.write(change =>
    change.runLocally(deleteRows('settledPhotos', ids)),
  );
}

/** The photos that only deleted shows hold. */
export async function readRestorablePhotoIds(db: Database): Promise<string[]> {
  const rows = await db.query<{id: string}>(
    sql`SELECT id FROM hiddenPhotos WHERE isKept`,
  );
  return rows.map(({id}) => id);
}
