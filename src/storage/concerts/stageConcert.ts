import {pickBy} from 'es-toolkit/object';
import {checked} from '../../domain/checked';
import type {ConcertDraft} from '../../domain/concert';
import {concertFieldsOf, venueFieldsOf} from '../../domain/concertFields';
import {concertSchema} from '../../domain/concertSchema';
import {artistIdOf, companionIdOf, venueIdOf} from '../../domain/ids';
import {isSameName} from '../../domain/names';
import {Refusal} from '../../domain/Refusal';
import {changedFields} from '../../domain/stamps';
import type {VenueDraft} from '../../domain/venue';
import type {Change} from '../records/Change';

// These describe edits to a `Change`. Call them inside `changeConcerts`, which applies the rules around a save.

export function stageNewConcert(
  change: Change,
  id: string,
  draft: ConcertDraft,
  now: Date,
): void {
  const tidied = checkedDraft(draft);
  stageNames(change, tidied);
  change.set('concert', id, {
    ...concertFieldsOf(tidied),
    createdAt: now.toISOString(),
  });
}

/** Writes only what differs from `original`, so whatever else changed since it was read is kept. */
export function stageConcertEdit(
  change: Change,
  id: string,
  original: ConcertDraft,
  edited: ConcertDraft,
): void {
  const tidied = checkedDraft(edited);
  stageNames(change, tidied);
  for (const name of respelled(artistNames(original), artistNames(tidied))) {
    change.set('artist', artistIdOf(name), {name});
  }
  for (const name of respelled(original.companions, tidied.companions)) {
    change.set('companion', companionIdOf(name), {name});
  }
  change.set(
    'concert',
    id,
    changedFields(concertFieldsOf(original), concertFieldsOf(tidied)),
  );
}

/** Adds an artist unless the diary knows it, and gives its id. */
export function stageArtist(change: Change, name: string): string {
  const id = artistIdOf(name);
  change.fill('artist', id, {name});
  return id;
}

/** Adds a venue, or fills the blanks of the one that the diary knows, and gives its id. */
export function stageVenue(change: Change, venue: VenueDraft): string {
  const id = venueIdOf(venue);
  change.fill('venue', id, venueFieldsOf(venue));
  return id;
}

/** Overwrites those details of a venue that the user changed. */
export function stageVenueEdit(
  change: Change,
  original: VenueDraft,
  edited: VenueDraft,
): void {
  const id = stageVenue(change, edited);
  const changes = changedFields(venueFieldsOf(original), venueFieldsOf(edited));
  // A new name or city points at another venue, whose own spelling and details were never on screen to be changed.
  const typedDetails = pickBy(
    changes,
    (value, field) => value !== null && field !== 'name' && field !== 'city',
  );
  change.set('venue', id, id === venueIdOf(original) ? changes : typedDetails);
}

function checkedDraft(draft: ConcertDraft): ConcertDraft {
  const tidied = checked(concertSchema, draft);
  if (tidied.priceMinor !== null && tidied.currency === null) {
    throw new Refusal('invalid', 'A price needs a currency.');
  }
  return tidied;
}

function stageNames(change: Change, draft: ConcertDraft): void {
  artistNames(draft).forEach(name => stageArtist(change, name));
  draft.companions.forEach(name =>
    change.fill('companion', companionIdOf(name), {name}),
  );
  if (draft.venue) {
    stageVenue(change, draft.venue);
  }
}

function artistNames({artist, acts}: ConcertDraft): string[] {
  return [artist, ...acts.map(act => act.name)];
}

/** The names that were on the show before in another spelling, such as "Björk" for "bjork". */
function respelled(before: string[], after: string[]): string[] {
  return after.filter(
    name => !before.includes(name) && before.some(old => isSameName(old, name)),
  );
}
