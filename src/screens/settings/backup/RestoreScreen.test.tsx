import {screen} from '@testing-library/react-native';
import {launchApp, meanwhile, openTab, tap} from '../../../../test/app';
import {exported, openDiaryWithPhoto, restore} from '../../../../test/backups';
import {allShows} from '../../../../test/diary';

async function pickOn(phone, content) {
  phone.services.filePicker.offer('backup', content);
  await openTab('Settings');
  await tap(/^Restore a backup/);
  await tap('Choose a file');
}

async function pick(content) {
  const phone = await launchApp({tier: 'free'});
  await pickOn(phone, content);
  return phone;
}

const aBackup = async format => exported(await openDiaryWithPhoto(), format);

test('a restored show is in the Diary', async () => {
  await pick(await aBackup('zip'));

  await tap('Restore this backup');
  await tap('See your diary');

  expect(screen.getByRole('button', {name: /^Wolf Alice/})).toBeVisible();
});

test('photos that could not be copied are mentioned, with what to do', async () => {
  const zip = await aBackup('zip');
  const phone = await launchApp();
  await meanwhile(() => restore(phone, zip));
  await pickOn(phone, zip);
  const {photoFiles} = phone.services;
  await photoFiles.removeAll();
  jest.spyOn(photoFiles, 'write').mockRejectedValue(new Error('ENOSPC'));

  await tap('Restore this backup');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Free some space, then restore this backup again/,
  );
});

test('the preview of a JSON backup warns that it has no photos', async () => {
  await pick(await aBackup('json'));

  expect(screen.getByRole('alert')).toHaveTextContent(/without 1 photo/);
});

test('leaving the preview restores nothing and keeps no copy', async () => {
  const {diary, services} = await pick(await aBackup('zip'));
  expect(screen.getByText('1 show to add')).toBeVisible();

  await tap('Back');

  expect(await allShows(diary)).toEqual([]);
  expect(services.filePicker.copies.size).toBe(0);
});

test('the wrong kind of file is explained', async () => {
  await pick('Artist,Date');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /isn’t a Loud Years backup/,
  );
});
