import type {ConcertType} from './concert';
import {wholeYearsBetween, type ConcertDate} from './dates';
import {ordinal} from './words';

export type BadgeKind =
  | 'cinema'
  | 'festival'
  | 'milestone'
  | 'sawThemFirst'
  | 'bucketList'
  | 'reunion'
  | 'newCountry'
  | 'regular'
  | 'firstTime';

export interface Badge {
  kind: BadgeKind;
  label: string;
}

/** Where an attended show stands in the diary. */
export interface BadgeFacts {
  date: ConcertDate;
  showNumber: number;
  /** How many times the main artist had been seen live, this show included. Null at a screening. */
  sightingNumber: number | null;
  previousSighting: ConcertDate | null;
  isNewCountry: boolean;
  /** An act first seen as support graduated by headlining this show. */
  isGraduation: boolean;
  hasTickedBucketItem: boolean;
}

const EARLY_MILESTONES = [1, 10, 25, 50];
const CELEBRATED_SIGHTINGS = [5, 10];
const REUNION_YEARS = 10;

export function isMilestone(showNumber: number): boolean {
  return EARLY_MILESTONES.includes(showNumber) || showNumber % 100 === 0;
}

/** The badges that a show has from the start, attended or not. */
export function typeBadges(type: ConcertType): Badge[] {
  if (type === 'screening') {
    return [{kind: 'cinema', label: 'Cinema'}];
  }
  return type === 'festivalSet' ? [{kind: 'festival', label: 'Festival'}] : [];
}

/** The badges that attending earned, rarest first. */
export function earnedBadges(facts: BadgeFacts): Badge[] {
  const {date, showNumber, sightingNumber, previousSighting} = facts;
  const badges: Badge[] = [];
  if (isMilestone(showNumber)) {
    badges.push({kind: 'milestone', label: `${ordinal(showNumber)} show`});
  }
  if (facts.isGraduation) {
    badges.push({kind: 'sawThemFirst', label: 'Saw them first'});
  }
  if (facts.hasTickedBucketItem) {
    badges.push({kind: 'bucketList', label: 'Bucket list'});
  }
  if (
    previousSighting &&
    wholeYearsBetween(previousSighting, date) >= REUNION_YEARS
  ) {
    badges.push({kind: 'reunion', label: 'Reunion'});
  }
  if (facts.isNewCountry) {
    badges.push({kind: 'newCountry', label: 'New country'});
  }
  if (sightingNumber && CELEBRATED_SIGHTINGS.includes(sightingNumber)) {
    badges.push({kind: 'regular', label: `${ordinal(sightingNumber)} time`});
  }
  if (sightingNumber === 1) {
    badges.push({kind: 'firstTime', label: 'First time'});
  }
  return badges;
}
