import {songIdOf} from './ids';
import type {Fields} from './records';

// Each of these gives the fields of a show that change when one name becomes another.

type Show = Fields<'concert'>;

/** An artist who is on the bill under both names keeps the higher billing, and the songs of both. */
export function repointArtist(show: Show, fromId: string, toId: string): Show {
  const artistId = show.artistId === fromId ? toId : show.artistId;
  const moved = show[`act/${fromId}`];
  const kept = show[`act/${toId}`];
  const billing = moved?.role === 'coHeadliner' ? moved : (kept ?? moved);
  const changes: Show = {
    artistId,
    setlist:
      show.setlist?.map(song =>
        song.artistId === fromId ? {...song, artistId: toId} : song,
      ) ?? null,
  };
  changes[`act/${fromId}`] = null;
  changes[`act/${toId}`] = artistId === toId ? null : billing;
  return changes;
}

export function repointCompanion(fromId: string, toId: string): Show {
  const changes: Show = {};
  changes[`companion/${fromId}`] = null;
  changes[`companion/${toId}`] = true;
  return changes;
}

export function retitleSong(show: Show, songId: string, title: string): Show {
  return {
    setlist:
      show.setlist?.map(song =>
        songIdOf(song.artistId, song.title) === songId
          ? {...song, title}
          : song,
      ) ?? null,
  };
}
