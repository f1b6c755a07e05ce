import {Refusal} from '../domain/Refusal';
import {BACKUP_FORMAT, JSON_NAME_IN_ZIP} from './backup/format';
import {readShowsCsv} from './backup/readShowsCsv';
import type {KnownNames} from './calendar/weighSigns';
import {readIcs} from './calendar/readIcs';
import {decodeText} from './decodeText';
import type {Candidate, FoundShow, ReadContext} from './found';
import {guessLayout, type Layout} from './history/layout';
import {isTable, parseDelimited, type Table} from './history/parseTable';
import {
  parseWholeWorkbook,
  parseWorkbookInParts,
  type Workbook,
} from './history/parseWorkbook';
import {readSetlistFm} from './history/readSetlistFm';
import {isSheetFile} from './history/splitWorkbook';
import {checkFileSize, checkTextLength, parseOrRefuse} from './limits';
import {isPassFile} from './pass/openPass';
import {readPass} from './pass/readPass';
import {isHtml} from './text/plainText';
import {isMimeMessage, readEmail} from './ticket/readEmail';
import {listZip, uncompressed} from './unzip';

/** What a file turned out to hold. */
export type Reading =
  | {
      kind: 'tickets';
      source: 'email' | 'screenshot' | 'pdf' | 'pass';
      shows: FoundShow[];
    }
  | {kind: 'list'; source: 'calendar' | 'history'; candidates: Candidate[]}
  | {kind: 'table'; table: Table; layout: Layout; unreadSheets: string[]};

/** These still need the phone's text recognition. */
type Unread = {kind: 'image'} | {kind: 'pdf'};

/** Called only for a calendar file. */
type LoadKnownNames = () => Promise<KnownNames>;

const IMAGE_SIGNATURE =
  /^(?:\x89PNG|\xFF\xD8\xFF|GIF8|RIFF.{4}WEBP|.{4}ftyp(?:hei|mif|avif))/s;
const CONTROL_CHARACTER = /[^\P{Cc}\0\s]/u;
const OLD_EXCEL_SIGNATURE = '\xD0\xCF\x11\xE0';
const ZIP_SIGNATURE = 'PK\x03\x04';

/** Goes by the contents, since names and types are often lost on the way from another app. */
export async function readFile(
  name: string,
  bytes: Uint8Array,
  loadKnownNames: LoadKnownNames,
  context: ReadContext,
): Promise<Reading | Unread> {
  checkFileSize(bytes.length);
  const signature = String.fromCharCode(...bytes.subarray(0, 16));
  if (signature.startsWith('%PDF')) {
    return {kind: 'pdf'};
  }
  if (IMAGE_SIGNATURE.test(signature)) {
    return {kind: 'image'};
  }
  if (signature.startsWith(OLD_EXCEL_SIGNATURE)) {
    return tableReading(await parseWholeWorkbook(bytes), context);
  }
  if (signature.startsWith(ZIP_SIGNATURE)) {
    return readArchive(bytes, context);
  }
  const decoded = parseOrRefuse('file', () => decodeText(bytes));
  // Some exports pad their text with NULs, so it takes a second control character to mark a file as binary.
  if (decoded.includes('\0') && CONTROL_CHARACTER.test(decoded)) {
    throw unknownFile();
  }
  const text = decoded.replaceAll('\0', '');
  if (text.trim() === '') {
    throw new Refusal('invalid', 'That file is empty.');
  }
  return readText(name, text, loadKnownNames, context);
}

export async function readText(
  name: string,
  text: string,
  loadKnownNames: LoadKnownNames,
  context: ReadContext,
): Promise<Reading> {
  if (/^\s*BEGIN:VCALENDAR/i.test(text)) {
    return {
      kind: 'list',
      source: 'calendar',
      candidates: await readIcs(text, await loadKnownNames(), context),
    };
  }
  if (/^\s*(?:\[\s*)?\{\s*"/.test(text) || /\.json$/i.test(name)) {
    if (text.includes(`"${BACKUP_FORMAT}"`)) {
      throw ownBackup();
    }
    return {
      kind: 'list',
      source: 'history',
      candidates: await readSetlistFm(text, context),
    };
  }
  const extension = /\.(pkpass|xlsx|ics|pdf)$/i.exec(name)?.[0];
  if (extension) {
    throw new Refusal(
      'invalid',
      `That is not a real ${extension} file. Save or download it again.`,
    );
  }
  const isMail = isMimeMessage(text) || isHtml(text);
  if (/\.[ct]sv$/i.test(name) || (!isMail && isTable(text))) {
    const table = await parseDelimited(text);
    return tableReading({table, unreadSheets: []}, context);
  }
  if (!isMail) {
    checkTextLength(text);
  }
  return {kind: 'tickets', source: 'email', shows: readEmail(text, context)};
}

async function readArchive(
  bytes: Uint8Array,
  context: ReadContext,
): Promise<Reading> {
  const paths = parseOrRefuse('file', () => listZip(bytes));
  if (paths.some(isPassFile)) {
    return {kind: 'tickets', source: 'pass', shows: [readPass(bytes, context)]};
  }
  if (paths.some(isSheetFile)) {
    return tableReading(await parseWorkbookInParts(bytes), context);
  }
  if (paths.some(path => /\bworkbook\w*\.(?:xml|bin)$/.test(path))) {
    // The spreadsheet library's own unpacking never returns from some damaged files.
    const workbook = parseOrRefuse('spreadsheet', () => uncompressed(bytes));
    return tableReading(await parseWholeWorkbook(workbook), context);
  }
  throw paths.includes(JSON_NAME_IN_ZIP) ? ownBackup() : unknownFile();
}

async function tableReading(
  {table, unreadSheets}: Workbook,
  context: ReadContext,
): Promise<Reading> {
  const candidates = await readShowsCsv(table);
  return candidates
    ? {kind: 'list', source: 'history', candidates}
    : {kind: 'table', table, layout: guessLayout(table, context), unreadSheets};
}

function ownBackup(): Refusal {
  return new Refusal(
    'invalid',
    'That is a backup. To restore it, choose “Loud Years backup” under Import.',
  );
}

function unknownFile(): Refusal {
  return new Refusal(
    'invalid',
    'Loud Years can’t read that kind of file. It reads spreadsheets, calendar files, e-mails, pictures, PDFs, wallet passes and setlist.fm JSON. If it is text, save it again as UTF-8.',
  );
}
