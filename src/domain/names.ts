import {deburr} from 'es-toolkit/string';

/** Most names are tidy ASCII already, and need none of the slower steps below. */
const NOT_TIDY_ASCII = /[^ -~]|^ | $| {2}/;
const LATIN_RUN = /\p{Script=Latin}[\p{Script=Latin}\p{Mn}]*/gu;

/** A name as it is stored and shown: on one line, with single spaces. */
export function tidyName(name: string): string {
  if (!NOT_TIDY_ASCII.test(name)) {
    return name;
  }
  return name
    .replace(/[\u200B\u200E\u200F\u00AD]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Two names are the same thing when their keys are equal. */
export function matchKey(name: string): string {
  if (!NOT_TIDY_ASCII.test(name)) {
    return name.toLowerCase();
  }
  // Only Latin letters lose their marks: in other scripts a mark makes another letter (й and и, バ and ハ).
  return tidyName(name.replace(/[‘’‚ʼ´]/g, "'").normalize('NFKC'))
    .toLowerCase()
    .replace(/[“”„]/g, '"')
    .replace(LATIN_RUN, letters => deburr(letters));
}

export function isSameName(first: string, second: string): boolean {
  return matchKey(first) === matchKey(second);
}

/** Up to two characters that stand for a name on a thumbnail. */
export function initialsOf(name: string): string {
  return tidyName(name)
    .split(' ')
    .filter((word, index) => index === 0 || !/^(&|\+|and|the|of)$/i.test(word))
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
