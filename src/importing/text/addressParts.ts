import {tidyName} from '../../domain/names';
import {MAX_LINE_LENGTH} from '../limits';
import {isKnownCity} from '../words/cities';
import {trimMarks} from '../words/patterns';
import {countryOfRegion, VENUE_WORD} from '../words/places';

const SEPARATOR =
  /[,、\n()（）]| [-–—|·•/] | (?=\d{5} \p{Lu})| \+ (?=[^,+]+, [A-Z]{2}\b)/u;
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
const JAPANESE_WARD = /^([^ 市区]{1,5})市[^ 市区]{1,4}区/;
const JAPANESE_BLOCK =
  /^(?:〒[\d-]+ ?)?[^ -~]{2,12}[市区町][^ -~]{0,12}\d+(?:丁目|-\d)/;
const POSTCODES = {
  britain: String.raw`[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}`,
  london: String.raw`(?<=[Ll]ondon |LONDON )[A-Z]{1,2}\d\w?$`,
  canada: String.raw`[A-Z]\d[A-Z] ?\d[A-Z]\d`,
  netherlands: String.raw`\d{4} ?[A-Z]{2}(?= \p{Lu}\p{Ll}+(?: \p{L}+)?$|$)`,
  fiveDigits: String.raw`(?:D-)?\d{5}(?:-\d{4})?`,
  fourAfterCountry: String.raw`(?:CH|A|B|L)-\d{4}`,
  fourAfterStreet: String.raw`(?<=\d[a-z]?, )\d{4}(?= \p{Lu}[\p{L} .-]+$)`,
  australia: String.raw`(?<=\b(?:NSW|VIC|QLD|ACT|TAS|[SW]A|NT) )\d{4}$`,
  japan: String.raw`(?<=〒)\d{3}-\d{4}`,
};
const POSTCODE = new RegExp(
  String.raw`\b(?:${Object.values(POSTCODES).join('|')})\b`,
  'u',
);
const TRAILING_STATE =
  /(?<=\p{L}{3}) (?=[A-Z]{2,3}(?: \d{4,5}| [A-Z]\d[A-Z] ?\d[A-Z]\d)?$)/u;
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
    .flatMap((part, index, {length}) => {
      if (index > 0 || JAPANESE_BLOCK.test(part)) {
        return japaneseCity(part) ?? splitOffEnding(part);
      }
      // Before a street and a town, the whole part is the venue's name.
      return length > 2 ? part : splitOffEnding(part);
    });
}

/** Empty for a part that names only the country or a prefecture, and undefined for one that is no Japanese address. */
function japaneseCity(part: string): string[] | undefined {
  const [, prefecture, city] = JAPANESE_ADDRESS.exec(part) ?? [];
  if (!prefecture) {
    return part === '日本' ? [] : JAPANESE_WARD.exec(part)?.slice(1);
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
    .replace(/^(\D+) \d{4}$/, (whole, town) =>
      isKnownCity(town) ? town : whole,
    )
    .replace(/^\d{4}(?: (?=\p{L}+$)|$)/u, '')
    .replace(
      /(?<=^(?:paris|lyon|dublin)) \d+\S*$|(?<=^bogot[aá]) d\.? ?c\.?$/i,
      '',
    )
    .trim();
}
