import {sortBy, uniqBy} from 'es-toolkit/array';
import type {ActRole, ConcertDraft, Photo} from './concert';
import {artistIdOf, companionIdOf, venueIdOf} from './ids';
import {membersOf, type Fields, type StoredSong} from './records';
import {performancesOf} from './setlist';
import type {Attendance} from './status';
import type {VenueDraft} from './venue';

/** A draft in its stored form. */
export function concertFieldsOf(draft: ConcertDraft): Fields<'concert'> {
  const setlist = performancesOf(draft).flatMap(({artist, songs}) => {
    const artistId = artistIdOf(artist);
    return songs.map(({title, isEncore, isCover}) => ({
      artistId,
      title,
      isEncore,
      isCover,
    }));
  });
  const fields: Fields<'concert'> = {
    type: draft.type,
    artistId: artistIdOf(draft.artist),
    venueId: draft.venue && venueIdOf(draft.venue),
    festivalId: draft.festivalId,
    date: draft.date,
    doorsTime: draft.doorsTime,
    setTime: draft.setTime,
    familiarity: draft.familiarity,
    rating: draft.rating,
    moodNote: draft.moodNote || null,
    priceMinor: draft.priceMinor,
    currency: draft.priceMinor === null ? null : draft.currency,
    source: draft.source,
    cancelled: draft.cancelled || null,
    markedSeen: draft.markedSeen || null,
    setlist: setlist.length > 0 ? setlist : null,
  };
  draft.acts.forEach(({name, role}, position) => {
    const artistId = artistIdOf(name);
    if (artistId !== fields.artistId) {
      fields[`act/${artistId}`] ??= {role, position};
    }
  });
  draft.companions.forEach(name => {
    fields[`companion/${companionIdOf(name)}`] = true;
  });
  draft.photos.forEach(({id, cropJson}, orderIndex) => {
    fields[`photo/${id}`] = {orderIndex, cropJson};
  });
  return fields;
}

export function venueFieldsOf({
  name,
  city,
  country,
  lat,
  lng,
  capacity,
  pickedTier,
}: VenueDraft): Fields<'venue'> {
  const place = lat === null || lng === null ? null : {lat, lng};
  return {name, city, country, place, capacity, pickedTier};
}

export interface BillEntry {
  artistId: string;
  role: 'main' | ActRole;
}

/** Everyone who played, once each, main artist first. */
export function billOf(fields: Fields<'concert'>): BillEntry[] {
  const others = [...otherActsOf(fields)].map(([artistId, act]) => ({
    artistId,
    ...act,
  }));
  const main: BillEntry[] = fields.artistId
    ? [{artistId: fields.artistId, role: 'main'}]
    : [];
  return uniqBy(
    [...main, ...sortBy(others, ['position', 'artistId'])],
    act => act.artistId,
  );
}

/** By artist id. An act that one device removed stays if another has given it songs. */
export function otherActsOf(
  fields: Fields<'concert'>,
): Map<string, {role: ActRole; position: number}> {
  const acts = new Map(membersOf(fields, 'act'));
  for (const {artistId} of songsOf(fields)) {
    if (artistId !== fields.artistId && !acts.has(artistId)) {
      acts.set(artistId, {role: 'support', position: acts.size});
    }
  }
  return acts;
}

/** The setlist. Songs of a main artist whom another device has since corrected go to the new one. */
export function songsOf(fields: Fields<'concert'>): StoredSong[] {
  const {artistId, setlist} = fields;
  return (setlist ?? []).map(song =>
    !artistId || song.artistId === artistId || `act/${song.artistId}` in fields
      ? song
      : {...song, artistId},
  );
}

export function companionIdsOf(fields: Fields<'concert'>): string[] {
  return membersOf(fields, 'companion')
    .map(([id]) => id)
    .sort();
}

export function attendanceOf(fields: Fields<'concert'>): Attendance {
  return {
    date: fields.date ?? '',
    cancelled: Boolean(fields.cancelled),
    markedSeen: Boolean(fields.markedSeen),
  };
}

export function photosOf(fields: Fields<'concert'>): Photo[] {
  const photos = membersOf(fields, 'photo').map(([id, photo]) => ({
    id,
    ...photo,
  }));
  return sortBy(photos, ['orderIndex', 'id']).map(({id, cropJson}) => ({
    id,
    cropJson,
  }));
}
