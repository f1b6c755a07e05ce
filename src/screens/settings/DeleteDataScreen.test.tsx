import {screen} from '@testing-library/react-native';
import {launchApp, mountApp, openTab, tap} from '../../../test/app';
import {allShows, openDiary} from '../../../test/diary';
import {saveImport} from '../../storage/imports/saveImport';

async function askToDelete() {
  await openTab('Settings');
  await tap('Delete all data');
  await tap('Delete everything');
}

test('deleting all data ends on an empty diary', async () => {
  await launchApp({shows: [{}]});
  await askToDelete();

  await tap('Delete for good');

  expect(screen.getByText('Log your first show')).toBeVisible();
});

test('thinking better of it deletes nothing', async () => {
  const {diary} = await launchApp({shows: [{}]});
  await askToDelete();

  await tap('Keep my diary');

  expect(await allShows(diary)).toHaveLength(1);
});

test('a list from one of the device’s own tables is refreshed too', async () => {
  const {diary, services} = await openDiary();
  await saveImport(diary, {
    name: 'gigs.csv',
    source: 'history',
    add: [{artist: 'Pulp', date: '2023'}],
    merge: [],
    eventKeys: [],
  });
  await mountApp(services);
  await tap(/^Import/);
  expect(screen.getByText(/gigs.csv/)).toBeVisible();
  await tap('Back');

  await askToDelete();
  await tap('Delete for good');
  await tap(/^Import/);

  expect(screen.queryByText(/gigs.csv/)).toBeNull();
});
