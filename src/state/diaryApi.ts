import type {Badge} from '../domain/badges';
import type {Concert, ConcertDraft} from '../domain/concert';
import type {Venue} from '../domain/venue';
import {readRoomForConcerts} from '../storage/concerts/changeConcerts';
import {readEarnedBadges} from '../storage/concerts/readBadges';
import {readConcert} from '../storage/concerts/readConcerts';
import {
  readDiaryPage,
  type DiaryCursor,
  type DiaryFilter,
  type DiaryPage,
} from '../storage/concerts/readDiaryPage';
import {
  deleteConcert,
  mergeIntoConcert,
  saveConcert,
  type SaveRequest,
  type SaveResult,
} from '../storage/concerts/saveConcert';
import {
  readKnownSongs,
  suggestNames,
  suggestVenues,
  type NameTable,
} from '../storage/suggestions';
import {api, CONCERT_TAGS, run} from './api';

/** Each keystroke makes a new cache entry, so these are dropped soon after. */
const TYPED_QUERY_SECONDS = 5;

export const diaryApi = api.injectEndpoints({
  endpoints: build => ({
    getDiary: build.infiniteQuery<DiaryPage, DiaryFilter, DiaryCursor | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.next,
      },
      queryFn: run(({diary}, {queryArg, pageParam}) =>
        readDiaryPage(diary, queryArg, pageParam),
      ),
      providesTags: CONCERT_TAGS,
      keepUnusedDataFor: TYPED_QUERY_SECONDS,
    }),
    getConcert: build.query<Concert | null, string>({
      queryFn: run(({diary}, id) => readConcert(diary, id)),
      providesTags: CONCERT_TAGS,
    }),
    getEarnedBadges: build.query<Record<string, Badge[]>, string[]>({
      queryFn: run(({diary}, ids) => readEarnedBadges(diary, ids)),
      providesTags: [...CONCERT_TAGS, 'bucketItem'],
    }),
    canAddConcert: build.query<boolean, void>({
      queryFn: run(async ({diary}) => (await readRoomForConcerts(diary)) > 0),
      providesTags: ['concert', 'settings'],
    }),

    suggestNames: build.query<string[], {table: NameTable; typed: string}>({
      queryFn: run(({diary}, {table, typed}) =>
        suggestNames(diary.db, table, typed),
      ),
      providesTags: CONCERT_TAGS,
      keepUnusedDataFor: TYPED_QUERY_SECONDS,
    }),
    suggestVenues: build.query<Venue[], string>({
      queryFn: run(({diary}, typed) => suggestVenues(diary.db, typed)),
      providesTags: CONCERT_TAGS,
      keepUnusedDataFor: TYPED_QUERY_SECONDS,
    }),
    getKnownSongs: build.query<string[], string>({
      queryFn: run(({diary}, artist) => readKnownSongs(diary.db, artist)),
      providesTags: ['concert'],
    }),

    saveConcert: build.mutation<SaveResult, SaveRequest>({
      queryFn: run(({diary}, request) => saveConcert(diary, request)),
    }),
    mergeIntoConcert: build.mutation<void, {id: string; draft: ConcertDraft}>({
      queryFn: run(({diary}, {id, draft}) =>
        mergeIntoConcert(diary, id, draft),
      ),
    }),
    deleteConcert: build.mutation<void, string>({
      queryFn: run(({diary}, id) => deleteConcert(diary, id)),
    }),
  }),
});

export const {
  useGetDiaryInfiniteQuery,
  useGetConcertQuery,
  useGetEarnedBadgesQuery,
  useLazyCanAddConcertQuery,
  useSuggestNamesQuery,
  useSuggestVenuesQuery,
  useGetKnownSongsQuery,
  useSaveConcertMutation,
  useMergeIntoConcertMutation,
  useDeleteConcertMutation,
} = diaryApi;
