import {delay} from 'es-toolkit/promise';
import {Refusal} from '../domain/Refusal';
import {readShowsCsv} from './backup/readShowsCsv';
import type {KnownNames} from './calendar/judgeEvent';
import {parseIcs} from './calendar/parseIcs';
import {dayOfEvent, keyOfEvent, readEvents} from './calendar/readEvents';
import {decodeText} from './decodeText';
import {
  firstKnown,
  type Candidate,
  type FoundShow,
  type ReadContext,
} from './found';
import {guessLayout, type Layout} from './history/layout';
import {
  isTable,
  parseDelimited,
  parseWorkbook,
  type Table,
} from './history/parseTable';
import {readSetlistFm} from './history/readSetlistFm';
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
  | {kind: 'table'; table: Table; layout: Layout};

/** These still need the phone's text recognition. */
type Unread = {kind: 'image'} | {kind: 'pdf'};

/** Called only for a calendar file. */
type LoadKnownNames = () => Promise<KnownNames>;

const IMAGE_SIGNATURE =
  /^(?:\x89PNG|\xFF\xD8\xFF|GIF8|RIFF.{4}WEBP|.{4}ftyp(?:hei|mif|avif))/s;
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
    return readWorkbook(bytes, context);
  }
  if (signature.startsWith(ZIP_SIGNATURE)) {
    return readArchive(bytes, context);
  }
  const text = parseOrRefuse('file', () => decodeText(bytes));
  if (text.includes('\0')) {
    throw unknownFile();
  }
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
      candidates: await readIcs(text, loadKnownNames, context),
    };
  }
  if (/^\s*(?:\[\s*)?\{\s*"/.test(text) || /\.json$/i.test(name)) {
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
    return tableReading(parseDelimited(text), context);
  }
  if (!isMail) {
    checkTextLength(text);
  }
  return {kind: 'tickets', source: 'email', shows: readEmail(text, context)};
}

/** Unlike a scan, a file accounts for the events that were left out. */
async function readIcs(
  text: string,
  loadKnownNames: LoadKnownNames,
  context: ReadContext,
): Promise<Candidate[]> {
  const events = parseIcs(text);
  const shows = await readEvents(events, await loadKnownNames(), context);
  const keys = new Set(shows.map(show => show.key));
  const others = events
    .filter(event => !keys.has(keyOfEvent(event)))
    .map((event): Candidate => ({
      key: keyOfEvent(event),
      show: firstKnown({artist: event.title, date: dayOfEvent(event)}),
      group: 'skipped',
      reason: 'Does not look like a show',
    }));
  return [...shows, ...others];
}

async function readArchive(
  bytes: Uint8Array,
  context: ReadContext,
): Promise<Reading> {
  const paths = parseOrRefuse('file', () => listZip(bytes));
  if (paths.some(isPassFile)) {
    return {kind: 'tickets', source: 'pass', shows: [readPass(bytes, context)]};
  }
  if (paths.some(path => path.startsWith('xl/'))) {
    // The spreadsheet library's own unpacking never returns from some damaged files.
    const workbook = parseOrRefuse('spreadsheet', () => uncompressed(bytes));
    return readWorkbook(workbook, context);
  }
  throw unknownFile();
}

/** Parsing cannot be sliced, so the screen gets to draw on each side of it. */
async function readWorkbook(
  bytes: Uint8Array,
  context: ReadContext,
): Promise<Reading> {
  await delay(0);
  const table = parseWorkbook(bytes);
  await delay(0);
  return tableReading(table, context);
}

function tableReading(table: Table, context: ReadContext): Reading {
  const candidates = readShowsCsv(table);
  return candidates
    ? {kind: 'list', source: 'history', candidates}
    : {kind: 'table', table, layout: guessLayout(table, context)};
}

function unknownFile(): Refusal {
  return new Refusal(
    'invalid',
    'Loud Years can’t read that kind of file. It reads spreadsheets, calendar files, e-mails, pictures, PDFs, wallet passes and setlist.fm JSON.',
  );
}
