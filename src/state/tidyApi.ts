import type {IdPair} from '../domain/lookalikes';
import type {NameKind} from '../domain/scope';
import {
  keepApart,
  readLikelyDuplicates,
  type DuplicatePair,
} from '../storage/tidy/likelyDuplicates';
import {searchNames, type UsedName} from '../storage/tidy/readNames';
import {
  rename,
  type RenameRequest,
  type RenameResult,
} from '../storage/tidy/rename';
import {api, CONCERT_TAGS, run} from './api';

export const tidyApi = api
  .enhanceEndpoints({addTagTypes: ['namesKeptApart']})
  .injectEndpoints({
    endpoints: build => ({
      getLikelyDuplicates: build.query<DuplicatePair[], NameKind>({
        queryFn: run(({diary}, kind) => readLikelyDuplicates(diary.db, kind)),
        providesTags: [...CONCERT_TAGS, 'namesKeptApart'],
      }),
      searchNames: build.query<UsedName[], {kind: NameKind; search: string}>({
        queryFn: run(({diary}, {kind, search}) =>
          searchNames(diary.db, kind, search),
        ),
        providesTags: CONCERT_TAGS,
      }),
      rename: build.mutation<RenameResult, RenameRequest>({
        queryFn: run(({diary}, request) => rename(diary, request)),
      }),
      keepApart: build.mutation<void, IdPair>({
        queryFn: run(({diary}, pair) => keepApart(diary, pair)),
        invalidatesTags: ['namesKeptApart'],
      }),
    }),
  });

export const {
  useGetLikelyDuplicatesQuery,
  useSearchNamesQuery,
  useRenameMutation,
  useKeepApartMutation,
} = tidyApi;
