import Papa from 'papaparse';
import type {WrittenTimes} from './times';

/** Bullets, rules and brackets that were around a heading or a time. */
const DECORATION =
  /^[\s\-–—•*·=#:,;)\]]+|(?<![\s\-–—•*·=#:,;([])[\s\-–—•*·=#:,;([]+$/g;
const DIVIDER = /[\t|]| [@·•–—-] /;
const ACT_TITLE = /^(?:artist|act|band|name)s?$/i;
const STAGE_TITLE = /^(?:stage|location|venue)$/i;

export function undecorated(text: string): string {
  return text.replace(DECORATION, '');
}

/** Turns a CSV row with quoted cells into plain cells between tabs. */
export function unquoted(text: string): string {
  const delimiter = /"([,;])"/.exec(text)?.[1];
  return delimiter ? csvCells(text, delimiter).join('\t') : text;
}

export function csvCells(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(line, {delimiter, newline: '\n'}).data[0] ?? [];
}

/** What a line says besides its times. Commas divide it only if they also set off the time: names hold them too. */
export function cellsAround({before, after}: WrittenTimes): string[] {
  const delimiter = /^[,;]/.exec(after)?.[0] ?? /[,;]$/.exec(before)?.[0];
  return [before, after]
    .flatMap(side =>
      delimiter ? csvCells(side, delimiter) : side.split(DIVIDER),
    )
    .map(undecorated)
    .filter(Boolean);
}

/** Null unless the line is a table's row of titles. */
export function readTitleRow(text: string): {isStageFirst: boolean} | null {
  const titles = unquoted(text)
    .split(/[\t|,;]/)
    .map(title => title.trim());
  const act = titles.findIndex(title => ACT_TITLE.test(title));
  const stage = titles.findIndex(title => STAGE_TITLE.test(title));
  return act >= 0 && titles.length > 1
    ? {isStageFirst: stage >= 0 && stage < act}
    : null;
}
