import {screen} from '@testing-library/react-native';
import {choose, launchApp, openTab, tap, type} from '../../../test/app';
import {allShows} from '../../../test/diary';
import {venueNamed} from '../../domain/venue';

async function openStats() {
  const phone = await launchApp({
    shows: [
      {artist: 'Wolf Alise', date: '2020', venue: venueNamed('Coco')},
      {venue: venueNamed('KOKO')},
    ],
  });
  await openTab('Stats');
  return phone;
}

test('a suggested pair is merged under the chosen name', async () => {
  const {diary} = await openStats();
  await tap(/^Tidy up/);

  await tap(/^Merge Wolf/);
  await tap('Keep “Wolf Alice”');

  expect((await allShows(diary)).map(show => show.artist)).toEqual([
    'Wolf Alice',
    'Wolf Alice',
  ]);
});

test('the name of a venue with no city can stay, and takes the other’s city', async () => {
  const {diary} = await launchApp({
    shows: [
      {
        date: '2020',
        venue: venueNamed('Brudenel Social Club', {city: 'Leeds'}),
      },
      {venue: venueNamed('Brudenell Social Club')},
    ],
  });
  await openTab('Stats');
  await tap(/^Tidy up/);
  await choose('Venues');

  await tap(/^Merge Brudenel/);
  await tap('Keep “Brudenell Social Club, Leeds”');

  const venue = {name: 'Brudenell Social Club', city: 'Leeds'};
  expect(await allShows(diary)).toMatchObject([{venue}, {venue}]);
});

test('a profile follows its artist into a merge', async () => {
  await openStats();
  await tap('Wolf Alise, 1 show');

  await tap('Rename');
  await type('Name', 'wolf alice');
  await tap('Save name');
  await tap('Merge');

  expect(screen.getByRole('heading', {name: 'Wolf Alice'})).toBeVisible();
});

test('a venue’s page follows it into a merge', async () => {
  await openStats();
  await tap('Coco, 1 visit');

  await tap('Edit venue');
  await type('Name', 'KOKO');
  await tap('Save venue');
  await tap('Merge');

  expect(screen.getByRole('button', {name: 'Visits: 2'})).toBeVisible();
});

test('a name that has been picked is no longer suggested', async () => {
  await openStats();
  await tap('Wolf Alise, 1 show');
  await tap('Rename');
  await type('Name', 'wolf');

  await tap('Use Wolf Alice');

  expect(screen.queryByRole('button', {name: 'Use Wolf Alice'})).toBeNull();
});

test('a rename that fails says so', async () => {
  const {services} = await openStats();
  await tap('Wolf Alise, 1 show');
  services.databaseFile.failOn = /INSERT/;

  await tap('Rename');
  await type('Name', 'Wolf Parade');
  await tap('Save name');

  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
});
