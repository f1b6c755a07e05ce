// A word table is a string of regular expressions with commas between them.

const LETTER = '[a-z0-9À-ÖØ-öø-ž]';
/** Anywhere but between two Latin letters. Japanese has no spaces, even beside a Latin name. */
export const WORD_EDGE = `(?!(?<=${LETTER})${LETTER})`;

export function anyOf(table: string): string {
  return `(?:${table.trim().split(/,\s+/).join('|')})`;
}

/** Finds one of the words, but not inside another: "Candice" does not hold "dice". */
export function wholeWord(table: string, flags: string = 'i'): RegExp {
  const withAccents = anyOf(table).replaceAll('\\w', LETTER);
  return new RegExp(WORD_EDGE + withAccents + WORD_EDGE, flags);
}

export function wholeText(table: string): RegExp {
  return new RegExp(`^${anyOf(table)}$`, 'i');
}

/** Joins tables of whole words into one pattern for `countSigns`. */
export function signsOf(tables: RegExp[]): RegExp {
  return new RegExp(tables.map(({source}) => source).join('|'), 'gm');
}

/** How many different words of a topic the text holds. */
export function countSigns(topic: RegExp, text: string): number {
  return new Set(text.toLowerCase().match(topic)).size;
}

/** Removes the punctuation that is left at the ends when a line is cut up. */
export function trimMarks(text: string): string {
  return text.replace(
    /^[\s,;:|·•–—/+-]+|(?<![\s,;:|·•–—/(@-])[\s,;:|·•–—/(@-]+$/g,
    '',
  );
}
