import {readDiaryPage, WHOLE_DIARY} from '../storage/concerts/readDiaryPage';
import type {Diary} from '../storage/Diary';
import {diaryApi} from './diaryApi';
import type {AppStore} from './store';

/** Puts the Diary's first page in the store, so that the screen is first drawn with its shows. */
export async function loadFirstPage(
  diary: Diary,
  store: AppStore,
): Promise<void> {
  const day = diary.today();
  const page = await readDiaryPage(diary, WHOLE_DIARY, null);
  // Nothing watches for midnight yet.
  if (diary.today() !== day) {
    return;
  }
  store.dispatch(
    diaryApi.util.upsertQueryEntries([
      {
        endpointName: 'getDiary',
        arg: WHOLE_DIARY,
        value: {pages: [Object.freeze(page)], pageParams: [null]},
      },
    ]),
  );
}
