import {orderBy, uniq} from 'es-toolkit/array';
import sql from 'sql-template-tag';
import {precisionOf} from '../../domain/dates';
import {ALL_TIME, yearsOf} from '../../domain/period';
import {MAX_FESTIVAL_SETS} from '../../domain/plans/festival';
import {readBucketList} from '../plans/bucketList';
import {readCalendar} from '../stats/readCalendar';
import {readDiscoveries} from '../stats/readDiscoveries';
import {readTop} from '../stats/readOverview';
import {readShows} from '../stats/readShows';
import {readTotals} from '../stats/readTotals';
import type {CardReaders} from './Figures';
import {readBestShows} from './readBestShows';
import {readSubjects} from './readSubjects';

const TOUR_DATES = 10;
const BEST_SHOWS = 5;
const NOTHING = {facts: null};

/** The cards about one artist, venue or festival, and those about the whole diary. */
export const storyReaders = {
  artistHistory: async ({diary, artists}, chosenId) => {
    const artistId = chosenId ?? (await artists(ALL_TIME))[0]?.id;
    if (!artistId) {
      return NOTHING;
    }
    const [[artist], totals, shows] = await Promise.all([
      diary.db.query<{name: string}>(
        sql`SELECT name FROM artists WHERE id = ${artistId}`,
      ),
      readTotals(diary, {artistId}),
      readShows(diary, {artistId}, {limit: TOUR_DATES}),
    ]);
    return {
      subject: artistId,
      facts:
        artist && shows.length > 0 ? {name: artist.name, totals, shows} : null,
    };
  },

  venueHistory: async ({diary, topVenues}, chosenId) => {
    const venueId = chosenId ?? (await topVenues(ALL_TIME))[0]?.id;
    if (!venueId) {
      return NOTHING;
    }
    const [[venue], months, artists] = await Promise.all([
      readTop(diary, 'venue', {venueId}),
      readCalendar(diary, {venueId}, 'month'),
      readTop(diary, 'artist', {venueId}),
    ]);
    return {
      subject: venueId,
      facts: venue ? {venue, years: yearsOf(months), artists} : null,
    };
  },

  festival: async ({diary}, chosenId) => {
    const [festival] = chosenId
      ? await diary.db.query<{id: string; name: string; date: string}>(
          sql`SELECT id, name, startDate AS date FROM festivals WHERE id = ${chosenId}`,
        )
      : await readSubjects(diary, 'festival');
    if (!festival?.date) {
      return NOTHING;
    }
    const sets = await readShows(
      diary,
      {festivalId: festival.id},
      {limit: MAX_FESTIVAL_SETS},
    );
    const acts = uniq(
      orderBy(sets, [set => set.rating ?? 0], ['desc']).map(set => set.artist),
    );
    return {
      subject: festival.id,
      facts:
        sets.length > 0
          ? {
              name: festival.name,
              startDate: festival.date,
              sets: sets.length,
              acts,
            }
          : null,
    };
  },

  discovery: async ({diary}, artistId) => {
    const readLatest = async (graduatedOnly: boolean) =>
      (await readDiscoveries(diary, {artistId, graduatedOnly}, {limit: 1}))[0];
    const find = (await readLatest(true)) ?? (await readLatest(false));
    return {subject: find?.artistId, facts: find ?? null};
  },

  heatMap: async figures => {
    const months = await figures.months();
    return Object.keys(months).some(month => precisionOf(month) === 'month')
      ? {facts: {months}}
      : NOTHING;
  },

  bestShows: async ({diary}) => {
    const shows = (await readBestShows(diary)).slice(0, BEST_SHOWS);
    return shows.length > 0 ? {facts: {shows}} : NOTHING;
  },

  bucketList: async ({diary}) => {
    const items = await readBucketList(diary);
    return items.length > 0 ? {facts: {items}} : NOTHING;
  },
} satisfies Partial<CardReaders>;
