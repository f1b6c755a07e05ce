import {matchKey, tidyName} from '../../domain/names';
import {supportActs, type FoundShow} from '../found';
import {anyOf, trimMarks} from '../words/patterns';
import {isKnownCity, VENUE_WORD} from '../words/places';
import {findSeller} from '../words/sellers';
import {SCREENING, SHOW_WORDS, TOUR} from '../words/topics';
import {calmCapitals} from './capitals';
import {readPlace, type Place} from './places';

export interface Title {
  show: FoundShow;
  /** From "Artist at Venue". */
  place: Place;
}

const EMOJI = /[\u{1F000}-\u{1FAFF}\u2600-\u27BF\u2B50]|\uFE0F|\u200D/gu;
const PREFIX = new RegExp(
  `^(?:${anyOf(`${SHOW_WORDS}, (?:your )?(?:show|event|booking), confirmed, booked, going, tonight, reminder, live, tickets?, tix, sold out, new date, rescheduled, screening, fwd?, re`)} ?(?::| [-–] )|${anyOf(
    `an? (?:\\w+ )?(?:evening|night) with, (?:your )?tickets? (?:for|to), (?:going to )?see(?:ing)?(?! you), concert d[eu], concierto(?: de)?, konzert(?: von)?, concert`,
  )} ) ?`,
  'i',
);
export const PRESENTS =
  /(?:^| )(?:proudly )?(?:presents?|pres\.|präsentier(?:t|en)|présente(?:nt)?|presentan?|presenteert|featuring(?=:))(?:[:.… ]+|$)/i;
const SUPPORT = new RegExp(
  `(?:^|[ (])${anyOf(`(?:(?:with|w/|plus|and|[+&]) )?(?:very )?special guests?:?, (?:(?:with|plus|\\+) )?support(?: from| by|:), supported by,
    (?:with|plus|\\+) (?:support|guests?), w/, feat\\.?(?= ), ft\\.(?= ), featuring`)} ?`,
  'i',
);
/** In lower case only: in "Sleeping With Sirens" the word belongs to the name. */
const PLAIN_SUPPORT =
  /^(?:With|WITH|Plus|PLUS|Avec|Mit|Met) |(?:^| )(?:with|plus|avec) |(?:^| )\+ (?![Tt]he |THE )/;
