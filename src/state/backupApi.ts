import type {Watcher} from '../services/files';
import {
  exportDiary,
  type ExportRequest,
  type ExportResult,
} from '../storage/backup/exportDiary';
import {readDiarySize, type DiarySize} from '../storage/backup/readDiarySize';
import {api, run} from './api';
import type {OpenBackup, RestoreResult} from './backup/OpenBackup';
import {readBackupFile} from './backup/readBackupFile';

export const backupApi = api.injectEndpoints({
  endpoints: build => ({
    getDiarySize: build.query<DiarySize, void>({
      queryFn: run(({diary}) => readDiarySize(diary.db)),
      providesTags: ['concert'],
    }),
    exportDiary: build.mutation<ExportResult, ExportRequest>({
      queryFn: run(({diary, services}, request) =>
        exportDiary(diary, services.transferFiles, request),
      ),
    }),
    /** Null if the user picks no file. */
    pickBackup: build.mutation<OpenBackup | null, Watcher>({
      queryFn: run(async (app, watcher) => {
        const file = await app.services.filePicker.pick();
        return file && readBackupFile(app, file, watcher);
      }),
    }),
    restoreBackup: build.mutation<
      RestoreResult,
      Watcher & {backup: OpenBackup}
    >({
      queryFn: run((_, {backup, ...watcher}) => backup.restore(watcher)),
    }),
  }),
});

export const {
  useGetDiarySizeQuery,
  useExportDiaryMutation,
  usePickBackupMutation,
  useRestoreBackupMutation,
} = backupApi;
