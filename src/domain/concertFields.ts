import {sortBy, uniqBy} from 'es-toolkit/array';
import type {ActRole, ConcertDraft, Photo} from './concert';
import {artistIdOf, companionIdOf, venueIdOf} from './ids';
import {membersOf, type Fields} from './records';
import {performancesOf} from './setlist';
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
  const others = membersOf(fields, 'act').map(([artistId, act]) => ({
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
