import {uniq} from 'es-toolkit/array';
import {matchKey} from '../../domain/names';
import {hasPostcode} from '../text/addressParts';
import {readCity, readPlace, type Place} from '../text/places';
import {findTime} from '../text/times';
import {isKnownCity} from '../words/cities';
import {findSeller} from '../words/sellers';
import type {Billing} from './findBilling';
import type {Line} from './labelLines';
import {isAddress} from './lineKinds';

/** An address is labelled or follows its venue, perhaps after the date and times. A city can also stand above the venue. */
export function addressesNearby(
  block: Line[],
  {title, venue}: Billing,
): Place[] {
  const following = block
    .slice((venue?.position ?? Infinity) + 1)
    .filter(line => !line.date && !findTime(line.text))
    .slice(0, 2);
  const isOfVenue = (line: Line): boolean => {
    if (line.label) {
      return isAddress(line) || line.label === 'venue';
    }
    if (line === venue?.above) {
      return isAddress(line) && line.text !== title?.text;
    }
    return (
      following.includes(line) &&
      (isAddress(line) ||
        (hasPostcode(line.text) &&
          isKnownCity(readPlace(line.text).city ?? '')))
    );
  };
  return block.filter(isOfVenue).map(({label, text}) => ({
    ...(label === 'city' ? readCity(text) : readPlace(text)),
    name: undefined,
  }));
}

/** The directions or the foot of a mail can name the venue again, before or above its address. */
export function addressesElsewhere(
  lines: Line[],
  venue: string | undefined,
): Place[] {
  return lines
    .flatMap(({text}, index) =>
      venue && matchKey(text).includes(matchKey(venue))
        ? [text, lines[index + 1]?.text ?? '']
        : [],
    )
    .flatMap(text => {
      const {city, country} = readPlace(text);
      return hasPostcode(text) || isKnownCity(city ?? '')
        ? {city, country}
        : [];
    });
}

/** A venue's own mail has one postal town, and speaks of it more than once. */
export function homeTown(lines: Line[]): Place {
  const texts = lines.map(line => line.text);
  const [city, another] = uniq(
    texts
      .filter(hasPostcode)
      .map(text => readPlace(text).city ?? '')
      .filter(isKnownCity),
  );
  const isHome =
    city &&
    !another &&
    texts.filter(text => text.includes(city)).length > 1 &&
    !findSeller(texts.join('\n'));
  return isHome ? {city} : {};
}
