import {memoize, once} from 'es-toolkit/function';
import type {CardId} from '../../domain/sharing/catalogue';
import type {CardContent} from '../../domain/sharing/content';
import {yearToReview} from '../../domain/sharing/likelyPeriods';
import type {Period, ShowCounts} from '../../domain/period';
import type {Diary} from '../Diary';
import {readCalendar} from '../stats/readCalendar';
import {readTop} from '../stats/readOverview';
import {readRanking, type Ranked} from '../stats/readRanking';
import {readTotals, type Totals} from '../stats/readTotals';
import {readVisitedVenues, type VisitedVenue} from '../stats/readVisitedVenues';

const ARTISTS_ON_A_POSTER = 16;

/** The Stats queries that several cards need. Each runs once, however many cards ask. */
export interface Figures {
  diary: Diary;
  months(): Promise<ShowCounts>;
  yearToReview(): Promise<Period>;
  totals(period: Period): Promise<Totals>;
  artists(period: Period): Promise<Ranked[]>;
  topVenues(period: Period): Promise<Ranked[]>;
  allVenues(period: Period): Promise<VisitedVenue[]>;
}

export type CardReader<Id extends CardId> = (
  figures: Figures,
  subject?: string,
) => Promise<Pick<CardContent<Id>, 'subject' | 'facts'>>;

export type CardReaders = {[Id in CardId]: CardReader<Id>};

export function figuresOf(diary: Diary): Figures {
  const months = once(() => readCalendar(diary, {}, 'month'));
  return {
    diary,
    months,
    yearToReview: once(async () => yearToReview(await months())),
    totals: memoize((period: Period) => readTotals(diary, {period})),
    artists: memoize((period: Period) =>
      readRanking(
        diary,
        {kind: 'artist', scope: {period}},
        {limit: ARTISTS_ON_A_POSTER},
      ),
    ),
    topVenues: memoize((period: Period) => readTop(diary, 'venue', {period})),
    allVenues: memoize((period: Period) => readVisitedVenues(diary, {period})),
  };
}
