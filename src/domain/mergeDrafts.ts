import {unionBy} from 'es-toolkit/array';
import type {Act, ConcertDraft, SetlistSong} from './concert';
import {isSameName, matchKey} from './names';
import type {VenueDraft} from './venue';

/** Two accounts of one show as one: `extra` fills the blanks of `kept` and overwrites nothing. */
export function mergeDrafts(
  kept: ConcertDraft,
  extra: ConcertDraft,
): ConcertDraft {
  const priced = kept.priceMinor === null ? extra : kept;
  return {
    ...kept,
    setlist: mergeSetlists(kept.setlist, extra.setlist),
    acts: mergeActs(kept.acts, extra.acts),
    venue: mergeVenues(kept.venue, extra.venue),
    festivalId: kept.festivalId ?? extra.festivalId,
    doorsTime: kept.doorsTime ?? extra.doorsTime,
    setTime: kept.setTime ?? extra.setTime,
    rating: kept.rating ?? extra.rating,
    moodNote: kept.moodNote || extra.moodNote,
    priceMinor: priced.priceMinor,
    currency: priced.currency,
    companions: unionBy(kept.companions, extra.companions, matchKey),
    photos: unionBy(kept.photos, extra.photos, photo => photo.id),
  };
}

function mergeSetlists(
  kept: SetlistSong[],
  extra: SetlistSong[] = [],
): SetlistSong[] {
  return kept.length > 0 ? kept : extra;
}

function mergeActs(kept: Act[], extra: Act[]): Act[] {
  return unionBy(kept, extra, act => matchKey(act.name)).map(act => ({
    ...act,
    setlist: mergeSetlists(
      act.setlist,
      extra.find(other => isSameName(other.name, act.name))?.setlist,
    ),
  }));
}

function mergeVenues(
  kept: VenueDraft | null,
  extra: VenueDraft | null,
): VenueDraft | null {
  if (!kept || !extra) {
    return kept ?? extra;
  }
  const citiesDiffer =
    kept.city && extra.city && !isSameName(kept.city, extra.city);
  if (citiesDiffer || !isSameName(kept.name, extra.name)) {
    return kept;
  }
  const placed = kept.lat === null ? extra : kept;
  return {
    name: kept.name,
    city: kept.city ?? extra.city,
    country: kept.country ?? extra.country,
    lat: placed.lat,
    lng: placed.lng,
    capacity: kept.capacity ?? extra.capacity,
    pickedTier: kept.pickedTier ?? extra.pickedTier,
  };
}
