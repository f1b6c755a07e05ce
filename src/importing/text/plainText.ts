import {decodeHTML} from 'entities';
import {convert} from 'html-to-text';
import {tidyName} from '../../domain/names';
import {MAX_LINE_LENGTH} from '../limits';
import {splitTableOfShows} from './pastedTables';

/** An order comes first in its mail. What lies beyond this is terms and conditions. */
const MAX_LINES = 600;

const LINK_OR_BOLD = /<?https?:\/\/\S+|\[image:.*?\]|\*/g;
const BULLETS =
  /^(?:[\s>•·■-◿\u{1F000}-\u{1FAFF}\u2300-\u27BF]|\uFE0F|[-#]+ )+/u;
/** What text recognition makes of a dot between two parts of a line, and of an icon before one. */
const MISREAD_DOT = /(?<=\S) (?:[¢°*®§]|«(?!.*»)|(?<!«.*)») (?=\S)/g;
const MISREAD_ICON = /^[©®¢°§|] (?!.*(?:20\d\d \p{L}|rights))/u;
const BRACKETED_LABEL = /^[【[](.{1,12}?)[】\]]:?/;
const LABEL_BEFORE_GAP = /^([^\t:\d]{2,24}?)(?:\t+| {3,}|\.{3,}:?)(?=.*\S)/;

export function isHtml(text: string): boolean {
  return /<(?:html|body|div|p|br|table|span|script|h\d|a href)\b[^<>@]*>/i.test(
    text,
  );
}

/** Each table cell gets a line of its own, which is also how text recognition reads a table. */
export function textOfHtml(html: string): string {
  return convert(html, {
    wordwrap: false,
    limits: {maxDepth: 200},
    selectors: [
      {selector: 'a', options: {ignoreHref: true}},
      ...['img', 'title', 'hr'].map(selector => ({selector, format: 'skip'})),
      ...'h1 h2 h3 h4 h5 h6 td th dt dd ul ol li'
        .split(' ')
        .map(selector => ({selector, format: 'block'})),
    ],
  });
}

/** The lines that hold words, without links, quote marks, bullets and bold marks. */
export function cleanLines(text: string): string[] {
  const rows = decodeHTML(text)
    .normalize('NFKC')
    .split(/[\r\n\u2028]\s*/, MAX_LINES)
    .map(row => row.slice(0, MAX_LINE_LENGTH));
  return splitTableOfShows(rows)
    .map(line =>
      tidyName(
        line
          .replace(MISREAD_DOT, ' · ')
          .replace(LINK_OR_BOLD, '')
          .replace(BULLETS, '')
          .replace(MISREAD_ICON, '')
          .replace(BRACKETED_LABEL, '$1: ')
          .replace(LABEL_BEFORE_GAP, '$1: '),
      ),
    )
    .filter(line => /[\p{L}\p{N}]|^!+$/u.test(line));
}
