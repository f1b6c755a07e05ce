import {screen} from '@testing-library/react-native';
import {TIER_COLORS} from '../../src/theme/colors';
import {launchApp, meanwhile, openTab, startShow, tap, type} from '../app';

async function logShowAtTheO2() {
  await startShow('My Cousin’s Garage Band');
  await type('Venue', 'The O2');
  await tap(/^Details/);
  await type('Capacity', '20,000');
  await type('Coordinates', '51.503, 0.003');
  await tap('Done');
  await tap('Save show');
  await tap('Back');
}

test('check 7: a venue for 20,000 is an arena, with the arena’s pin colour', async () => {
  await launchApp();

  await logShowAtTheO2();
  await openTab('Stats');
  await tap('Venue map');

  expect(screen.getByRole('button', {name: 'The O2, Arena'})).toHaveStyle({
    backgroundColor: TIER_COLORS.arena,
  });
});

test('check 8: shows rated 4, unrated and 2 average 3.0 on the artist’s profile', async () => {
  await launchApp({
    shows: [
      {date: '2021', rating: 4},
      {date: '2022'},
      {date: '2023', rating: 2},
    ],
  });

  await openTab('Stats');
  await tap('Wolf Alice, 3 shows');

  expect(screen.getByRole('heading', {name: 'Wolf Alice'})).toBeVisible();
  expect(screen.getByRole('button', {name: /^Rating: 3\.0,/})).toBeVisible();
});

test('check 11: in airplane mode the map is a list of venues', async () => {
  const {services} = await launchApp();
  await meanwhile(() => services.network.setOnline(false));

  await logShowAtTheO2();
  await openTab('Stats');
  await tap('Venue map');

  expect(screen.queryByLabelText('Map view')).toBeNull();
  expect(
    screen.getByRole('button', {name: 'The O2, Arena, 1 visit'}),
  ).toBeVisible();
});
