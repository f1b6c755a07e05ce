import {uniqBy} from 'es-toolkit/array';
import {yearOf} from '../domain/dates';
import {keyOfEvent, readEvents} from '../importing/calendar/readEvents';
import {scanWindows} from '../importing/calendar/scanWindows';
import type {Candidate} from '../importing/found';
import {readKnownNames} from '../storage/imports/knownNames';
import {previewImport} from '../storage/imports/previewImport';
import {readReviewedEvents} from '../storage/imports/reviewedEvents';
import type {EndpointContext} from './api';
import {readContextOf, type Batch} from './readInput';

export interface ScanProgress {
  year: string;
  /** From 0 to 1. */
  share: number;
  foundCount: number;
}

export interface ScanRequest {
  yearsBack: number;
  /** Also offers the events that were skipped or imported before. */
  includeReviewed?: boolean;
  onProgress?(progress: ScanProgress): void;
  signal?: AbortSignal;
}

export type ScanResult =
  | {status: 'denied' | 'cancelled'}
  | {status: 'done'; eventCount: number; batch: Batch};

export async function scanCalendar(
  app: EndpointContext,
  {yearsBack, includeReviewed, onProgress, signal}: ScanRequest,
): Promise<ScanResult> {
  const {
    diary,
    services: {calendar},
  } = app;
  if ((await calendar.requestAccess()) === 'denied') {
    return {status: 'denied'};
  }
  const [context, known, reviewed] = await Promise.all([
    readContextOf(app),
    readKnownNames(diary.db),
    readReviewedEvents(diary.db),
  ]);

  const windows = scanWindows(diary.today(), yearsBack);
  let found: Candidate[] = [];
  let eventCount = 0;
  for (const [index, window] of windows.entries()) {
    onProgress?.({
      year: yearOf(window.from),
      share: index / windows.length,
      foundCount: found.length,
    });
    const events = await calendar.readEvents(window);
    const unseen = events.filter(
      event => includeReviewed || !reviewed.has(keyOfEvent(event)),
    );
    found = found.concat(await readEvents(unseen, known, context));
    eventCount += events.length;
    if (signal?.aborted) {
      return {status: 'cancelled'};
    }
  }

  // An event that runs past midnight can be in two windows.
  const candidates = await previewImport(
    diary.db,
    uniqBy(found, candidate => candidate.key),
  );
  return {
    status: 'done',
    eventCount,
    batch: {
      name: 'Your calendar',
      source: 'calendar',
      isScan: true,
      candidates,
    },
  };
}
