import type {ConcertDate} from '../dates';
import type {BattlePool} from '../records';

const STARTING_ELO = 1000;
const K = 32;

export interface Match {
  winnerId: string;
  loserId: string;
}

export interface Rating {
  elo: number;
  matches: number;
}

/** A bucket item, a show or a song wish, as a battle shows it. */
export interface Contender {
  refId: string;
  title: string;
  detail: string | null;
  date: ConcertDate | null;
  photoId: string | null;
}

export interface BattleEntry extends Contender, Rating {
  id: string;
  pool: BattlePool;
}

/** Which attended shows take part: the top rated, all of them, or those of a year such as "2024". */
export type Shortlist = 'topRated' | 'all' | `${number}`;

export type Ratings = Map<string, Rating>;

const UNPLAYED: Rating = {elo: STARTING_ELO, matches: 0};

export function ratingOf(ratings: Ratings, refId: string): Rating {
  return ratings.get(refId) ?? UNPLAYED;
}

/** Replays matches, oldest first. The winner takes whole points from the loser. */
export function ratingsAfter(matches: Match[]): Ratings {
  const ratings: Ratings = new Map();
  for (const {winnerId, loserId} of matches) {
    const winner = ratingOf(ratings, winnerId);
    const loser = ratingOf(ratings, loserId);
    const expected = 1 / (1 + 10 ** ((loser.elo - winner.elo) / 400));
    const points = Math.round(K * (1 - expected));
    ratings.set(winnerId, {
      elo: winner.elo + points,
      matches: winner.matches + 1,
    });
    ratings.set(loserId, {elo: loser.elo - points, matches: loser.matches + 1});
  }
  return ratings;
}

/** Best first. Equal entries keep their order. */
export function ranked(
  pool: BattlePool,
  contenders: Contender[],
  ratings: Ratings,
): BattleEntry[] {
  return contenders
    .map(contender => ({
      ...contender,
      ...ratingOf(ratings, contender.refId),
      id: `${pool}:${contender.refId}`,
      pool,
    }))
    .sort((first, second) => second.elo - first.elo);
}
