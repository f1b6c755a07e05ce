import type {
  BucketItem,
  BucketItemDraft,
  SongWish,
  SongWishDraft,
} from '../domain/plans/bucket';
import {
  readBucketList,
  removeBucketItem,
  saveBucketItem,
} from '../storage/plans/bucketList';
import {
  clearFreshTicks,
  readFreshTicks,
  type FreshTick,
} from '../storage/plans/freshTicks';
import {
  addSongWish,
  readSongWishes,
  removeSongWish,
} from '../storage/plans/songWishes';
import {api, CONCERT_TAGS, run} from './api';

export const bucketApi = api
  .enhanceEndpoints({addTagTypes: ['freshTicks']})
  .injectEndpoints({
    endpoints: build => ({
      getBucketList: build.query<BucketItem[], void>({
        queryFn: run(({diary}) => readBucketList(diary)),
        providesTags: ['bucketItem', 'matchResult', ...CONCERT_TAGS],
      }),
      saveBucketItem: build.mutation<
        void,
        {id: string; draft: BucketItemDraft; opened?: BucketItem}
      >({
        queryFn: run(({diary}, {id, draft, opened}) =>
          saveBucketItem(diary, id, draft, opened),
        ),
      }),
      removeBucketItem: build.mutation<void, string>({
        queryFn: run(({diary}, id) => removeBucketItem(diary, id)),
      }),

      getSongWishes: build.query<SongWish[], void>({
        queryFn: run(({diary}) => readSongWishes(diary)),
        providesTags: ['songWish', 'concert', 'artist'],
      }),
      addSongWish: build.mutation<void, SongWishDraft>({
        queryFn: run(({diary}, draft) => addSongWish(diary, draft)),
      }),
      removeSongWish: build.mutation<void, string>({
        queryFn: run(({diary}, id) => removeSongWish(diary, id)),
      }),

      getFreshTicks: build.query<FreshTick[], void>({
        queryFn: run(({diary}) => readFreshTicks(diary)),
        providesTags: ['freshTicks', 'bucketItem', 'songWish'],
      }),
      clearFreshTicks: build.mutation<void, string[]>({
        queryFn: run(({diary}, ids) => clearFreshTicks(diary, ids)),
        invalidatesTags: ['freshTicks'],
      }),
    }),
  });

export const {
  useGetBucketListQuery,
  useSaveBucketItemMutation,
  useRemoveBucketItemMutation,
  useGetSongWishesQuery,
  useAddSongWishMutation,
  useRemoveSongWishMutation,
  useGetFreshTicksQuery,
  useClearFreshTicksMutation,
} = bucketApi;
