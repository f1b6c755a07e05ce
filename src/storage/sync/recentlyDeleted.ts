import {millisecondsInDay} from 'date-fns/constants';
import {clamp} from 'es-toolkit/math';
import sql from 'sql-template-tag';
import type {Concert} from '../../domain/concert';
import {Refusal} from '../../domain/Refusal';
import {concertsFrom} from '../concerts/readConcerts';
import type {Diary} from '../Diary';
import {stageLoosePhotos, sweepPhotos} from '../photos';
import {stageTicks} from '../plans/ticks';
import {
  readRecordsAndTombstones,
  recordFromRow,
  type RecordRow,
} from '../records/readRecords';
import {cleared} from '../records/tombstones';
import {photoIdsOf} from './mergeRecords';

export const DAYS_KEPT = 30;

export interface DeletedConcert extends Concert {
  daysLeft: number;
}

/** Tombstones kept since this moment or before have had their time. */
function expiryLine(diary: Diary): number {
  return diary.services.clock.now().getTime() - DAYS_KEPT * millisecondsInDay;
}

/** The shows that can still be restored, last deleted first. */
export async function readRecentlyDeleted(
  diary: Diary,
): Promise<DeletedConcert[]> {
  const line = expiryLine(diary);
  const rows = await diary.db.query<RecordRow & {keptSince: number}>(
    sql`SELECT * FROM tombstones WHERE keptSince > ${line} AND kind = 'concert' ORDER BY keptSince DESC`,
  );
  const daysLeft = new Map(
    rows.map(({id, keptSince}) => [
      id,
      Math.ceil((keptSince - line) / millisecondsInDay),
    ]),
  );
  const concerts = await concertsFrom(diary, rows.map(recordFromRow));
  return concerts.map(concert => ({
    ...concert,
    daysLeft: clamp(daysLeft.get(concert.id) ?? 0, DAYS_KEPT),
  }));
}

/** Puts a deleted show back. Restoring is not adding, so the free limit does not apply. */
export function restoreConcert(diary: Diary, id: string): Promise<void> {
  return diary.write(async change => {
    const [concert] = await concertsFrom(
      diary,
      await readRecordsAndTombstones(diary.db, [id]),
    );
    if (!concert) {
      throw new Refusal('missing', 'That show can no longer be restored.');
    }
    change.restore('concert', id);
    await stageTicks(
      change,
      await change.transitions('concert'),
      diary.today(),
      'allMatches',
    );
  });
}

/** Empties whatever was deleted over 30 days ago, and removes its photos. */
export async function clearExpired(diary: Diary): Promise<void> {
  const photoIds = await diary.write(async change => {
    const rows = await diary.db.query<RecordRow>(
      sql`SELECT * FROM tombstones WHERE keptSince <= ${expiryLine(diary)}`,
    );
    const expired = rows.map(recordFromRow);
    expired.forEach(tombstone => change.put(cleared(tombstone)));

    const ids = expired.flatMap(photoIdsOf);
    stageLoosePhotos(change, ids);
    return ids;
  });
  await sweepPhotos(diary, photoIds);
}
