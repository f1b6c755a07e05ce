import {fireEvent, screen} from '@testing-library/react-native';
import {choose, launchApp, meanwhile, openTab, tap} from '../../../test/app';
import {allShows} from '../../../test/diary';
import {venueNamed} from '../../domain/venue';

const KOKO = venueNamed('KOKO', {lat: 51.535, lng: -0.138});
const SCALA = venueNamed('Scala', {lat: 51.531, lng: -0.121});
const PARADISO = venueNamed('Paradiso', {lat: 52.362, lng: 4.884});

async function openMap(...venues) {
  const phone = await launchApp({shows: venues.map(venue => ({venue}))});
  await openTab('Stats');
  await tap('Venue map');
  return phone;
}

const onMap = (event, ...data) =>
  meanwhile(() => fireEvent(screen.getByLabelText('Map view'), event, ...data));

test('a pin opens its venue', async () => {
  await openMap(KOKO);

  await tap('KOKO, Club');

  expect(screen.getByRole('heading', {name: 'KOKO'})).toBeVisible();
});

test('a cluster comes apart when tapped', async () => {
  await openMap(KOKO, SCALA, PARADISO);

  await tap('2 venues');

  expect(screen.getByRole('button', {name: 'Scala, Club'})).toBeVisible();
});

test('two rooms of one building are offered as a list', async () => {
  await openMap(KOKO, {...KOKO, name: 'Upstairs'});

  await tap('2 venues');

  expect(
    screen.getByRole('button', {name: 'Upstairs, Club, 1 visit'}),
  ).toBeVisible();
});

test('the list takes over when the tiles fail', async () => {
  await openMap(KOKO);

  await onMap('tilesFailed');

  expect(
    screen.getByRole('button', {name: 'KOKO, Club, 1 visit'}),
  ).toBeVisible();
});

test('with no map, the venues with no pin ask only for coordinates', async () => {
  await openMap(KOKO, venueNamed('The Barn'));
  await onMap('tilesFailed');

  await choose('1 with no pin');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Tap a venue, then type its coordinates.',
  );
});

test('a venue with no place gets one from a dropped pin', async () => {
  const {diary} = await openMap(venueNamed('The Barn'));
  await choose('1 with no pin');
  await tap(/^The Barn/);

  await tap('Drop a pin');
  await onMap('mapPress', {lat: 51.4545123, lng: -2.5879});
  await tap('Use this place');
  await tap('Save venue');

  expect(await allShows(diary)).toMatchObject([
    {venue: {lat: 51.45451, lng: -2.5879}},
  ]);
});
