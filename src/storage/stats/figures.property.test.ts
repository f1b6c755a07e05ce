import {countBy} from 'es-toolkit/array';
import fc from 'fast-check';
import {aDraft, openDiary, songs, TODAY} from '../../../test/diary';
import {
  artistsSeenAt,
  attendedShows,
  plainSpend,
  plainTallies,
  plainTotals,
} from '../../../test/plainCount';
import {ACT_ROLES, CONCERT_TYPES, FAMILIARITIES} from '../../domain/concert';
import {artistIdOf, companionIdOf} from '../../domain/ids';
import {tierOf, venueNamed} from '../../domain/venue';
import {joinKnown} from '../../domain/words';
import {readCalendar} from './readCalendar';
import {readRanking} from './readRanking';
import {readShows} from './readShows';
import {readSpend} from './readSpend';
import {readTotals} from './readTotals';

const oneOf = values => fc.constantFrom(...values);
const setlist = fc
  .array(oneOf(['One', 'Two', 'Three']), {maxLength: 4})
  .map(titles => songs(...titles));
const artist = oneOf(['Björk', '!!!', 'The The', 'Кино', 'Squid']);

const FESTIVAL = {
  name: 'Hogmanay',
  startDate: '2025-12-31',
  endDate: '2026-01-01',
  priceMinor: 20000,
  currency: 'GBP',
};

const show = fc
  .record({
    artist,
    setlist,
    type: oneOf(CONCERT_TYPES),
    date: oneOf([
      '2025',
      '2025-12-31',
      '2026',
      '2026-01',
      '2026-01-01',
      '2026-01-31',
      '2026-02-01',
      '2027-01-06',
      TODAY,
      '2027-03-01',
    ]),
    acts: fc.uniqueArray(
      fc.record({name: artist, role: oneOf(ACT_ROLES), setlist}),
      {maxLength: 2, selector: act => act.name},
    ),
    venue: oneOf([
      null,
      venueNamed('A field'),
      venueNamed('Academy', {
        city: 'Birmingham',
        country: 'GB',
        capacity: 3000,
      }),
      venueNamed('Academy', {city: 'Leeds', country: 'GB', capacity: 2300}),
      venueNamed('Legacy', {
        city: 'Birmingham',
        country: 'US',
        capacity: 18000,
      }),
    ]),
    companions: fc.subarray(['Ana', 'Ben', 'Cy']),
    familiarity: oneOf(FAMILIARITIES),
    rating: oneOf([null, 1, 2, 3, 4, 5]),
    priceMinor: oneOf([null, 0, 4550, 10_000_000]),
    currency: oneOf(['GBP', 'JPY', 'KWD']),
    festivalId: oneOf([null, null, 'hogmanay']),
    cancelled: oneOf([false, false, false, true]),
    markedSeen: oneOf([false, false, true]),
  })
  .map(details =>
    aDraft({
      ...details,
      acts: details.acts.filter(act => act.name !== details.artist),
    }),
  );

/** Runs a check on many random diaries and periods. `counted` is the shows that the period should count. */
function forRandomDiaries(check) {
  const periods = oneOf(['', '2025', '2026', '2026-01', '2027']);
  return fc.assert(
    fc.asyncProperty(
      fc.array(show, {maxLength: 30, size: 'max'}),
      periods,
      async (drafts, period) => {
        const {diary, ids} = await openDiary({shows: drafts});
        await diary.write(change =>
          change.set('festival', 'hogmanay', FESTIVAL),
        );
        const shows = drafts.map((draft, index) => ({
          ...draft,
          id: ids[index],
        }));
        await check({
          diary,
          period,
          shows,
          counted: attendedShows(shows, TODAY, period),
        });
      },
    ),
    {seed: 4, numRuns: 30},
  );
}

test('the totals equal a plain count', () =>
  forRandomDiaries(async ({diary, period, counted}) => {
    expect(await readTotals(diary, {period})).toEqual(plainTotals(counted));
  }));

test('the spend in each currency equals a plain sum', () =>
  forRandomDiaries(async ({diary, period, shows, counted}) => {
    const wentToFestival =
      FESTIVAL.startDate.startsWith(period) &&
      attendedShows(shows, TODAY).some(each => each.festivalId);
    const spend = await readSpend(diary, {period});

    expect(
      Object.fromEntries(spend.map(total => [total.currency, total.minor])),
    ).toEqual(plainSpend(wentToFestival ? [...counted, FESTIVAL] : counted));
  }));

test('the calendar equals a plain count', () =>
  forRandomDiaries(async ({diary, period, counted}) => {
    expect(await readCalendar(diary, {period}, 'month')).toEqual(
      countBy(counted, each => each.date.slice(0, 7)),
    );
  }));

test.each(Object.keys(plainTallies))(
  'the %s ranking equals a plain count',
  kind =>
    forRandomDiaries(async ({diary, period, counted}) => {
      const rows = await readRanking(
        diary,
        {kind, scope: {period}},
        {limit: 100},
      );

      expect(
        Object.fromEntries(
          rows.map(row => [joinKnown([row.name, row.detail], ', '), row.count]),
        ),
      ).toEqual(plainTallies[kind](counted));
    }),
);

test.each([
  [
    {artistId: artistIdOf('Кино')},
    each => artistsSeenAt(each).includes('Кино'),
  ],
  [
    {companionId: companionIdOf('Ana')},
    each => each.companions.includes('Ana'),
  ],
  [{cityId: 'birmingham\tUS'}, each => each.venue?.name === 'Legacy'],
  [{tier: 'hall'}, each => each.venue && tierOf(each.venue) === 'hall'],
  [{rating: 4}, each => each.rating === 4],
])(
  'the shows behind %j are those that a plain filter finds',
  (subject, matches) =>
    forRandomDiaries(async ({diary, period, counted}) => {
      const listed = await readShows(diary, {period, ...subject}, {limit: 100});

      expect(listed.map(each => each.id).sort()).toEqual(
        counted
          .filter(matches)
          .map(each => each.id)
          .sort(),
      );
    }),
);
