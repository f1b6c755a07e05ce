import {manyShows, openDiary, songs, support, TODAY} from '../../../test/diary';
import {loadSample} from '../../../dev/sample/loadSample';
import {CARD_GROUPS} from '../../domain/sharing/catalogue';
import {shiftDay} from '../../domain/dates';
import {recordMatch} from '../plans/matches';
import {readCard, readCardGroup} from './readCards';
import {readSubjects} from './readSubjects';

const GROUPS = Object.keys(CARD_GROUPS);

async function factsOf(id, shows, subject?) {
  const {diary} = await openDiary({shows});
  return (await readCard(diary, {id, subject})).facts;
}

async function allCards(diary) {
  return (
    await Promise.all(GROUPS.map(group => readCardGroup(diary, group)))
  ).flat();
}

describe('with the sample diary', () => {
  let diary;
  beforeAll(async () => {
    ({diary} = await openDiary());
    await loadSample(diary, seed => `file:///${seed}.jpg`);
  });

  test('all 28 cards are filled', async () => {
    expect((await allCards(diary)).filter(card => card.facts)).toHaveLength(28);
  });

  test.each(GROUPS)('%s takes 12 database calls or fewer', async group => {
    const query = jest.spyOn(diary.db, 'query').mockClear();

    await readCardGroup(diary, group);

    expect(query.mock.calls.length).toBeLessThanOrEqual(12);
  });
});

test('an empty diary fills no card', async () => {
  const {diary} = await openDiary();

  expect((await allCards(diary)).filter(card => card.facts)).toEqual([]);
});

test('a year that has barely begun gives way to the one before', async () => {
  const shows = [...manyShows(6, '2024-05-01'), {date: '2025-01-03'}];

  expect(await factsOf('yearInReview', shows)).toMatchObject({
    period: '2024',
    totals: {shows: 6},
  });
});

test('a long receipt itemises the most used currency and totals each apart', async () => {
  const facts = await factsOf('receipt', [
    ...manyShows(5, '2026-01-01').map(show => ({
      ...show,
      priceMinor: 100,
      currency: 'GBP',
    })),
    {artist: 'A', priceMinor: 9000, currency: 'EUR'},
    {artist: 'B', priceMinor: 1000, currency: 'GBP'},
    {artist: 'C', priceMinor: 2000, currency: 'GBP'},
    {artist: 'D', priceMinor: 8000, currency: 'JPY'},
  ]);

  expect(facts).toMatchObject({
    tickets: [{name: 'C'}, {name: 'B'}, ...Array(4).fill({minor: 100})],
    spend: [
      {currency: 'GBP', minor: 3500},
      {currency: 'EUR', minor: 9000},
      {currency: 'JPY', minor: 8000},
    ],
  });
});

test('four shows are too few for a personality', async () => {
  expect(await factsOf('personality', manyShows(4))).toBeNull();
});

test.each([
  ['loyalist', 4, {artist: 'Mogwai'}],
  ['scout', 5, {familiarity: 'new'}],
  ['fieldDweller', 5, {type: 'festivalSet'}],
  ['earlyBird', 5, {acts: [support('Squid')]}],
  ['ringleader', 5, {companions: ['Ana', 'Ben']}],
])('the %s comes with the figure behind it', async (trait, count, habit) => {
  const facts = await factsOf(
    'personality',
    manyShows(5).map(show => ({...show, ...habit})),
  );

  expect(facts.strongest).toEqual({trait, count});
});

test('best shows go by their battles, and leave out a show that has had none', async () => {
  const {diary, ids} = await openDiary({shows: manyShows(3)});

  await recordMatch(diary, 'bestShows', {winnerId: ids[0], loserId: ids[1]});

  expect((await readCard(diary, {id: 'bestShows'})).facts).toMatchObject({
    shows: [{title: 'Band 1'}, {title: 'Band 2'}],
  });
});

test('the milestone is the latest one reached', async () => {
  expect(await factsOf('milestone', manyShows(30))).toMatchObject({
    number: 25,
    artist: 'Band 25',
  });
});

test('the countdown passes over a cancelled show', async () => {
  const shows = [
    {date: shiftDay(TODAY, 2), cancelled: true},
    {date: shiftDay(TODAY, 9)},
  ];

  expect(await factsOf('countdown', shows)).toMatchObject({days: 9});
});

test('the setlist holds only the main artist’s songs', async () => {
  const shows = [
    {setlist: songs('Silk'), acts: [support('Squid', songs('Narrator'))]},
  ];

  expect(await factsOf('setlist', shows)).toMatchObject({
    setlist: [{title: 'Silk'}],
  });
});

test('the stubs open on the latest show attended', async () => {
  const shows = [...manyShows(2), {date: shiftDay(TODAY, 5)}];

  expect(await factsOf('boxOffice', shows)).toMatchObject({artist: 'Band 2'});
});

test('a search finds a show that is too old to be listed', async () => {
  const {diary} = await openDiary({
    shows: [{artist: 'Björk', date: '1999'}, ...manyShows(40)],
  });

  expect(await readSubjects(diary, 'show', 'bjork')).toMatchObject([
    {name: 'Björk'},
  ]);
});
