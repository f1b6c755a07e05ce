import {PixelRatio} from 'react-native';

const SEPARATOR = ' · ';
const NO_BREAK_SPACE = '\u00a0';
/** How many letters fit the narrowest column. A longer fact must stay free to wrap, or it would break inside a word. */
const LONGEST_WHOLE_FACT = 13;

/** Makes a line such as "Paradiso · 7 Jan 2027" wrap between its facts, not inside one. */
export function keepFactsWhole(
  line: string,
  fontScale: number = PixelRatio.getFontScale(),
): string {
  return line
    .split(SEPARATOR)
    .map(fact =>
      fact.length * fontScale <= LONGEST_WHOLE_FACT
        ? fact.replaceAll(' ', NO_BREAK_SPACE)
        : fact,
    )
    .join(SEPARATOR);
}
