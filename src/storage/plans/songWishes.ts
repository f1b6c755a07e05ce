import sql from 'sql-template-tag';
import {songIdOf} from '../../domain/ids';
import {
  songWishSchema,
  type SongWish,
  type SongWishDraft,
} from '../../domain/plans/bucket';
import {checked} from '../../domain/checked';
import {Refusal} from '../../domain/Refusal';
import {stageArtist} from '../concerts/stageConcert';
import type {Diary} from '../Diary';
import {queryCount} from '../sql';
import {joinDoneShow} from './readGoals';

/** Those still to hear, then those heard, each latest first. */
export function readSongWishes(diary: Diary): Promise<SongWish[]> {
  return diary.db
    .query(sql`SELECT wish.id, title, coalesce(artists.name, '') AS artist,
      done.id AS doneConcertId, done.date AS doneOn
    FROM songWishes AS wish ${joinDoneShow('wish', diary.today())}
    LEFT JOIN artists ON artists.id = wish.artistId
    ORDER BY done.id IS NOT NULL, done.sortKey DESC, createdAt DESC, songId`);
}

export function addSongWish(diary: Diary, draft: SongWishDraft): Promise<void> {
  return diary.write(async change => {
    const {title, artist} = checked(songWishSchema, draft);
    const artistId = stageArtist(change, artist);
    const twins = await queryCount(
      diary.db,
      sql`SELECT count(*) AS count FROM songWishes ${joinDoneShow('songWishes', diary.today())}
        WHERE songId = ${songIdOf(artistId, title)} AND done.id IS NULL`,
    );
    if (twins > 0) {
      throw new Refusal('invalid', `${title} is already on your list.`);
    }
    const {clock, randomId} = diary.services;
    change.set('songWish', randomId(), {
      artistId,
      title,
      createdAt: clock.now().toISOString(),
    });
  });
}

export function removeSongWish(diary: Diary, id: string): Promise<void> {
  return diary.write(change => change.remove('songWish', id));
}
