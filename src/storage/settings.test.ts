import {openDiary} from '../../test/diary';
import {readSettings, saveSettings} from './settings';

test('a setting that was read before reads anew once it is saved', async () => {
  const {diary} = await openDiary();
  await readSettings(diary);

  await saveSettings(diary, {theme: 'dark'});

  expect((await readSettings(diary)).theme).toBe('dark');
});

test('whoever hears of a change reads the new setting', async () => {
  const {diary} = await openDiary();
  await readSettings(diary);
  let heard;
  diary.onSettingsChange(() => (heard = readSettings(diary)));

  await saveSettings(diary, {theme: 'dark'});

  expect((await heard).theme).toBe('dark');
});

test('whoever hears of changed records reads the settings that changed with them', async () => {
  const {diary} = await openDiary();
  await saveSettings(diary, {theme: 'dark'});
  await readSettings(diary);
  let heard;
  diary.onChange(() => (heard = readSettings(diary)));

  await diary.erase();

  expect((await heard).theme).toBe('system');
});

test('erasing the diary resets settings that were read before', async () => {
  const {diary} = await openDiary();
  await saveSettings(diary, {theme: 'dark'});
  await readSettings(diary);

  await diary.erase();

  expect((await readSettings(diary)).theme).toBe('system');
});

test('a read that failed is tried again', async () => {
  const {diary} = await openDiary();
  await saveSettings(diary, {theme: 'dark'});
  jest.spyOn(diary.db, 'query').mockRejectedValueOnce(new Error('I/O error'));
  await expect(readSettings(diary)).rejects.toThrow('I/O error');

  expect((await readSettings(diary)).theme).toBe('dark');
});
