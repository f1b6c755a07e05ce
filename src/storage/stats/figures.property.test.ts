import {countBy} from 'es-toolkit/array';
import fc from 'fast-check';
import {addShows, openDiary, TODAY} from '../../../test/diary';
import {overlappingShow} from '../../../test/overlappingShows';
import {
  artistsSeenAt,
  attendedShows,
  plainSpend,
  plainTallies,
  plainTotals,
} from '../../../test/plainCount';
import {artistIdOf, companionIdOf} from '../../domain/ids';
import {tierOf} from '../../domain/venue';
import {joinKnown} from '../../domain/words';
import {catchUpTallies} from './catchUpTallies';
import {readCalendar} from './readCalendar';
import {readRanking} from './readRanking';
import {readShows} from './readShows';
import {readSpend} from './readSpend';
import {readTotals} from './readTotals';

const FESTIVAL = {
  name: 'Hogmanay',
  startDate: '2025-12-31',
  endDate: '2026-01-01',
  priceMinor: 20000,
  currency: 'GBP',
};

/** Runs a check on many random diaries and periods. `counted` is the shows that the period should count. */
function forRandomDiaries(check) {
  const periods = fc.oneof(
    fc.constant(''),
    fc.constantFrom('2025', '2026', '2026-01', '2027'),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.array(overlappingShow, {maxLength: 30, size: 'max'}),
      periods,
      fc.boolean(),
      async (drafts, period, isTallied) => {
        const {diary} = await openDiary();
        if (isTallied) {
          await catchUpTallies(diary);
        }
        const ids = await addShows(diary, drafts);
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
    {seed: 4, numRuns: 40},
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
