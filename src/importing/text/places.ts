import {countryNamed} from '../../domain/countries';
import {venueNamed, type VenueDraft} from '../../domain/venue';
import {isKnownCity} from '../words/cities';
import {
  countryOfRegion,
  NOT_A_TOWN,
  STREET_WORD,
  VENUE_WORD,
} from '../words/places';
import {addressParts, hasPostcode, withoutPostcode} from './addressParts';
import {calmCapitals} from './capitals';

export interface Place {
  name?: string;
  city?: string;
  country?: string;
}

function isStreet(part: string): boolean {
  const bare = withoutPostcode(part);
  return /\d/.test(bare) || (STREET_WORD.test(bare) && !/^st\b/i.test(bare));
}

/** A street with a number. A number alone is not enough, since many venues have one in their name. */
function isStreetAddress(part: string): boolean {
  return (
    /^\d+\w? [NSEW]\.? |^(?:C\/|Calle|Carrer|Av(?:da)?\.?|Avenida|Paseo|Rue|(?:Boulevard|Bd|Avenue|Quai|Allée|Chemin|Route) d\S+) /.test(
      part,
    ) ||
    (/^\d+\w?[ -]|\d ?\w?$/.test(part) && STREET_WORD.test(part))
  );
}

function couldBeTown(part: string): boolean {
  return (
    isKnownCity(part) ||
    (part !== '' && !isStreet(part) && !NOT_A_TOWN.test(part))
  );
}

function followsStreet(town: string, parts: string[]): boolean {
  const index = parts.indexOf(town);
  return (
    index > 1 && isStreet(parts[index - 1] ?? '') && !VENUE_WORD.test(town)
  );
}

function isCityThenVenue([first = '', second = '', third]: string[]): boolean {
  return !third && isKnownCity(first) && VENUE_WORD.test(second);
}

/** Reads "Venue, street, postcode City, Region, Country", of which any part may be missing. */
export function readPlace(text: string): Place {
  const parts = addressParts(text);
  let country: string | undefined;
  let hasRegion = false;
  while (parts.length > 1) {
    const last = withoutPostcode(parts.at(-1) ?? '');
    const previous = parts.at(-2) ?? '';
    // "New York" and "Washington" are cities unless a city comes before them.
    const isCity =
      hasRegion ||
      (isKnownCity(last) &&
        (isStreet(previous) ||
          (parts.length === 2 && !isKnownCity(previous) && !country)));
    const region = countryOfRegion(last);
    const named = region ?? countryNamed(last);
    if (isCity || (last !== '' && !named)) {
      break;
    }
    country ??= named;
    hasRegion ||= region !== undefined;
    parts.pop();
  }

  if (isCityThenVenue(parts)) {
    parts.reverse();
  }

  const [first = ''] = parts;
  // Many a town ends in "Park", but no venue is followed straight by a state and a postcode.
  const isOnlyCity =
    parts.length === 1 &&
    (!VENUE_WORD.test(first) || (hasRegion && hasPostcode(text))) &&
    (country !== undefined ||
      isKnownCity(withoutPostcode(first)) ||
      hasPostcode(first));
  const hasName = !isOnlyCity && !isStreetAddress(first);
  const towns = parts
    .slice(isOnlyCity ? 0 : 1)
    .map(withoutPostcode)
    .filter(couldBeTown)
    .reverse();
  const city =
    towns.find(isKnownCity) ??
    towns.find(town =>
      parts.some(part => hasPostcode(part) && part.endsWith(town)),
    ) ??
    // What follows an unknown town is more often its region than the city that it lies in.
    towns.find(town => followsStreet(town, parts)) ??
    towns.find(part => country !== undefined || !VENUE_WORD.test(part));
  return {
    name: (hasName && first) || undefined,
    city: city && calmCapitals(city, 1),
    country,
  };
}

/** Reads text that is known to be a place, where a city that comes first can't be a band. */
export function readLocation(text: string): Place {
  const place = readPlace(text);
  const {name = '', city, country} = place;
  return city &&
    !country &&
    isKnownCity(name) &&
    !isKnownCity(city) &&
    !/\d/.test(text)
    ? {name: city, city: calmCapitals(name, 1)}
    : place;
}

/** Reads text that is known to name a venue: "the Town Hall in Leeds". */
export function readVenue(written: string): Place {
  const text = written
    .replace(/^(?:the|In|Im|Au) (?=\p{Lu})/u, '')
    .replace(/^([一-龠]{2,4})・(.+)/, '$2, $1')
    .replace(/ (?:in|te) (?=\p{Lu}\S+(?: \p{Lu}\S+)?(?:,|$))/u, ', ');
  const place = readLocation(text);
  const {name, city = '', country} = place;
  return !name && city && text.startsWith(city) && !isKnownCity(city)
    ? {name: city, country}
    : place;
}

/** A venue's name may hold a comma, so a field meant for it is split only if it plainly ends in a city. */
export function readVenueField(text: string): Place {
  const place = readLocation(text);
  return place.name && place.city && (place.country || isKnownCity(place.city))
    ? place
    : {name: text};
}

/** Reads text that is known to name a city, with or without a street, a region and a country. */
export function readCity(text: string): Place {
  const {name, city, country} = readPlace(text);
  return {
    city:
      city && isKnownCity(city) && !isKnownCity(name ?? '')
        ? city
        : (name ?? city),
    country,
  };
}

/** One venue from several accounts of it, the most trusted first. */
export function venueFrom(...places: Place[]): VenueDraft | undefined {
  const known = (field: keyof Place): string | null =>
    places.find(place => place[field])?.[field] ?? null;
  const name = known('name');
  return name
    ? venueNamed(name, {city: known('city'), country: known('country')})
    : undefined;
}
