import {sortBy} from 'es-toolkit/array';
import sql, {type Sql} from 'sql-template-tag';
import type {
  CardPhoto,
  CardPhotos,
  PhotoSlot,
} from '../../domain/sharing/content';
import {cropFrom} from '../../domain/sharing/crop';
import type {Fields} from '../../domain/records';
import type {Diary} from '../Diary';
import {stageLoosePhotos, sweepPhotos} from '../photos';
import {limitTo, putRows} from '../sql';

const PHOTOGRAPHED_SHOWS = 12;

interface PhotoRow {
  id: string | null;
  concertId: string | null;
  cropJson: string | null;
  orderIndex: number;
  origin: 'show' | 'phone' | 'choice';
}

/** The photos on offer come from the latest of `whichShows`, a condition on `concerts`, covers first. */
export async function readCardPhotos(
  diary: Diary,
  slot: PhotoSlot,
  whichShows: Sql,
): Promise<CardPhotos> {
  const rows = await diary.db
    .query<PhotoRow>(sql`SELECT photos.id, concertId, cropJson, orderIndex, 'show' AS origin, sortKey
      FROM (SELECT id, sortKey FROM concerts WHERE coverPhotoId IS NOT NULL AND ${whichShows}
        ORDER BY sortKey DESC ${limitTo(PHOTOGRAPHED_SHOWS)}) AS shows JOIN photos ON concertId = shows.id
    UNION ALL SELECT photoId, NULL, cropJson, -1, CASE WHEN isFromPhone THEN 'phone' ELSE 'choice' END, ''
      FROM cardPhotos WHERE slot = ${slot.key}
    ORDER BY sortKey DESC`);
  const choices = sortBy(rows, ['orderIndex']).flatMap(
    ({id, concertId, cropJson, origin}) =>
      id && origin !== 'choice'
        ? {id, concertId, crop: cropFrom(cropJson)}
        : [],
  );
  const chosenId = rows.find(row => row.origin !== 'show')?.id;
  const chosen =
    choices.find(photo => photo.id === chosenId) ?? choices[0] ?? null;
  return {slot, choices, chosen: chosenId === null ? null : chosen};
}

/** A photo from the phone that this replaces loses its files. */
export async function chooseCardPhoto(
  diary: Diary,
  slot: PhotoSlot,
  photo: CardPhoto | null,
): Promise<void> {
  const replacedIds = await diary.write(async change => {
    const replaced = await diary.db.query<{id: string}>(
      sql`SELECT photoId AS id FROM cardPhotos WHERE slot = ${slot.key} AND isFromPhone`,
    );
    const ids = replaced.map(row => row.id);
    const isFromPhone = photo?.concertId === null;
    stageLoosePhotos(change, ids);
    change.runLocally(
      putRows('cardPhotos', [
        {
          slot: slot.key,
          concertId: slot.concertId,
          photoId: photo?.id,
          isFromPhone,
          cropJson: isFromPhone ? JSON.stringify(photo.crop) : null,
        },
      ]),
    );
    return ids;
  });
  await sweepPhotos(diary, replacedIds);
}

export function saveCrop(
  diary: Diary,
  {id, concertId, crop}: CardPhoto,
): Promise<void> {
  const cropJson = JSON.stringify(crop);
  return diary.write(async change => {
    if (concertId === null) {
      change.runLocally([
        sql`UPDATE cardPhotos SET cropJson = ${cropJson} WHERE photoId = ${id}`,
      ]);
      return;
    }
    const field = `photo/${id}` as const;
    const photo = (await change.read('concert', [concertId])).get(concertId)?.[
      field
    ];
    if (photo) {
      const fields: Fields<'concert'> = {};
      fields[field] = {...photo, cropJson};
      change.set('concert', concertId, fields);
    }
  });
}
