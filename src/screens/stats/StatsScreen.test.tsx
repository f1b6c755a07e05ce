import {fireEvent, screen} from '@testing-library/react-native';
import {
  choose,
  launchApp,
  meanwhile,
  openTab,
  tap,
  type,
} from '../../../test/app';
import {manyShows, songs, support} from '../../../test/diary';

async function openStats(shows, tier?) {
  await launchApp({shows, tier});
  await openTab('Stats');
}

const button = name => screen.queryByRole('button', {name});

test('a diary with nothing attended invites a first show', async () => {
  await openStats([{date: '2027-09-01'}]);

  expect(button('Add a show')).toBeVisible();
});

test('an empty period says so', async () => {
  await openStats([{}]);

  await tap('Year: any');
  await tap('2027, 0 shows');

  expect(screen.getByText('No shows in 2027')).toBeVisible();
});

test('a year’s shows are split by kind and set against the year before', async () => {
  await openStats([
    {date: '2025'},
    {},
    {type: 'festivalSet'},
    {type: 'festivalSet'},
  ]);

  await tap('Year: any');
  await tap('2026, 3 shows');

  expect(
    button('Shows: 3, 1 concert, 2 festival sets, 2 more than 2025'),
  ).toBeVisible();
});

test('concerts alone are not split by kind', async () => {
  await openStats([{}]);

  expect(button('Shows: 1')).toBeVisible();
});

test('spend is compared in the currency that heads its tile', async () => {
  await openStats([
    {date: '2026-10-02', priceMinor: 9000, currency: 'EUR'},
    {date: '2026-10-03', priceMinor: 500, currency: 'GBP'},
    {priceMinor: 2000, currency: 'GBP'},
  ]);

  await tap('Month: any');
  await tap('November 2026, 1 show');

  expect(button('Spent: £20, £15 more than October 2026')).toBeVisible();
});

test('a month with no prices is compared in the currency of the one before', async () => {
  await openStats([{date: '2026-10-02', priceMinor: 500, currency: 'EUR'}, {}]);

  await tap('Month: any');
  await tap('November 2026, 1 show');

  expect(button(/^Spent.*€5 less than October 2026$/)).toBeVisible();
});

test('a bar opens the shows behind it', async () => {
  await openStats([
    {artist: 'Low', rating: 5},
    {artist: 'Pulp', rating: 3},
  ]);

  await tap('5 stars, 1 show');

  expect(screen.getByRole('button', {name: /Attended/})).toHaveTextContent(
    /Low/,
  );
});

test('a column chart’s list opens the shows of a year', async () => {
  await openStats([{artist: 'Low', date: '2024-05-01'}, {artist: 'Pulp'}]);

  await tap('List: Shows by year');
  await tap('2024, 1 show');

  expect(
    await screen.findByRole('button', {name: /Attended/}),
  ).toHaveTextContent(/Low/);
});

test('a month’s calendar has a list that opens the shows of a day', async () => {
  await openStats([
    {artist: 'Low', date: '2026-05-01'},
    {artist: 'Pulp', date: '2026-05-02'},
  ]);
  await tap('Month: any');
  await tap('May 2026, 2 shows');

  await tap('List: Nights out');
  await tap(/^1 May 2026, 1 show/);

  expect(
    await screen.findByRole('button', {name: /Attended/}),
  ).toHaveTextContent(/Low/);
});

describe('the library', () => {
  test('lists five artists on the free tier, and no search', async () => {
    await openStats(manyShows(7), 'free');

    await tap('Library');

    expect(screen.getAllByRole('button', {name: /^Band/})).toHaveLength(5);
    expect(screen.queryByLabelText('Search artists')).toBeNull();
  });

  test('opens in full once the trial starts', async () => {
    await openStats(manyShows(7), 'free');
    await tap('Library');

    await tap('Unlock every artist');
    await tap('Start 14-day free trial');

    expect(screen.getAllByRole('button', {name: /^Band/})).toHaveLength(7);
  });

  test('finds a song', async () => {
    await openStats([{setlist: songs('Bros', 'Silk')}]);
    await tap('Library');

    await choose('Songs');
    await type('Search songs', 'sil');

    expect(button(/1 time$/)).toHaveTextContent(/Silk/);
  });
});

test('a discovery can be marked as graduated by hand', async () => {
  await openStats([{acts: [support('Squid')]}]);
  await tap(/^Discoveries/);

  await meanwhile(() =>
    fireEvent(screen.getByLabelText('They made it big'), 'valueChange', true),
  );

  expect(button('Squid, Graduated')).toBeVisible();
});

test('a setlist’s song leads to its page', async () => {
  await launchApp({shows: [{setlist: songs('Bros')}]});
  await tap(/^Wolf Alice/);

  await tap('Bros, First time');

  expect(button('Times heard: 1')).toBeVisible();
});

test('an artist not yet seen has a page with their upcoming show', async () => {
  await launchApp({shows: [{date: '2027-01-08'}]});
  await tap(/^Wolf Alice/);

  await tap('More about Wolf Alice');

  expect(button(/^Wolf Alice.*Tomorrow/)).toBeVisible();
});

test('an anniversary at the top of the Diary opens its show', async () => {
  await launchApp({shows: [{date: '2026-01-07'}]});

  await tap('1 year ago today: Wolf Alice');

  expect(screen.getByRole('heading', {name: 'Wolf Alice'})).toBeVisible();
});
