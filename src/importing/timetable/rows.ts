import {cellsAround, unquoted} from './cells';
import type {Line} from './Reading';
import {findTimes, type WrittenTimes} from './times';

export interface Row extends Line {
  times: WrittenTimes | null;
}

export function rowOf({number, text}: Line): Row {
  return {
    number,
    text,
    times: findTimes(unquoted(text).replace(/[^\S\t]+/g, ' ')),
  };
}

/** Copied from a web page, a time often lands on the line above or below its act. The last line shows which. */
export function joinSplitSets(rows: Row[]): Row[] {
  const isBareTime = (row?: Row): boolean =>
    Boolean(row?.times && cellsAround(row.times).length === 0);
  if (!rows.every(row => !row.times || isBareTime(row))) {
    return rows;
  }
  const step = isBareTime(rows.at(-1)) ? -1 : 1;
  return rows.flatMap((row, index) => {
    const act = rows[index + step];
    if (row.times && act && !act.times) {
      return rowOf({number: row.number, text: `${row.text} ${act.text}`});
    }
    return !row.times && rows[index - step]?.times ? [] : row;
  });
}
