import {screen} from '@testing-library/react-native';
import {choose, launchApp, openTab, startShow, tap, type} from '../app';
import {manyShows} from '../diary';

test('check 1: a fresh install opens on an empty Diary with Add and Import', async () => {
  await launchApp({tier: 'free'});

  expect(
    screen.getByRole('heading', {name: 'Log your first show'}),
  ).toBeVisible();
  expect(screen.getByRole('button', {name: 'Add a show'})).toBeVisible();
  expect(screen.getByRole('button', {name: 'Import'})).toBeVisible();
});

test('check 2: a show logged for yesterday is attended, and Stats counts 1', async () => {
  await launchApp({tier: 'free'});

  await startShow('Wolf Alice');
  await type('Venue', 'Paradiso');
  await tap('Save show');
  await tap('Back');

  expect(
    screen.getByRole('button', {
      name: /Wolf Alice, Paradiso, .*6 January 2027, Attended/,
    }),
  ).toBeVisible();
  await openTab('Stats');
  expect(screen.getByLabelText(/^Shows: 1\b/)).toBeVisible();
});

test('check 3: a free user with 10 shows who taps Add gets the paywall, and nothing is saved', async () => {
  await launchApp({tier: 'free', shows: manyShows(10)});

  await tap('Add a show');

  expect(
    screen.getByRole('button', {name: 'Start 14-day free trial'}),
  ).toBeVisible();
  await tap('Dismiss');
  await openTab('Stats');
  expect(screen.getByLabelText(/^Shows: 10\b/)).toBeVisible();
});

test('check 11: in airplane mode a free-text artist is saved', async () => {
  const {services} = await launchApp();
  services.network.setOnline(false);

  await startShow('My Cousin’s Garage Band');
  await tap('Save show');
  await tap('Back');

  expect(
    screen.getByRole('button', {name: /My Cousin’s Garage Band/}),
  ).toBeVisible();
});

test('check 12: a screening carries the cinema badge in the Diary', async () => {
  await launchApp();

  await startShow('Talking Heads');
  await choose('Screening');
  await tap('Save show');
  await tap('Back');

  expect(screen.getByRole('button', {name: /Talking Heads/})).toHaveTextContent(
    /Cinema/,
  );
});
