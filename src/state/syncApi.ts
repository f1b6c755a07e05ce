import type {ShareOutcome} from '../services/files';
import {
  readOtherVersions,
  resolveVersion,
  type OtherVersion,
} from '../storage/sync/otherVersions';
import {
  readRecentlyDeleted,
  restoreConcert,
  type DeletedConcert,
} from '../storage/sync/recentlyDeleted';
import {lookUpArtists} from '../sync/lookUpArtists';
import type {SyncStatus} from '../sync/status';
import {api, CONCERT_TAGS, run} from './api';

export type SyncAction =
  | 'switchOn'
  | 'switchOff'
  | 'syncNow'
  | 'reconnect'
  | 'leave'
  | 'eraseCloudCopy';

interface VersionChoice {
  concertId: string;
  versionId: string;
  choice: 'use' | 'discard';
}

export const syncApi = api
  .enhanceEndpoints({addTagTypes: ['syncStatus', 'syncLink']})
  .injectEndpoints({
    endpoints: build => ({
      getSyncStatus: build.query<SyncStatus, void>({
        queryFn: run(({sync}) => sync.status()),
        providesTags: ['syncStatus'],
      }),
      getRecoveryCode: build.query<string | null, void>({
        queryFn: run(({sync}) => sync.recoveryCode()),
        providesTags: ['syncLink'],
        keepUnusedDataFor: 0,
      }),
      getRecentlyDeleted: build.query<DeletedConcert[], void>({
        queryFn: run(({diary}) => readRecentlyDeleted(diary)),
        providesTags: [...CONCERT_TAGS, 'syncLink'],
      }),
      getOtherVersions: build.query<OtherVersion[], string>({
        queryFn: run(({diary}, concertId) =>
          readOtherVersions(diary, concertId),
        ),
        providesTags: ['concert'],
      }),
      lookUpArtists: build.query<string[], string>({
        queryFn: run(async ({diary, services}, typed) =>
          (await lookUpArtists(diary, services.sync, typed)).map(
            ({name}) => name,
          ),
        ),
        // A failure reads as no matches, which must not be remembered.
        keepUnusedDataFor: 0,
      }),

      controlSync: build.mutation<void, SyncAction>({
        queryFn: run(({sync}, action) => sync[action]()),
      }),
      joinSync: build.mutation<void, string>({
        queryFn: run(({sync}, typedCode) => sync.join(typedCode)),
      }),
      saveRecoveryCode: build.mutation<ShareOutcome, string>({
        queryFn: run(async ({services: {transferFiles}}, code) =>
          transferFiles.share(
            await transferFiles.write('loud-years-recovery-code.txt', [code]),
            'text/plain',
          ),
        ),
      }),
      restoreConcert: build.mutation<void, string>({
        queryFn: run(({diary}, id) => restoreConcert(diary, id)),
      }),
      resolveVersion: build.mutation<void, VersionChoice>({
        queryFn: run(({diary}, {concertId, versionId, choice}) =>
          resolveVersion(diary, concertId, versionId, choice),
        ),
      }),
    }),
  });

export const {
  useGetSyncStatusQuery,
  useGetRecoveryCodeQuery,
  useGetRecentlyDeletedQuery,
  useGetOtherVersionsQuery,
  useLookUpArtistsQuery,
  useControlSyncMutation,
  useJoinSyncMutation,
  useSaveRecoveryCodeMutation,
  useRestoreConcertMutation,
  useResolveVersionMutation,
} = syncApi;
