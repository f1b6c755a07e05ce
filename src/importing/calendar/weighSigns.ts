import {matchKey} from '../../domain/names';
import type {CalendarEvent} from '../../services/calendar';
import type {Candidate} from '../found';
import {findDoorsTime} from '../text/times';
import {readTitle} from '../text/titles';
import {wholeWord} from '../words/patterns';
import {MEETING_PLACE, MUSIC_VENUE, VENUE_WORD} from '../words/places';
import {findSeller} from '../words/sellers';
import {MUSIC_CATEGORY, SHOW, SHOW_WORD, TICKET, TOUR} from '../words/topics';

/** The matching keys of the names in the diary. */
export interface KnownNames {
  artists: Set<string>;
  venues: Set<string>;
}

export type Verdict = Pick<Candidate, 'group' | 'reason'>;

const NAMES_SUPPORT = wholeWord(
  `support (?:from|acts?), opening act, vorband, première partie, teloner[oa]s?, voorprogramma`,
);
const AFTER_NAME = / (?:at|@|w\/|with|[-–+]) |: | \(/;

/** The best reason to take an event for a show, whatever may speak against it. */
export function weighSigns(
  event: CalendarEvent,
  known: KnownNames,
): Verdict | undefined {
  const {title, notes, location, organizer} = event;
  const seller = findSeller(textOf(event));
  if (seller && !seller.sellsAnything) {
    // With no place, an entry in the morning or about the seller itself is more often a reminder.
    const isReminder =
      location === '' &&
      (isMorning(event) || findSeller(readTitle(title).show.artist ?? ''));
    return {
      group: isReminder ? 'maybe' : 'new',
      reason: `Mentions ${seller.name}`,
    };
  }
  if (SHOW.test(organizer) || MUSIC_CATEGORY.test(organizer)) {
    return {group: 'new', reason: 'Is listed among concerts'};
  }

  const name = nameIn(title);
  const isAtVenue = VENUE_WORD.test(`${location} ${title.slice(name.length)}`);
  const isCalledShow = SHOW.test(title);
  const isOnTour = TOUR.test(title.slice(name.length));
  const hasDoors = findDoorsTime(notes) !== undefined;
  const isNightOut = !isDaytime(event) && (location !== '' || name !== title);

  if (seller) {
    const isMusic =
      isCalledShow ||
      isOnTour ||
      (isNightOut &&
        (hasDoors ||
          (isAtVenue && !MEETING_PLACE.test(location)) ||
          SHOW.test(notes)));
    return {
      group: isMusic ? 'new' : 'maybe',
      reason: `Mentions ${seller.name}`,
    };
  }
  if (
    (isNightOut && isOnTour) ||
    (isCalledShow && !isDaytime(event) && namesItsAct(title))
  ) {
    return {
      group: 'new',
      reason: isOnTour ? 'Names a tour' : 'Is called a concert',
    };
  }
  if (
    isNightOut &&
    (hasDoors || (isAtVenue && TICKET.test(`${title} ${notes}`)))
  ) {
    return {
      group: 'new',
      reason: hasDoors ? 'Has a doors time' : 'Has tickets for a venue',
    };
  }
  if (isNightOut && NAMES_SUPPORT.test(`${title}\n${notes}`)) {
    return {group: 'new', reason: 'Names a support act'};
  }
  if (isNightOut && MUSIC_VENUE.test(location)) {
    return {group: 'new', reason: 'Is at a music venue'};
  }
  if (known.artists.has(matchKey(name))) {
    return {group: 'maybe', reason: 'Names an artist from your diary'};
  }
  if (
    known.venues.has(
      matchKey(
        location.split(',', 1)[0] || (title.split(/ (?:at|@) /)[1] ?? ''),
      ),
    )
  ) {
    return {group: 'maybe', reason: 'At a venue from your diary'};
  }
  return isCalledShow || (isNightOut && isAtVenue)
    ? {group: 'maybe', reason: 'Looks like a show'}
    : undefined;
}

function textOf({title, notes, location, organizer}: CalendarEvent): string {
  return `${title}\n${notes}\n${location}\n${organizer}`;
}

export function nameIn(title: string): string {
  return title.split(AFTER_NAME, 1)[0] ?? '';
}

export function isDaytime({start}: CalendarEvent): boolean {
  const time = start.slice('yyyy-mm-ddT'.length);
  return time > '05:00' && time < '16:00';
}

function isMorning({start}: CalendarEvent): boolean {
  return /T(?:0[7-9]|1[01]):/.test(start);
}

/** "Low concert" does, and "Lift to the concert hall" does not. */
function namesItsAct(title: string): boolean {
  return !SHOW_WORD.test(readTitle(title).show.artist ?? '');
}
