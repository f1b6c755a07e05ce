import type {ConcertSource} from '../domain/concert';
import {Refusal} from '../domain/Refusal';
import type {Candidate, FoundShow, ReadContext} from '../importing/found';
import type {Layout} from '../importing/history/layout';
import type {Table} from '../importing/history/parseTable';
import {checkFileSize, checkTextLength} from '../importing/limits';
import {readFile, readText, type Reading} from '../importing/readFile';
import type {CheckedCandidate} from '../importing/review';
import {readTicketText} from '../importing/ticket/readTicketText';
import type {PickedFile, TemporaryFile} from '../services/files';
import type {Delivery} from '../services/tickets';
import {readKnownNames} from '../storage/imports/knownNames';
import {previewImport} from '../storage/imports/previewImport';
import {hasTextRecognitionConsent} from '../storage/imports/consent';
import {readSettings} from '../storage/settings';
import type {EndpointContext} from './api';

export interface Picture {
  kind: 'picture';
  file: TemporaryFile;
  source: 'screenshot' | 'pdf';
}

export type ImportInput = Delivery | Picture | {kind: 'incoming'; url: string};

/** Shows for the user to go through before any is saved. */
export interface Batch {
  name: string;
  source: ConcertSource;
  candidates: CheckedCandidate[];
  /** The candidates are events of the phone's calendar, which the next scan should not offer again. */
  isScan?: boolean;
}

export interface Spreadsheet {
  name: string;
  table: Table;
  layout: Layout;
  unreadSheets: string[];
}

/** What the user has to do next with an input. */
export type NextStep =
  | {step: 'edit'; prefill: FoundShow}
  | {step: 'review'; batch: Batch}
  | {step: 'matchColumns'; sheet: Spreadsheet}
  | {step: 'choosePage'; file: PickedFile}
  | {step: 'consent'; picture: Picture};

export async function readContextOf({
  diary,
  services,
}: EndpointContext): Promise<ReadContext> {
  const {currency} = await readSettings(diary);
  return {today: diary.today(), locale: services.locale.tag, currency};
}

export async function readInput(
  app: EndpointContext,
  input: ImportInput,
): Promise<NextStep> {
  switch (input.kind) {
    case 'incoming':
      return readIncoming(app, input.url);
    case 'picture':
      return readPicture(app, input);
    case 'file':
      return readPickedFile(app, input.file);
    case 'text': {
      checkTextLength(input.text);
      const reading = await readText(
        '',
        input.text,
        () => readKnownNames(app.diary.db),
        await readContextOf(app),
      );
      return stepAfter(app, 'Pasted text', reading);
    }
  }
}

async function readIncoming(
  app: EndpointContext,
  url: string,
): Promise<NextStep> {
  const delivery = await app.services.inbox.collect(url);
  if (!delivery) {
    throw new Refusal(
      'missing',
      'The other app handed nothing over. Save the file, then choose it here.',
    );
  }
  return readInput(app, delivery);
}

async function readPicture(
  app: EndpointContext,
  picture: Picture,
): Promise<NextStep> {
  if (!(await hasTextRecognitionConsent(app.diary))) {
    return {step: 'consent', picture};
  }
  const {textRecognizer, filePicker} = app.services;
  const {file, source} = picture;
  const text = await textRecognizer
    .recognize(file.uri)
    .catch(() => {
      throw new Refusal(
        'invalid',
        'That picture could not be opened. Try another, or paste the ticket’s text.',
      );
    })
    .finally(() => filePicker.discard(file));
  return stepAfter(app, 'Ticket', {
    kind: 'tickets',
    source,
    shows: readTicketText(text, await readContextOf(app)),
  });
}

async function readPickedFile(
  app: EndpointContext,
  file: PickedFile,
): Promise<NextStep> {
  const {filePicker} = app.services;
  let isStillNeeded = false;
  try {
    checkFileSize(file.size);
    const bytes = await filePicker.readBytes(file);
    const reading = await readFile(
      file.name,
      bytes,
      () => readKnownNames(app.diary.db),
      await readContextOf(app),
    );
    if (reading.kind === 'image' || reading.kind === 'pdf') {
      isStillNeeded = true;
      return reading.kind === 'pdf'
        ? {step: 'choosePage', file}
        : readPicture(app, {kind: 'picture', file, source: 'screenshot'});
    }
    return await stepAfter(app, file.name, reading);
  } finally {
    if (!isStillNeeded) {
      await filePicker.discard(file);
    }
  }
}

async function stepAfter(
  {diary}: EndpointContext,
  name: string,
  reading: Reading,
): Promise<NextStep> {
  if (reading.kind === 'table') {
    const {table, layout, unreadSheets} = reading;
    return {step: 'matchColumns', sheet: {name, table, layout, unreadSheets}};
  }
  const {source} = reading;
  if (reading.kind === 'tickets' && reading.shows.length <= 1) {
    return {step: 'edit', prefill: {...reading.shows[0], source}};
  }
  const candidates =
    reading.kind === 'list'
      ? reading.candidates
      : reading.shows.map((show, index): Candidate => ({
          key: String(index),
          show,
          group: 'new',
          reason: '',
        }));
  return {
    step: 'review',
    batch: {
      name,
      source,
      candidates: await previewImport(diary.db, candidates),
    },
  };
}
