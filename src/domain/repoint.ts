import {otherActsOf, songsOf} from './concertFields';
import {songIdOf} from './ids';
import {membersOf, type Fields, type StoredSong} from './records';

// Each of these gives the fields of a show that change when one name becomes another.

type Show = Fields<'concert'>;

/** An artist who is on the bill under both names keeps the higher billing, and the songs of both. */
export function repointArtist(show: Show, fromId: string, toId: string): Show {
  const artistId = show.artistId === fromId ? toId : show.artistId;
  const acts = otherActsOf(show);
  const moved = acts.get(fromId);
  const kept = acts.get(toId);
  const billing = moved?.role === 'coHeadliner' ? moved : (kept ?? moved);
  const changes: Show = {
    artistId,
    ...withEachSong(show, song =>
      song.artistId === fromId ? {...song, artistId: toId} : song,
    ),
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
  return withEachSong(show, song =>
    songIdOf(song.artistId, song.title) === songId ? {...song, title} : song,
  );
}

/** Edits the setlist, and each other version of it that waits on the show. */
function withEachSong(
  show: Show,
  edit: (song: StoredSong) => StoredSong,
): Show {
  const changes: Show = {
    setlist: show.setlist ? songsOf(show).map(edit) : null,
  };
  for (const [id, setlist] of membersOf(show, 'version/setlist')) {
    changes[`version/setlist/${id}`] = songsOf({...show, setlist}).map(edit);
  }
  return changes;
}
