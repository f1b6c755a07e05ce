import {screen} from '@testing-library/react-native';
import {choose, launchApp, startShow, tap, type} from '../../../../../test/app';
import {allShows} from '../../../../../test/diary';
import {venueNamed} from '../../../../domain/venue';

const PARADISO = venueNamed('Paradiso', {city: 'Amsterdam', capacity: 1500});

async function startShowAt(typedVenue: string) {
  const {diary} = await launchApp({shows: [{venue: PARADISO}]});
  await startShow('Squid');
  await type('Venue', typedVenue);
  return async function saveAndReadVenue() {
    await tap('Save show');
    return (await allShows(diary)).at(-1).venue;
  };
}

test('a suggested venue brings its details', async () => {
  const saveAndReadVenue = await startShowAt('para');

  await tap('Use Paradiso · Amsterdam');

  expect(await saveAndReadVenue()).toMatchObject(PARADISO);
});

test('typing a known venue’s whole name means that venue', async () => {
  const saveAndReadVenue = await startShowAt('paradiso');

  expect(await saveAndReadVenue()).toMatchObject(PARADISO);
});

test('typing on past a known name drops that venue’s details', async () => {
  const saveAndReadVenue = await startShowAt('Paradiso');

  await type('Venue', 'Paradiso Noord');

  expect(await saveAndReadVenue()).toMatchObject(venueNamed('Paradiso Noord'));
});

test('a corrected capacity replaces the old one', async () => {
  const saveAndReadVenue = await startShowAt('Paradiso');

  await tap(/^Details/);
  await type('Capacity', '20,000');
  await tap('Done');

  expect(await saveAndReadVenue()).toMatchObject({
    capacity: 20000,
    tier: 'arena',
  });
});

test('correcting a detail of a venue typed in lower case keeps its spelling', async () => {
  const saveAndReadVenue = await startShowAt('paradiso');

  await tap(/^Details/);
  await type('Capacity', '1600');
  await tap('Done');

  expect(await saveAndReadVenue()).toMatchObject({name: 'Paradiso'});
});

test('without a capacity the tier is picked', async () => {
  const saveAndReadVenue = await startShowAt('The Barn');

  await tap(/^Details/);
  await choose('Hall');
  await tap('Done');

  expect(await saveAndReadVenue()).toMatchObject({tier: 'hall'});
});

test.each([
  ['Capacity', 'lots', /whole number/],
  ['Coordinates', '95, 4', /latitude/],
])('a bad value in %s gets a message', async (label, text, message) => {
  await startShowAt('The Barn');
  await tap(/^Details/);

  await type(label, text);
  await tap('Done');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});
