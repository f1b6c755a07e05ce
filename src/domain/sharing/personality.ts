import {orderBy} from 'es-toolkit/array';

export const SHOWS_FOR_A_PERSONALITY = 5;

/** The share of shows at which a habit is remarkable. Most people go with friends; few see mostly new acts. */
const REMARKABLE_SHARES = {
  loyalist: 0.6,
  scout: 0.35,
  clubRegular: 0.55,
  bigRoomFan: 0.45,
  fieldDweller: 0.45,
  roamer: 0.5,
  earlyBird: 0.7,
  ringleader: 0.9,
};

export type Trait = keyof typeof REMARKABLE_SHARES;

export interface Habit {
  trait: Trait;
  count: number;
}

export interface Personality {
  shows: number;
  strongest: Habit;
  runnersUp: Habit[];
}

export function personalityOf(
  shows: number,
  counts: Record<Trait, number>,
): Personality | null {
  const habits = (Object.keys(REMARKABLE_SHARES) as Trait[]).map(trait => ({
    trait,
    count: counts[trait],
  }));
  const [strongest, ...others] = orderBy(
    habits,
    [habit => habit.count / REMARKABLE_SHARES[habit.trait]],
    ['desc'],
  );
  return shows >= SHOWS_FOR_A_PERSONALITY && strongest?.count
    ? {shows, strongest, runnersUp: others.slice(0, 2)}
    : null;
}
