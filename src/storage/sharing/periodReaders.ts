import {sumBy} from 'es-toolkit/math';
import sql from 'sql-template-tag';
import type {Chart, Counted} from '../../domain/sharing/facts';
import {
  latestMonth,
  periodWithCharacter,
} from '../../domain/sharing/likelyPeriods';
import {ALL_TIME, type Period} from '../../domain/period';
import {isPlaced, VENUE_TIERS} from '../../domain/venue';
import {joinKnown} from '../../domain/words';
import {readSummaries} from '../concerts/readSummaries';
import type {Diary} from '../Diary';
import {queryCount} from '../sql';
import {readTop} from '../stats/readOverview';
import {readRanking} from '../stats/readRanking';
import {readShows} from '../stats/readShows';
import {readSpend, readTickets} from '../stats/readSpend';
import {showsIn} from '../stats/scopeSql';
import type {CardReaders, Figures} from './Figures';
import {readPersonality} from './readPersonality';

const SHOWS_ON_A_TAPE = 5;
const RECEIPT_LINES = 6;
const PASSPORT_STAMPS = 8;
const MAP_PINS = 200;

/** Without `likeliest`, the card opens on all time. */
function overPeriod<Facts>(
  read: (figures: Figures, period: Period) => Promise<Facts | null>,
  likeliest?: (figures: Figures) => Promise<Period>,
): (
  figures: Figures,
  chosen?: Period,
) => Promise<{subject: Period; facts: Facts | null}> {
  return async (figures, chosen) => {
    const period = chosen ?? (await likeliest?.(figures)) ?? ALL_TIME;
    return {subject: period, facts: await read(figures, period)};
  };
}

function onYearToReview({yearToReview}: Figures): Promise<Period> {
  return yearToReview();
}

async function onLatestMonth({months}: Figures): Promise<Period> {
  return latestMonth(await months());
}

async function onPeriodWithCharacter(figures: Figures): Promise<Period> {
  return periodWithCharacter(
    await figures.months(),
    await figures.yearToReview(),
  );
}

function chartOf(period: Period, rows: Counted[]): Chart | null {
  return rows.length > 0 ? {period, rows} : null;
}

async function readBestNight(
  diary: Diary,
  period: Period,
): Promise<string | undefined> {
  const [show] = await readSummaries(diary, {
    where: sql`id = (SELECT id FROM concerts WHERE ${showsIn({period}, diary.today())} ORDER BY +rating DESC, sortKey DESC LIMIT 1)`,
    order: 'newestFirst',
    limit: 1,
  });
  return show?.rating
    ? joinKnown([show.artist, show.venueName], ', ')
    : undefined;
}

export const periodReaders = {
  yearInReview: overPeriod(async (figures, period) => {
    const [totals, [artist], [venue], bestNight] = await Promise.all([
      figures.totals(period),
      figures.artists(period),
      figures.topVenues(period),
      readBestNight(figures.diary, period),
    ]);
    return totals.shows > 0
      ? {period, totals, artist: artist?.name, venue: venue?.name, bestNight}
      : null;
  }, onYearToReview),

  miniWrap: overPeriod(async ({diary, totals}, period) => {
    const shows = await readShows(diary, {period}, {limit: SHOWS_ON_A_TAPE});
    return shows.length > 0
      ? {period, shows, totals: await totals(period)}
      : null;
  }, onLatestMonth),

  receipt: overPeriod(async ({diary}, period) => {
    const spend = await readSpend(diary, {period});
    const [main] = spend;
    if (!main) {
      return null;
    }
    // The dearest tickets come a currency at a time, from A to Z. If not all fit, those in the most used are listed.
    const slice =
      sumBy(spend, total => total.tickets) <= RECEIPT_LINES
        ? {limit: RECEIPT_LINES}
        : {
            limit: Math.min(RECEIPT_LINES, main.tickets),
            offset: sumBy(spend, ({currency, tickets}) =>
              currency < main.currency ? tickets : 0,
            ),
          };
    return {
      period,
      spend,
      tickets: await readTickets(diary, {period}, {...slice, order: 'dearest'}),
    };
  }, onYearToReview),

  lineUp: overPeriod(async ({artists, totals}, period) => {
    const chart = chartOf(period, await artists(period));
    return chart && {...chart, totals: await totals(period)};
  }, onYearToReview),

  personality: overPeriod(async (figures, period) => {
    const personality = await readPersonality(figures, period);
    return personality && {...personality, period};
  }, onPeriodWithCharacter),

  collage: overPeriod(async ({diary}, period) => ({
    period,
    shows: await queryCount(
      diary.db,
      sql`SELECT count(*) AS count FROM concerts WHERE ${showsIn({period}, diary.today())}`,
    ),
  })),
  topArtists: overPeriod(async ({artists}, period) =>
    chartOf(period, await artists(period)),
  ),
  topVenues: overPeriod(async ({topVenues}, period) =>
    chartOf(period, await topVenues(period)),
  ),
  topSongs: overPeriod(async ({diary}, period) =>
    chartOf(period, await readTop(diary, 'song', {period})),
  ),
  crew: overPeriod(async ({diary}, period) =>
    chartOf(period, await readTop(diary, 'companion', {period})),
  ),

  map: overPeriod(async ({allVenues, totals}, period) => {
    const pins = (await allVenues(period)).filter(isPlaced).slice(0, MAP_PINS);
    return pins.length > 0
      ? {period, pins, totals: await totals(period)}
      : null;
  }),

  passport: overPeriod(async ({diary, totals}, period) => {
    const chart = chartOf(
      period,
      await readRanking(
        diary,
        {kind: 'country', scope: {period}},
        {limit: PASSPORT_STAMPS},
      ),
    );
    return chart && {...chart, totals: await totals(period)};
  }),

  ladder: overPeriod(async ({allVenues, totals}, period) => {
    const [venues, {byTier}] = await Promise.all([
      allVenues(period),
      totals(period),
    ]);
    const rungs = VENUE_TIERS.map(tier => ({
      tier,
      shows: byTier[tier],
      venue: venues.find(venue => venue.tier === tier)?.name,
    }));
    return venues.length > 0 ? {period, rungs} : null;
  }),
} satisfies Partial<CardReaders>;
