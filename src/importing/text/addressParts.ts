import {tidyName} from '../../domain/names';
import {MAX_LINE_LENGTH} from '../limits';
import {isKnownCity} from '../words/cities';
import {trimMarks} from '../words/patterns';
import {countryOfRegion, VENUE_WORD} from '../words/places';

const SEPARATOR =
  /[,、\n()]| [-–—|·•/] | (?=\d{5} \p{Lu})| \+ (?=[^,+]+, [A-Z]{2}\b)/u;
/** "LEEDS: The Venue" */
const TOWN_FIRST = /^([\p{Lu} -]{4,}): (.*\p{Ll}.*)/u;
/** "12, rue Haute" */
const HOUSE_NUMBER_COMMA = /(?<=(?:^|, )\d{1,4}),(?= \p{Ll})/u;
/** A street between its venue and its town, with no commas: "The Mill 12 High St NW Dayton". */
const RUN_IN_STREET =
  /(?:^| )(\d{1,5} (?:[^\s,]+ ){1,3}(?:St|Street|Ave|Avenue|Rd|Road|Blvd|Boulevard)\b\.?(?: [NS][EW]| [NSEW]| (?:North|South)(?:east|west))?)(?=,| [A-Z]|$)/;
/** A Japanese address has no separators: a prefecture, perhaps a city, and the rest. */
const JAPANESE_ADDRESS =
  /(?:^| )(東京(?=都)|(?:大阪|京都)(?=府)|北海(?=道)|[一-龠]{2,3}(?=県)).(?:([^市区郡]{1,5})市)?/;
const POSTCODE =
  /\b(?:[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}|(?<=[Ll]ondon |LONDON )[A-Z]{1,2}\d\w?$|[A-Z]\d[A-Z] ?\d[A-Z]\d|\d{4} ?[A-Z]{2}(?= \p{Lu}\p{Ll}+(?: \p{L}+)?$|$)|(?:D-)?\d{5}(?:-\d{4})?|(?:CH|A|B|L)-\d{4}|(?<=[A-Z]{2} )\d{4}$)\b/u;
const TRAILING_STATE = /(?<=\p{L}{3}) (?=[A-Z]{2,3}(?: \d{4,5})?$)/u;
/** Text recognition reads a bullet as a plus. */
const BEFORE_TOWN = /-(?=[^-]+$)| [+«] /;

/** Cuts an address into its venue, street, town, region and country, without telling which is which. */
export function addressParts(text: string): string[] {
  return text
    .slice(0, MAX_LINE_LENGTH)
    .replace(TOWN_FIRST, '$2, $1')
    .replace(HOUSE_NUMBER_COMMA, '')
    .replace(RUN_IN_STREET, ', $1,')
    .split(SEPARATOR)
    .map(part => trimMarks(tidyName(part)))
    .filter(part => part && !part.includes('://'))
    .flatMap(
      (part, index) =>
        (index > 0 && japaneseCity(part)) || splitOffEnding(part),
    );
}

/** Empty for a part that names only the country or a prefecture, and undefined for one that is no Japanese address. */
function japaneseCity(part: string): string[] | undefined {
  const [, prefecture, city] = JAPANESE_ADDRESS.exec(part) ?? [];
  if (!prefecture) {
    return part === '日本' ? [] : undefined;
  }
  return city ? [city] : [prefecture].filter(isKnownCity);
}

function splitOffEnding(part: string): string[] {
  const [name = '', town = ''] = part.split(BEFORE_TOWN);
  if (isKnownCity(town) && VENUE_WORD.test(name)) {
    return [name, town];
  }
  const [city = '', state = ''] = part.split(TRAILING_STATE);
  return countryOfRegion(withoutPostcode(state)) ? [city, state] : [part];
}

export function hasPostcode(text: string): boolean {
  return POSTCODE.test(text);
}

export function withoutPostcode(part: string): string {
  return part
    .replace(POSTCODE, '')
    .replace(/^\d{4}(?: (?=\p{L}+$)|$)/u, '')
    .replace(/(?<=^(?:paris|lyon|dublin)) \d+\S*$/i, '')
    .trim();
}
