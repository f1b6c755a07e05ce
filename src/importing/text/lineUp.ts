import {anyOf, trimMarks} from '../words/patterns';
import {calmCapitals} from './capitals';

export const SUPPORT = new RegExp(
  `(?:^|[ (])${anyOf(`(?:(?:with|w/|plus|and|[+&]) )?(?:very )?special guests?:?, (?:(?:with|plus|\\+) )?support(?: from| by|:), supported by,
    (?:with|plus|\\+) (?:support|guests?), w/, feat\\.?(?= ), ft\\.(?= ), featuring`)} ?`,
  'i',
);
/** In lower case only: in "Sleeping With Sirens" the word belongs to the name. */
const PLAIN_SUPPORT =
  /^(?:With|WITH|Plus|PLUS|Avec|Mit|Met) |(?:^|[ (])(?:with|plus|avec) |(?:^| )\+ (?![Tt]he |THE )/;
export const ASIDE = / ?[([【].*?(?:[)\]】]|$)/g;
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
  const mark = findSupportMark(line);
  return mark?.index === 0 ? splitActs(line.slice(mark[0].length)) : undefined;
}

/** The words that bring in the support acts. */
export function findSupportMark(text: string): RegExpExecArray | null {
  return SUPPORT.exec(text) ?? PLAIN_SUPPORT.exec(text);
}