const AT = / (?:@ ?|(?:[Ll]ive |LIVE )?(?:at|At|AT|im|in|au|à|en) )/g;
const SUBTITLE = / [-–—|·•] |: | [“"„«「]|「/;
const QUOTED = /^["“„«] ?([^"“”«»]+?) ?["“”»]$/;
const ASIDE = / ?[([【].*?(?:[)\]】]|$)/g;
const SUFFIX = new RegExp(
  ` ${anyOf(`${SHOW_WORDS}, en conc(?:ert|ierto), live(?: in .*| 20\\d\\d)?, tickets?, \\d\\d\\+, sold out,
    (?:(?:the|on|world|uk|us|eu|european|north american|arena|hall|dome|stadium|live|farewell|reunion|summer|winter|spring|fall|autumn|20\\d\\d) )*(?:tour|tourn[ée]e|gira)(?: '?\\d+.*)?, \\S*ツアー.*`)}$`,
  'i',
);
export const NOBODY =
  /^(?:(?:special |very special )?guests?|supports?|more|friends|tb[acd]|none|n\/a|-+)$/i;

/** Splits a list of support acts. "and" splits only two longer names, since between single words it usually makes one. */
export function splitActs(text: string): string[] {
  return text
    .split(
      /[,;、] ?(?:and |& )?| \/ | \+ (?!the )|(?<=\w \w+) and (?!the |his |her )(?=\S+ \S)/i,
    )
    .map(name =>
      calmCapitals(
        trimMarks(
          name
            .replace(ASIDE, '')
            .replace(/\)$| (?:and|&) (?:more|guests)$/i, ''),
        ),
      ),
    )
    .filter(name => name && !NOBODY.test(name));
}

/** The acts of a line such as "w/ A + B", or undefined if the line is not one. */
export function readSupportLine(line: string): string[] | undefined {
  const mark = SUPPORT.exec(line) ?? PLAIN_SUPPORT.exec(line);
  return mark?.index === 0 ? splitActs(line.slice(mark[0].length)) : undefined;
}

export function looksLikeBilling(text: string): boolean {
  return (
    [SUPPORT, PLAIN_SUPPORT, PRESENTS].some(mark => mark.test(text)) ||
    (TOUR.test(text) && SUBTITLE.test(text))
  );
}

/** Takes the artist and the support acts out of an event's name, leaving the promoter, the tour and the small print. */
export function readTitle(text: string, knownVenue?: string): Title {
  const whole = withoutSeller(tidyName(text.replace(EMOJI, ' '))).replace(
    PREFIX,
    '',
  );
  const {billing, place} = splitOffPlace(withoutPromoter(whole), knownVenue);

  const mark = SUPPORT.exec(billing) ?? PLAIN_SUPPORT.exec(billing);
  const headline = mark?.index ? billing.slice(0, mark.index) : billing;
  const support = mark?.index ? billing.slice(mark.index + mark[0].length) : '';
  const [name = ''] = trimMarks(headline.replace(ASIDE, '')).split(SUBTITLE);
  const [artist = '', ...sharing] = name.split(
    isCommaList(name) ? /, / : / \/\/? | \+ (?!the )/i,
  );

  return {
    show: {
      artist: calmCapitals(
        trimMarks(artist.replace(SUFFIX, '')).replace(QUOTED, '$1'),
      ),
      acts: supportActs([
        ...sharing,
        ...splitActs(support.split(SUBTITLE)[0] ?? ''),
      ]),
      type: SCREENING.test(text) ? 'screening' : undefined,
    },
    place,
  };
}

/** Three or more names. A band with commas in its name has only one, or an "&" before its last word. */
function isCommaList(name: string): boolean {
  return name.split(', ').length > 2 && !/(?:&|and) \S+$/.test(name);
}

function withoutSeller(title: string): string {
  const [, opening = '', rest = ''] =
    /^(\S+(?: \S+)?)(?::| [-–|]) (.+)/.exec(title) ?? [];
  return findSeller(opening) ? rest : title;
}

function withoutPromoter(title: string): string {
  const [presenter = '', presented] = title.split(PRESENTS);
  if (!presented) {
    return presenter;
  }
  const presentsOwnTour =
    /^the .* tour\b/i.test(presented) && !SUBTITLE.test(presented);
  return presentsOwnTour ? `${presenter} - ${presented}` : presented;
}

function splitOffPlace(
  title: string,
  knownVenue?: string,
): {billing: string; place: Place} {
  const marks = [...title.matchAll(AT)]
    .reverse()
    .concat([...title.matchAll(/ [-–—|·•] |, | \(/g)]);
  for (const {0: mark, index} of marks) {
    const tail = title.slice(index + mark.length);
    const place = readPlace(tail.replace(ASIDE, ''));
    if (isPlaceOfShow(mark, place, knownVenue)) {
      // Support acts can follow the venue too.
      const support = SUPPORT.exec(tail);
      return support
        ? {
            billing: title.slice(0, index) + tail.slice(support.index),
            place: readPlace(tail.slice(0, support.index)),
          }
        : {
            billing: title.slice(0, index),
            place: {...place, name: place.name?.split(' with ')[0]},
          };
    }
  }
  return {billing: title, place: {}};
}

/** "at" also stands inside the names of bands and tours, so what follows it has to look like a place. */
function isPlaceOfShow(
  mark: string,
  {name, city}: Place,
  knownVenue?: string,
): boolean {
  if (!name) {
    return isKnownCity(city ?? '');
  }
  if (mark.includes('@') || /live/i.test(mark)) {
    return true;
  }
  if (TOUR.test(name)) {
    return false;
  }
  const [written, known] = [name, knownVenue ?? ''].map(text =>
    matchKey(text).replace(/^the /, ''),
  );
  if (written && known) {
    return (
      written.includes(known) ||
      known.includes(written) ||
      (mark === ' at ' && VENUE_WORD.test(name))
    );
  }
  return (
    VENUE_WORD.test(name) ||
    isKnownCity(city ?? '') ||
    (mark === ' at ' && !/^(?:work|the disco)\b/i.test(name))
  );
}
