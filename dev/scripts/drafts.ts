// Prints what the app's readers make of files: npm run -s drafts -- REQUESTS.json. docs/imports.md gives the form.
import {readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {installTextDecoder} from '../../src/adapters/installTextDecoder';
import {readEvents} from '../../src/importing/calendar/readEvents';
import {decodeText} from '../../src/importing/decodeText';
import type {Candidate, FoundShow} from '../../src/importing/found';
import {readTable} from '../../src/importing/history/readTable';
import {readFile} from '../../src/importing/readFile';
import {checkCandidates, suggestedDecision} from '../../src/importing/review';
import {readTicketText} from '../../src/importing/ticket/readTicketText';
import {Refusal} from '../../src/domain/Refusal';
import {currencyOfLocale} from '../standIns/currencyOfLocale';

interface Request {
  id: string;
  kind: string;
  file: string;
  today: string;
  locale: string;
}

const EMPTY_DIARY = {artists: new Set<string>(), venues: new Set<string>()};

async function suggestedShows(candidates: Candidate[]): Promise<FoundShow[]> {
  return (await checkCandidates(candidates))
    .filter(candidate => suggestedDecision(candidate) === 'add')
    .map(({show}) => show);
}

async function readShows({
  kind,
  file,
  today,
  locale,
}: Request): Promise<FoundShow[]> {
  const context = {today, locale, currency: currencyOfLocale(locale)};
  const bytes = new Uint8Array(readFileSync(file));
  if (kind === 'screenshot') {
    return readTicketText(decodeText(bytes), context);
  }
  if (kind === 'calendar') {
    const {title, start, location, notes, organizer} = JSON.parse(
      decodeText(bytes),
    );
    const event = {
      id: file,
      title,
      start,
      location: location ?? '',
      notes: notes ?? '',
      organizer: organizer ?? '',
    };
    return suggestedShows(await readEvents([event], EMPTY_DIARY, context));
  }
  const reading = await readFile(
    basename(file),
    bytes,
    async () => EMPTY_DIARY,
    context,
  );
  switch (reading.kind) {
    case 'tickets':
      return reading.shows;
    case 'list':
      return suggestedShows(reading.candidates);
    case 'table':
      return suggestedShows(
        await readTable(reading.table, reading.layout, context),
      );
    default:
      throw new Refusal(
        'unavailable',
        'Pictures and PDFs need a phone’s text recognition.',
      );
  }
}

function printable({acts, venue, ...fields}: FoundShow): object {
  return {
    ...fields,
    type: fields.type ?? 'concert',
    support: acts?.map(act => act.name),
    venue: venue?.name,
    city: venue?.city ?? undefined,
    country: venue?.country ?? undefined,
  };
}

async function main(requestsFile: string | undefined): Promise<void> {
  if (!requestsFile) {
    console.error('Usage: npm run -s drafts -- REQUESTS.json');
    process.exit(2);
  }
  const requests: Request[] = JSON.parse(readFileSync(requestsFile, 'utf8'));
  const drafts: Record<string, object[]> = {};
  for (const request of requests) {
    try {
      drafts[request.id] = (await readShows(request)).map(printable);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      console.error(`${basename(request.file)}: ${error.message}`);
      drafts[request.id] = [];
    }
  }
  console.log(JSON.stringify(drafts, null, 2));
}

// As on a phone. Node's own decoder reads Windows-1252 as Latin-1.
installTextDecoder();
main(process.argv[2]);
