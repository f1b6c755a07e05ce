import {difference} from 'es-toolkit/array';
import sql from 'sql-template-tag';
import type {Photo} from '../domain/concert';
import type {Diary} from './Diary';
import type {Change} from './records/Change';
import {deleteRows, putRows, queryByIds} from './sql';

// Files cannot join a transaction. So a photo that may belong to no show is first listed as "loose", and its
// files are removed afterwards. If the app ends in between, the next launch finishes the job.

export function stageLoosePhotos(change: Change, photoIds: string[]): void {
  change.runLocally(
    putRows(
      'loosePhotos',
      photoIds.map(id => ({id})),
    ),
  );
}

/** Copies an image into the app's folder. It stays only if a show or a card is saved with it. */
export async function storePhoto(
  diary: Diary,
  sourceUri: string,
): Promise<Photo> {
  const id = diary.services.randomId();
  await diary.write(change => stageLoosePhotos(change, [id]));
  await diary.services.photoFiles.store(id, sourceUri);
  return {id, cropJson: null};
}

/** Removes the files of those of these photos that no show or card holds. A deleted show holds its own while it can be restored. */
export async function sweepPhotos(
  diary: Diary,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length === 0) {
    return;
  }
  try {
    await diary.write(async change => {
      const held = await queryByIds<{id: string}>(
        diary.db,
        photoIds,
        list => sql`SELECT id FROM namedPhotos WHERE isKept AND id IN ${list}
          UNION ALL SELECT id FROM pickedCardPhotos WHERE isKept`,
      );
      const unheld = difference(
        photoIds,
        held.map(photo => photo.id),
      );
      for (const id of unheld) {
        await diary.services.photoFiles.remove(id);
      }
      change.runLocally([
        ...deleteRows('loosePhotos', photoIds),
        ...deleteRows('settledPhotos', unheld),
        ...deleteRows('cardPhotos', unheld, 'photoId'),
      ]);
    });
  } catch {
    // They are still listed as loose, so the next launch tries again.
  }
}

/** For launch only: later on, an open form may hold photos that it has not saved yet. */
export async function sweepLoosePhotos(diary: Diary): Promise<void> {
  const loose = await diary.db.query<{id: string}>(
    sql`SELECT id FROM loosePhotos UNION SELECT id FROM pickedCardPhotos WHERE NOT isKept`,
  );
  await sweepPhotos(
    diary,
    loose.map(photo => photo.id),
  );
}
