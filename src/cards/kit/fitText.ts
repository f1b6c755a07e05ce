import {sumBy} from 'es-toolkit/math';
import type {FONTS} from '../../theme/typography';
import measured from './letterWidths.json';

// Text is fitted by arithmetic, not by the phone's layout, so a card breaks its lines alike at every size.

export type Face = keyof typeof FONTS;

export interface TextBox {
  face: Face;
  /** The largest that the type may be. */
  size: number;
  width: number;
  height: number;
  /** Space after each letter, as a share of the size. */
  tracking: number;
}

export const LEADING = 1.16;
const SMALLEST_SIZE = 6;
const LEAST_UNSPLIT_SIZE = 7;
const LONGEST_WORD = 28;
const SHRINK = 0.94;

/** Chinese, Japanese, Korean and emoji. They are square, and a line may break between any two. */
const SQUARE_LETTERS = '\\u{2600}-\\u{27bf}\\u{2e80}-\\u{10ffff}';
const SQUARE_LETTER = new RegExp(`[${SQUARE_LETTERS}]`, 'u');
const UNBREAKABLE_RUN = new RegExp(
  `(?:[${SQUARE_LETTERS}][ーッャュョっゃゅょ、。・\\ufe0f]*|[^ ${SQUARE_LETTERS}]+) ?`,
  'gu',
);

function letterWidth(letter: string, face: Face): number {
  const unaccented =
    letter < '\u0080' ? letter : letter.normalize('NFD').charAt(0);
  const width =
    measured.widths[face][
      measured.letters.indexOf(letter === '\u00a0' ? ' ' : unaccented)
    ];
  if (width !== undefined) {
    return width / 1000;
  }
  // The phone draws it in a face of its own, so these are generous guesses.
  return SQUARE_LETTER.test(letter) ? 1.04 : 0.76;
}

/** The width of a line at size 1. */
export function textWidth(
  text: string,
  face: Face,
  tracking: number = 0,
): number {
  return sumBy(
    Array.from(text),
    letter => letterWidth(letter, face) + tracking,
  );
}

/** Wraps and shrinks text until it fits its box. Only what does not fit at the smallest size is cut short. */
export function fitText(
  text: string,
  {face, size: largest, width, height, tracking}: TextBox,
): {size: number; lines: string[]} {
  const widthOf = (line: string): number => textWidth(line, face, tracking);
  const runs = (text.replace(/[ \t\r\n]+/g, ' ').match(UNBREAKABLE_RUN) ?? [])
    // A word is split only if keeping it whole would make the type tiny.
    .flatMap(run =>
      run.length > LONGEST_WORD || widthOf(run) * LEAST_UNSPLIT_SIZE > width
        ? Array.from(run)
        : run,
    )
    .map(run => ({
      text: run,
      advance: widthOf(run),
      inked: widthOf(run.trimEnd()),
    }));

  for (let size = largest; ; size *= SHRINK) {
    const measure = width / size;
    const lines = wrap(runs, measure);
    const room = Math.max(1, Math.floor(height / (size * LEADING)));
    if (
      size <= height &&
      lines.length <= room &&
      lines.every(line => line.inked <= measure)
    ) {
      return {size, lines: evenly(runs, measure, lines.length).map(textOf)};
    }
    if (size * SHRINK < SMALLEST_SIZE) {
      const kept = lines.slice(0, room).map(textOf);
      const last = Array.from(kept.pop() ?? '');
      while (last.length > 0 && widthOf(`${last.join('')}…`) > measure) {
        last.pop();
      }
      return {size, lines: [...kept, `${last.join('')}…`]};
    }
  }
}

/** A dot that divides two items is not needed at the end of a line. */
function textOf(line: Run): string {
  return line.text.replace(/( [•·])? $/, '');
}

/** The same number of lines, as alike in length as they can be, so that no word is left on its own. */
function evenly(runs: Run[], width: number, lineCount: number): Run[] {
  let measure = width;
  while (
    lineCount > 1 &&
    measure > width / 2 &&
    wrap(runs, measure * SHRINK).length === lineCount
  ) {
    measure *= SHRINK;
  }
  return wrap(runs, measure);
}

interface Run {
  text: string;
  advance: number;
  /** Without a closing space. */
  inked: number;
}

function wrap(runs: Run[], width: number): Run[] {
  const lines: Run[] = [];
  for (const run of runs) {
    const line = lines.at(-1);
    if (line && line.advance + run.inked <= width) {
      line.text += run.text;
      line.inked = line.advance + run.inked;
      line.advance += run.advance;
    } else {
      lines.push({...run});
    }
  }
  return lines;
}
