import {yearOf} from '../dates';
import {ALL_TIME, showsWithin, type Period, type ShowCounts} from '../period';
import {SHOWS_FOR_A_PERSONALITY} from './personality';

const SHOWS_WORTH_A_REVIEW = 5;

export function latestMonth(months: ShowCounts): Period {
  return Object.keys(months).sort().at(-1) ?? ALL_TIME;
}

/** The latest year with shows, unless it has barely begun and the one before has more to tell. */
export function yearToReview(months: ShowCounts): Period {
  const latest = yearOf(latestMonth(months));
  const before = String(Number(latest) - 1);
  const shows = showsWithin(months, latest);
  return shows < SHOWS_WORTH_A_REVIEW && showsWithin(months, before) > shows
    ? before
    : latest;
}

/** The year, or all time if it has too few shows for a personality. */
export function periodWithCharacter(months: ShowCounts, year: Period): Period {
  return showsWithin(months, year) >= SHOWS_FOR_A_PERSONALITY ? year : ALL_TIME;
}
