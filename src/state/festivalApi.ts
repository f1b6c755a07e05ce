import type {Day} from '../domain/dates';
import type {ActHistory} from '../domain/plans/actHistory';
import type {
  FestivalDates,
  Festival,
  FestivalDraft,
  FestivalSet,
} from '../domain/plans/festival';
import {decodeText} from '../importing/decodeText';
import type {Reading} from '../importing/timetable/Reading';
import {
  readTimetable,
  refuseLongTimetable,
} from '../importing/timetable/readTimetable';
import type {FilePicker} from '../services/files';
import {readActHistories} from '../storage/festivals/readActHistories';
import {
  readFestival,
  readFestivals,
  type FestivalSummary,
} from '../storage/festivals/readFestivals';
import {readSets, type SetFilter} from '../storage/festivals/readSets';
import {deleteFestival, saveFestival} from '../storage/festivals/saveFestival';
import {
  importTimetable,
  planSet,
  removeSet,
  saveSet,
  type SetRequest,
  type TimetableRequest,
} from '../storage/festivals/saveSets';
import {
  markSetSeen,
  unmarkSetSeen,
  type SeenRequest,
  type SeenResult,
} from '../storage/festivals/seenSets';
import {api, CONCERT_TAGS, run} from './api';

interface ReadRequest {
  /** Null asks the user for a file. */
  pasted: string | null;
  festival: FestivalDates;
  usualDay: Day;
}

const FESTIVAL_TAGS = ['festivalSet', ...CONCERT_TAGS] as const;

export const festivalApi = api.injectEndpoints({
  endpoints: build => ({
    getFestivals: build.query<FestivalSummary[], void>({
      queryFn: run(({diary}) => readFestivals(diary)),
      providesTags: FESTIVAL_TAGS,
    }),
    getFestival: build.query<FestivalSummary | null, string>({
      queryFn: run(({diary}, id) => readFestival(diary, id)),
      providesTags: FESTIVAL_TAGS,
    }),
    getSets: build.query<FestivalSet[], SetFilter>({
      queryFn: run(({diary}, filter) => readSets(diary, filter)),
      // Comparing thousands of sets with the last result costs more than redrawing the few in view.
      structuralSharing: false,
      providesTags: FESTIVAL_TAGS,
    }),
    getActHistories: build.query<Record<string, ActHistory>, string>({
      queryFn: run(({diary}, festivalId) =>
        readActHistories(diary, festivalId),
      ),
      providesTags: ['bucketItem', ...FESTIVAL_TAGS],
    }),

    saveFestival: build.mutation<
      void,
      {id: string; draft: FestivalDraft; opened?: Festival}
    >({
      queryFn: run(({diary}, {id, draft, opened}) =>
        saveFestival(diary, id, draft, opened),
      ),
    }),
    deleteFestival: build.mutation<
      void,
      {id: string; loggedSets: 'keep' | 'delete'}
    >({
      queryFn: run(({diary}, {id, loggedSets}) =>
        deleteFestival(diary, id, loggedSets),
      ),
    }),
    saveSet: build.mutation<void, SetRequest>({
      queryFn: run(({diary}, request) => saveSet(diary, request)),
    }),
    removeSet: build.mutation<void, string>({
      queryFn: run(({diary}, id) => removeSet(diary, id)),
    }),
    planSet: build.mutation<void, {id: string; isPlanned: boolean}>({
      queryFn: run(({diary}, {id, isPlanned}) => planSet(diary, id, isPlanned)),
    }),
    markSetSeen: build.mutation<SeenResult, SeenRequest>({
      queryFn: run(({diary}, request) => markSetSeen(diary, request)),
    }),
    unmarkSetSeen: build.mutation<void, string>({
      queryFn: run(({diary}, id) => unmarkSetSeen(diary, id)),
    }),
    readTimetable: build.mutation<Reading | null, ReadRequest>({
      queryFn: run(async ({services}, {pasted, festival, usualDay}) => {
        const text = pasted ?? (await pickText(services.filePicker));
        return text === null ? null : readTimetable(text, festival, usualDay);
      }),
    }),
    importTimetable: build.mutation<void, TimetableRequest>({
      queryFn: run(({diary}, request) => importTimetable(diary, request)),
    }),
  }),
});

/** Null when the user cancels. */
async function pickText(filePicker: FilePicker): Promise<string | null> {
  const file = await filePicker.pick();
  if (!file) {
    return null;
  }
  try {
    refuseLongTimetable(file.size);
    return decodeText(await filePicker.readBytes(file));
  } finally {
    await filePicker.discard(file);
  }
}

export const {
  useGetFestivalsQuery,
  useGetFestivalQuery,
  useGetSetsQuery,
  useGetActHistoriesQuery,
  useSaveFestivalMutation,
  useDeleteFestivalMutation,
  useSaveSetMutation,
  useRemoveSetMutation,
  usePlanSetMutation,
  useMarkSetSeenMutation,
  useUnmarkSetSeenMutation,
  useReadTimetableMutation,
  useImportTimetableMutation,
} = festivalApi;
