import {countBy, minBy} from 'es-toolkit/array';
import {ratingOf, type Ratings} from './battle';

export type Pair = [string, string];

/**
 * The entry with the fewest matches meets the one closest to it in Elo, and of several such the least played.
 * `recent` holds the pairs just played or skipped, oldest first. One comes up again only when no other is left.
 */
export function nextPair(
  ids: string[],
  ratings: Ratings,
  recent: Pair[],
): Pair | null {
  if (ids.length < 2) {
    return null;
  }
  // A recent showing counts like a match, so that Skip brings two new faces.
  const showings = countBy(recent.flat(), id => id);
  const turnsOf = (id: string): number =>
    ratingOf(ratings, id).matches + (showings[id] ?? 0);

  let waiting = ids;
  while (waiting.length > 0) {
    const first = minBy(waiting, turnsOf) as string;
    const justMet = new Set(recent.filter(pair => pair.includes(first)).flat());
    const rivals = ids.filter(id => id !== first && !justMet.has(id));
    const second = minBy(closestTo(first, rivals, ratings), turnsOf);
    if (second !== undefined) {
      return [first, second];
    }
    waiting = waiting.filter(id => id !== first);
  }
  return nextPair(ids, ratings, recent.slice(1));
}

function closestTo(id: string, rivals: string[], ratings: Ratings): string[] {
  const {elo} = ratingOf(ratings, id);
  const gaps = rivals.map(rival =>
    Math.abs(ratingOf(ratings, rival).elo - elo),
  );
  const least = gaps.reduce((a, b) => Math.min(a, b), Infinity);
  return rivals.filter((_, index) => gaps[index] === least);
}
