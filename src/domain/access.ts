import {millisecondsInDay} from 'date-fns/constants';
import type {Settings} from './settings';

export const FREE_CONCERT_LIMIT = 10;
export const FREE_LIST_LENGTH = 5;
export const TRIAL_DAYS = 14;

export type Tier = 'free' | 'trial' | 'subscriber';

/** What the trial and the subscription unlock. */
export type PaidFeature =
  'concerts' | 'festivals' | 'library' | 'cards' | 'widgets';

type Entitlement = Pick<Settings, 'isSubscriber' | 'trialEndsAt'>;

export function tierAt(now: Date, entitlement: Entitlement): Tier {
  if (entitlement.isSubscriber) {
    return 'subscriber';
  }
  return trialDaysLeft(now, entitlement) > 0 ? 'trial' : 'free';
}

/** The one rule that every paid feature asks. */
export function isUnlocked(tier: Tier): boolean {
  return tier !== 'free';
}

export function trialEndFrom(now: Date): string {
  return new Date(now.getTime() + TRIAL_DAYS * millisecondsInDay).toISOString();
}

export function trialDaysLeft(now: Date, {trialEndsAt}: Entitlement): number {
  const remaining = trialEndsAt ? Date.parse(trialEndsAt) - now.getTime() : 0;
  return Math.max(0, Math.ceil(remaining / millisecondsInDay));
}
