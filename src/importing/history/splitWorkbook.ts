import {chunk} from 'es-toolkit/array';
import {mapValues, pickBy} from 'es-toolkit/object';
import {strToU8, zipSync} from 'fflate';
import {mapInSlices} from '../../domain/mapInSlices';
import {checkUnpackedSize} from '../limits';
import {unzipTexts} from '../unzip';
import {readCells} from './readCells';

/** Builds a workbook that holds only a few rows of one sheet, at their own row numbers. */
type BuildPart = () => Uint8Array;

const ROWS_PER_PART = 100;
const SHARED_STRINGS_FILE = /^xl\/sharedStrings\.xml$/i;
/** Every part needs these, which name the sheets and hold the epoch and the number formats. */
const COMMON_FILE =
  /^(?:\[Content_Types\]\.xml|xl\/(?:workbook|styles|metadata\.xml|_rels\/|persons\/))/i;

// Some writers give every tag a prefix, as in <x:row>.
const ROWS_START = /<(\w+:|)sheetData>/;
const STRING_START = /<(?:\w+:)?si\b[^<>]*>/;
const STRING_END = /<\/(?:\w+:)?(?:si|sst)>.*/s;
/** A formula may come before the value. */
const SHARED_STRING_CELL =
  /\bt=["']s["']([^<>]*)>\s*(?:<\/?(?:\w+:)?f\b[^<>]*>[^<]*){0,2}<(?:\w+:)?v>\s*(\d+)\s*<[^<>]*>/g;

export function isSheetFile(path: string): boolean {
  return /^xl\/worksheets\/[^/]+\.xml$/i.test(path);
}

/**
 * SheetJS reads a workbook in one go, which would freeze the screen for seconds on a long one.
 * This cuts each sheet into parts that it can read in turn.
 */
export async function splitWorkbook(bytes: Uint8Array): Promise<BuildPart[][]> {
  const texts = await unzipTexts(
    bytes,
    path =>
      isSheetFile(path) ||
      SHARED_STRINGS_FILE.test(path) ||
      COMMON_FILE.test(path),
  );
  const commonFiles = mapValues(
    pickBy(texts, (_, path) => COMMON_FILE.test(path)),
    (text = '') => strToU8(text),
  );
  const files = Object.entries(texts);
  const [, stringsXml = ''] =
    files.find(([path]) => SHARED_STRINGS_FILE.test(path)) ?? [];
  const strings = await mapInSlices(
    stringsXml.split(STRING_START).slice(1),
    xml => xml.replace(STRING_END, ''),
  );

  const workbookWith = (path: string, xml: string): Uint8Array =>
    zipSync(
      {...commonFiles, [path]: strToU8(withStringsInline(xml, strings))},
      {level: 0},
    );
  // Some writers leave a deleted sheet's file behind.
  const hasTab = (path: string): boolean =>
    readCells(workbookWith(path, '<worksheet/>')).length > 0;

  return mapInSlices(
    files.filter(([path]) => isSheetFile(path)),
    ([path, sheetXml]) =>
      hasTab(path)
        ? splitSheet(sheetXml).map(xml => () => workbookWith(path, xml))
        : [],
  );
}

/** Only the rows are kept. What follows them, such as links, refers to files that a part lacks. */
function splitSheet(xml: string): string[] {
  const start = ROWS_START.exec(xml);
  if (!start) {
    return [xml];
  }
  const [startTag, prefix] = start;
  const rowEnd = `</${prefix}row>`;
  const rows = xml
    .slice(start.index + startTag.length)
    .split(rowEnd)
    .slice(0, -1);
  return chunk(rows, ROWS_PER_PART).map(
    part =>
      `<worksheet><sheetData>${part.join(rowEnd)}${rowEnd}</sheetData></worksheet>`,
  );
}

/** Most cells point into one list of the workbook's texts, which is too long to go into every part. */
function withStringsInline(xml: string, strings: string[]): string {
  let length = 0;
  return xml.replace(
    SHARED_STRING_CELL,
    (_cell, attributes: string, index: string) => {
      const text = strings[Number(index)] ?? '';
      length += text.length;
      checkUnpackedSize(length);
      return `t="inlineStr"${attributes}><is>${text}</is>`;
    },
  );
}
