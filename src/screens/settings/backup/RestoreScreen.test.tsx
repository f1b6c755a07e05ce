import {screen} from '@testing-library/react-native';
import {launchApp, openTab, tap} from '../../../../test/app';
import {exported, openDiaryWithPhoto} from '../../../../test/backups';
import {allShows} from '../../../../test/diary';

async function pick(content) {
  const phone = await launchApp({tier: 'free'});
  phone.services.filePicker.offer('backup', content);
  await openTab('Settings');
  await tap(/^Restore a backup/);
  await tap('Choose a file');
  return phone;
}

const aBackup = async format => exported(await openDiaryWithPhoto(), format);

test('a restored show is in the Diary', async () => {
  await pick(await aBackup('zip'));

  await tap('Restore this backup');
  await tap('See your diary');

  expect(screen.getByRole('button', {name: /^Wolf Alice/})).toBeVisible();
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
