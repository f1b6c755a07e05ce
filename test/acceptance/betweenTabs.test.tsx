import {screen} from '@testing-library/react-native';
import {markSetSeen} from '../../src/storage/festivals/seenSets';
import {saveSettings} from '../../src/storage/settings';
import {choose, launchApp, mountApp, openTab, tap, type} from '../app';
import {manyShows, openDiary} from '../diary';
import {addFestival, aSet} from '../plans';

const heading = name => screen.getByRole('heading', {name});

async function openFestivalOfSeenSet() {
  const {diary, services} = await openDiary();
  const day = '2026-08-21';
  const {sets} = await addFestival(
    diary,
    [aSet('Big Thief', '19:00-20:00', {day})],
    {startDate: day, endDate: day},
  );
  await markSetSeen(diary, {setId: sets[0].id, familiarity: 'fan'});
  await mountApp(services);
  await tap(/^Big Thief/);
  await tap('Open Green Man in the planner');
}

test('a festival set’s show leads to its festival', async () => {
  await openFestivalOfSeenSet();

  expect(heading('Green Man')).toBeVisible();
});

test('a festival leads to its recap card', async () => {
  await openFestivalOfSeenSet();

  await tap('Festival options');
  await tap('Share a recap');

  expect(heading('Festival recap')).toBeVisible();
});

test('an artist’s page leads to the card of that artist', async () => {
  await launchApp({
    shows: [
      {artist: 'Pulp', date: '2025-06-01'},
      {artist: 'Pulp', date: '2025-06-02'},
      {artist: 'Mogwai'},
    ],
  });
  await tap(/^Mogwai/);
  await tap('More about Mogwai');

  await tap('Share as a card');

  expect(heading('Artist history')).toBeVisible();
  expect(screen.queryByText(/pulp/i)).toBeNull();
});

test('a locked card asks for the trial first, then opens', async () => {
  await launchApp({tier: 'free', shows: manyShows(2)});
  await openTab('Stats');

  await tap(/^Share your recap/);
  await tap('Start 14-day free trial');

  expect(heading('Year in review')).toBeVisible();
});

test('a ranking of shows leads to its card', async () => {
  await launchApp({shows: manyShows(2)});
  await openTab('Plan');
  await tap('Battle: Best shows');
  await tap(/^Choose Band 1/);
  await choose('Ranking');

  await tap('Share as a card');

  expect(screen.getByRole('button', {name: 'Send to Stories'})).toBeEnabled();
});

test('an unfilled card leads to where it is filled', async () => {
  await launchApp({shows: manyShows(2)});
  await openTab('Share');
  await choose('Favourites');
  await tap(/^Best shows/);

  await tap('Battle your shows');
  await tap(/^Choose Band 1/);
  await tap('Back');

  expect(screen.getByRole('button', {name: 'Send to Stories'})).toBeEnabled();
});

test('a set edited after the trial is saved by way of the paywall', async () => {
  const {diary, services} = await openDiary({tier: 'free'});
  await saveSettings(diary, {trialEndsAt: '2027-01-21T00:00:00.000Z'});
  await addFestival(diary, [aSet('Big Thief', '19:00-20:00')]);
  await saveSettings(diary, {trialEndsAt: '2027-01-01T00:00:00.000Z'});
  await mountApp(services);
  await openTab('Plan');
  await tap(/^Green Man/);
  await tap(/^Big Thief/);
  await tap('Edit set');
  await type('Artist name', 'Pulp');

  await tap('Save set');
  await tap(/^Subscribe for/);

  expect(screen.getByRole('button', {name: /^Pulp, 19:00/})).toBeVisible();
});

test('a festival that is on counts the sets seen', async () => {
  const {diary, services} = await openDiary();
  const day = diary.today();
  const {sets} = await addFestival(
    diary,
    [aSet('Big Thief', '07:00-08:00', {day}), aSet('Pulp')],
    {startDate: day, endDate: day},
  );
  await markSetSeen(diary, {setId: sets[0].id, familiarity: 'fan'});
  await mountApp(services);

  await openTab('Plan');

  expect(screen.getByText('1 of 2 sets seen')).toBeVisible();
});
