import {FREE_LIST_LENGTH} from '../../domain/access';
import {
  ALL_TIME,
  periodBefore,
  type Period,
  type ShowCounts,
} from '../../domain/period';
import type {Scope, SubjectKind} from '../../domain/scope';
import type {Diary} from '../Diary';
import {readCalendar} from './readCalendar';
import {readRanking, type Ranked} from './readRanking';
import {readSpend, type Spend} from './readSpend';
import {readTotals, type Totals} from './readTotals';

export interface PeriodFigures {
  period: Period;
  totals: Totals;
  spend: Spend[];
}

export interface Overview extends PeriodFigures {
  /** Null for all time. */
  before: PeriodFigures | null;
  /** By month for all time, and otherwise by day. */
  calendar: ShowCounts;
  artists: Ranked[];
  venues: Ranked[];
  companions: Ranked[];
}

/** The Stats tab, except its top songs: they take longer than all the rest, so they load on their own. */
export async function readOverview(
  diary: Diary,
  period: Period,
): Promise<Overview> {
  const earlier = periodBefore(period);
  const [figures, before, calendar, artists, venues, companions] =
    await Promise.all([
      readFigures(diary, period),
      earlier === null ? null : readFigures(diary, earlier),
      readCalendar(diary, {period}, period === ALL_TIME ? 'month' : 'day'),
      readTop(diary, 'artist', {period}),
      readTop(diary, 'venue', {period}),
      readTop(diary, 'companion', {period}),
    ]);
  return {...figures, before, calendar, artists, venues, companions};
}

/** The head of a ranking, which every tier may see. */
export function readTop(
  diary: Diary,
  kind: SubjectKind,
  scope: Scope,
): Promise<Ranked[]> {
  return readRanking(diary, {kind, scope}, {limit: FREE_LIST_LENGTH});
}

async function readFigures(
  diary: Diary,
  period: Period,
): Promise<PeriodFigures> {
  const [totals, spend] = await Promise.all([
    readTotals(diary, {period}),
    readSpend(diary, {period}),
  ]);
  return {period, totals, spend};
}
