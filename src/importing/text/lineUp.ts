import {partition} from 'es-toolkit/array';
import {matchKey} from '../../domain/names';
import {anyOf, trimMarks, wholeText} from '../words/patterns';
import {calmCapitals} from './capitals';

export const SUPPORT = new RegExp(
  `(?:^|[ (])${anyOf(`(?:(?:with|w/|plus|and|[+&]) )?(?:very )?special guests?:?, (?:(?:with|plus|\\+) )?support(?: from| by|:), supported by,
    w/? ?sg\\.?(?= ), w/ support(?: from|:), (?:with )?open(?:er|ing act)s?:?(?= ), (?:\\+ )?(?:g[aä]ste?|vorband|(?:première|1[èe]re) partie|voorprogramma|vorgruppe|teloner[oa]s?|(?:artistas?|grupos?|bandas?) invitad[oa]s?) ?:,
    (?<=^)abren?:?(?= (?!(?:las )?puertas|a las)), en (?:première|1[èe]re) partie ?:, (?:met )?in het voorprogramma:?(?= ),
    (?:with|plus|\\+) (?:support|guests?), w/, feat\\.?(?= ), ft\\.(?= ), featuring`)} ?`,
  'i',
);
/** After a single word, "+ The" brings in a backing band. */
const PLUS = String.raw`\+ (?!(?<=^\S+ \+ )(?:[Tt]he|THE) )`;
/** Two single words around a slash are one name. */
const TIGHT_SLASH = String.raw`(?<=\p{Ll}{2})/(?!(?<=^[^ /]+/)[^ /]+$) ?(?=\p{Lu})`;
/** In lower case only: in "Sleeping With Sirens" the word belongs to the name. */
const PLAIN_SUPPORT = new RegExp(
  `^(?:With|WITH|Plus|PLUS|Avec|Mit|Met) |(?:^|[ (])(?:with |plus |avec |${PLUS})`,
);
/** A blurb can start with "With", but goes on in small letters. */
const BLURB =
  /^(?:With|Plus|Mit|Avec|Met|Featuring) (?!special|very|support|guest|open|in het|en prem)\p{Ll}/u;
export const ASIDE = / ?[([【].*?(?:[)\]】]|$)/g;
export const UNNAMED_ACTS = anyOf(
  `(?:very )?(?:special )?guests?(?: tb[acd])?, (?:local )?supports?(?: acts?)?(?: tb[acd])?, more, tb[acd], gäste, vorband, invit[ée]s?, (?:première|1[èe]re) partie,
  (?:artistas? )?invitad[oa]s?, voorprogramma`,
);
export const NOBODY = wholeText(
  `${UNNAMED_ACTS}, friends, band, (?:klavier|lieder)abend, r[eé]cital, none, no (?:openers?|support), keine?, aucune?, ninguno, geen, n/a, -+`,
);

export const BETWEEN_ACTS = new RegExp(` //? |${TIGHT_SLASH}| ${PLUS}`, 'u');
const SURNAMES = /^(?:[^ ,]+, )+[^ ,]+,? (?:&|and) \S+$/;
const MAX_WORDS_IN_NAME = 8;
/** Not before a backing band, as in "& the Waves" or "& Sons". */
const AND = new RegExp(
  ` (?:and|&) (?!${anyOf(`the, his, her, band, co, company, sons, friends`)}\\b)`,
  'i',
);

/** These also stand inside names, so they count only at the end of a list. */
const AND_ABROAD = / (?:und|et|en|y(?! (?:l[oa]s?|sus?|el) )) (?=\p{Lu})/u;
const AFTER_LAST_ACT = new RegExp(
  `(?:\\)| ${anyOf(`(?:and|&) (?:more|guests), (?:as|in) support, als (?:support|vorband), en (?:première|1[èe]re) partie, (?:de|como) teloner[oa]s?, (?:in het|als) voorprogramma`)})$`,
  'i',
);

/** Between single words "and" usually makes one name, unless it is the "&" that closes a list. */
function splitPair(text: string, closesList: boolean): string[] {
  if (closesList && !AND.test(text)) {
    return text.split(AND_ABROAD);
  }
  const names = text.split(AND);
  const areTwoActs =
    names.some(name => name.trim().includes(' ')) ||
    (closesList && text.includes('&'));
  return names.length === 2 && areTwoActs ? names : [text];
}

/** Splits a list of support acts. */
export function splitActs(text: string): string[] {
  const list = text.replace(ASIDE, '');
  const isClosed = /, (?:and|&) | [+/] /.test(list);
  return list
    .split(/[,;、] ?(?:and |& )?| \/\/? | \+ /i)
    .flatMap((name, index, {length}) =>
      index < length - 1 || isClosed ? name : splitPair(name, length > 1),
    )
    .map(name => calmCapitals(trimMarks(name.replace(AFTER_LAST_ACT, ''))))
    .filter(name => name && !NOBODY.test(name));
}

/** The acts of a line such as "w/ A + B", or undefined if the line is not one. */
export function readSupportLine(line: string): string[] | undefined {
  const mark = findSupportMark(line);
  if (mark?.index !== 0 || BLURB.test(line)) {
    return undefined;
  }
  const names = splitActs(line.slice(mark[0].length));
  return names.some(name => name.split(' ').length > MAX_WORDS_IN_NAME)
    ? undefined
    : names;
}

/** The words that bring in the support acts. */
export function findSupportMark(text: string): RegExpExecArray | null {
  return SUPPORT.exec(text) ?? PLAIN_SUPPORT.exec(text);
}

/** Three or more names. A band with commas in its name has only one, or is a row of surnames. */
export function isCommaList(text: string): boolean {
  const [, second = '', third] = text.split(', ');
  const hasThree =
    third !== undefined ||
    ((AND.test(second) || AND_ABROAD.test(second)) &&
      !/^(?:the|jr\.?) /i.test(second));
  return hasThree && !SURNAMES.test(text);
}

/** A list of performers can be in any order, so the one that the event is named after goes first. */
export function headlinerFirst(
  performers: string[],
  eventName: string = '',
): string[] {
  const isNamed = (name: string): boolean =>
    matchKey(eventName).startsWith(matchKey(name));
  return partition(performers, isNamed).flat();
}
