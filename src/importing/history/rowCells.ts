import {decodeHTMLStrict} from 'entities';
import {attempt} from 'es-toolkit/util';
import JSON5 from 'json5';
import {wholeText} from '../words/patterns';
import {canRepeat} from './columns';
import type {Layout} from './layout';
import type {Cells} from './readRow';

const BLANK = wholeText(`[-–—?]+, #?n/a, null, none, unknown, tb[acd]`);
const DITTO = wholeText(`["”〃]+, '', ditto, dito, idem, same as above, 同上`);
const YEAR = /^(?:19|20)\d\d$/;

/** Takes a sheet's rows in order, since a row can lean on those above: by ditto marks, or on a year that heads its section. */
export function createCellReader(layout: Layout): (texts: string[]) => Cells {
  let above: string[] = [];
  let year: string | undefined;
  return texts => {
    const [heading] = YEAR.exec(texts.join('').trim()) ?? [];
    if (heading) {
      year = heading;
      return {};
    }
    above = texts.map((text, index) =>
      DITTO.test(text.trim()) ? (above[index] ?? '') : text,
    );
    const cells = cellsByColumn(above, layout);
    return year && cells.date ? {year, ...cells} : cells;
  };
}

function cellsByColumn(texts: string[], {columns}: Layout): Cells {
  const cells: Cells = {};
  columns.forEach((column, index) => {
    const text = texts[index]?.trim();
    if (column && text && !BLANK.test(text)) {
      const cell = decodeHTMLStrict(
        column === 'notes' ? text : withoutLinks(withoutListSyntax(text)),
      ).replaceAll('\u00A0', ' ');
      const earlier = cells[column];
      cells[column] =
        earlier && canRepeat(column)
          ? `${earlier}\n${cell}`
          : (earlier ?? cell);
    }
  });
  return cells;
}

/** Note-taking apps export a linked name as "Name (address)" or "[Name](address)". */
function withoutLinks(text: string): string {
  return text.includes('(http')
    ? text.replace(/[\] ]\(https?:[^()]*\)|\[/g, '')
    : text;
}

/** A script exports a list as "['A', 'B']". */
function withoutListSyntax(text: string): string {
  const [, list] = /^\[['"\]]/.test(text)
    ? attempt(() => JSON5.parse<unknown>(text))
    : [];
  return Array.isArray(list)
    ? list.filter(item => typeof item === 'string').join('\n')
    : text;
}
