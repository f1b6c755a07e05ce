import {freeze} from '@reduxjs/toolkit';
import {readTable} from '../importing/history/readTable';
import {readRoomForConcerts} from '../storage/concerts/changeConcerts';
import {giveTextRecognitionConsent} from '../storage/imports/consent';
import {previewImport} from '../storage/imports/previewImport';
import {setEventsSkipped} from '../storage/imports/reviewedEvents';
import {
  saveImport,
  type ImportRequest,
  type PastImport,
} from '../storage/imports/saveImport';
import {readRecentImports, undoImport} from '../storage/imports/undoImport';
import {api, run} from './api';
import {
  readContextOf,
  readInput,
  type Batch,
  type ImportInput,
  type NextStep,
  type Spreadsheet,
} from './readInput';
import {scanCalendar, type ScanRequest, type ScanResult} from './scanCalendar';

/** The store would freeze each of a long file's rows, unless it finds the result already frozen. */
const runReader: typeof run = read =>
  run(async (app, input) => freeze(await read(app, input)));

export const importApi = api
  .enhanceEndpoints({addTagTypes: ['imports']})
  .injectEndpoints({
    endpoints: build => ({
      // Reading changes nothing, but as mutations these keep no ticket text in the cache.
      scanCalendar: build.mutation<ScanResult, ScanRequest>({
        queryFn: runReader(scanCalendar),
      }),
      readInput: build.mutation<NextStep, ImportInput>({
        queryFn: runReader(readInput),
      }),
      previewSpreadsheet: build.mutation<Batch, Spreadsheet>({
        queryFn: runReader(
          async (app, {name, table, layout}): Promise<Batch> => {
            const candidates = await readTable(
              table,
              layout,
              await readContextOf(app),
            );
            return {
              name,
              source: 'history',
              candidates: await previewImport(app.diary.db, candidates),
            };
          },
        ),
      }),
      getRoomForConcerts: build.query<number, void>({
        queryFn: run(({diary}) => readRoomForConcerts(diary)),
        providesTags: ['concert', 'settings'],
      }),
      getRecentImports: build.query<PastImport[], void>({
        queryFn: run(({diary}) => readRecentImports(diary.db)),
        providesTags: ['imports'],
      }),

      allowTextRecognition: build.mutation<void, void>({
        queryFn: run(({diary}) => giveTextRecognitionConsent(diary)),
      }),
      setEventsSkipped: build.mutation<
        void,
        {eventKeys: string[]; isSkipped: boolean}
      >({
        queryFn: run(({diary}, {eventKeys, isSkipped}) =>
          setEventsSkipped(diary, eventKeys, isSkipped),
        ),
      }),
      saveImport: build.mutation<PastImport, ImportRequest>({
        queryFn: run(({diary}, request) => saveImport(diary, request)),
        invalidatesTags: ['imports'],
      }),
      undoImport: build.mutation<void, string>({
        queryFn: run(({diary}, id) => undoImport(diary, id)),
        invalidatesTags: ['imports'],
      }),
    }),
  });

export const {
  useScanCalendarMutation,
  useReadInputMutation,
  usePreviewSpreadsheetMutation,
  useGetRoomForConcertsQuery,
  useGetRecentImportsQuery,
  useAllowTextRecognitionMutation,
  useSetEventsSkippedMutation,
  useSaveImportMutation,
  useUndoImportMutation,
} = importApi;
