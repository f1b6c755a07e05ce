import {findKey} from 'es-toolkit/object';
import {matchKey} from '../../domain/names';
import type {CalendarEvent} from '../../services/calendar';
import type {Candidate} from '../found';
import {readLocation} from '../text/places';
import {findDoorsTime} from '../text/times';
import {readTitle} from '../text/titles';
import {countSigns, wholeWord} from '../words/patterns';
import {
  MEETING_PLACE,
  MUSIC_VENUE,
  SHOW_HALL,
  VENUE_WORD,
} from '../words/places';
import {findSeller} from '../words/sellers';
import {
  CALLED_LIVE,
  EVERYDAY,
  MUSIC_CATEGORY,
  SEAT,
  SHOW,
  SHOW_WORD,
  TICKET,
  TOUR,
} from '../words/topics';
import {MUSIC} from '../words/topicSigns';

/** The matching keys of the names in the diary. */
export interface KnownNames {
  artists: Set<string>;
  venues: Set<string>;
}

export type Verdict = Pick<Candidate, 'group' | 'reason'>;

const NAMES_SUPPORT = wholeWord(
  `support (?:from|acts?), support(?=: ), opener, opening act, vorband, première partie, teloner[oa]s?, voorprogramma`,
);
const SMALL_WORD = /(?:^| )\p{Ll}{4}/u;
const AT_NAMED_PLACE = /(?:[@＠] ?| at (?:the )?| im | au )[\p{Lu}\p{Lo}]/u;
const AFTER_NAME =
  / (?:at|w\/|with|im|in der?|au|à|en el|[-–+]) |: | \(| ?[@＠]/;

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
  const isKnownArtist = known.artists.has(matchKey(name));
  // Most of a calendar is like "Team meeting", and is spared the slow search for weaker signs.
  const isEveryday =
    EVERYDAY.test(name) && SMALL_WORD.test(name) && !SHOW.test(title);
  if (isEveryday && !seller && !isKnownArtist) {
    return undefined;
  }
  const isAtVenue = VENUE_WORD.test(`${location} ${title.slice(name.length)}`);
  const isCalledShow = SHOW.test(title) || CALLED_LIVE.test(title);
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
    (isCalledShow && (!isDaytime(event) || isAtVenue) && namesItsAct(title))
  ) {
    return {
      group: 'new',
      reason: isOnTour ? 'Names a tour' : 'Is called a concert',
    };
  }
  const reason = isNightOut && signOfNightOut(event, isAtVenue);
  if (reason) {
    return {group: 'new', reason};
  }
  if (isKnownArtist) {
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

/** What marks an evening out as a show, if anything does. */
function signOfNightOut(
  event: CalendarEvent,
  isAtVenue: boolean,
): string | undefined {
  const {title, notes, location} = event;
  const text = `${title}\n${notes}`;
  const isPlaced =
    isAtVenue || isNamedPlace(location) || AT_NAMED_PLACE.test(title);
  const signs = {
    'Has a doors time': findDoorsTime(notes) !== undefined,
    'Has tickets for a venue':
      isPlaced && (TICKET.test(text) || SEAT.test(notes)),
    'Names a support act': NAMES_SUPPORT.test(text),
    'Is at a music venue': MUSIC_VENUE.test(location),
    'Speaks of live music': countSigns(MUSIC, text) >= (isPlaced ? 1 : 2),
    'Names an act at a large venue': isBilledAtHall(event),
  };
  return findKey(signs, Boolean);
}

/** Many a venue has no telling word in its name, but it has a name and a town. */
function isNamedPlace(location: string): boolean {
  const {name, city} = readLocation(location);
  return Boolean(name && city) && !MEETING_PLACE.test(name ?? '');
}

/** People write a name with capitals, and an errand without. */
function isBilledAtHall({title, location}: CalendarEvent): boolean {
  const name = nameIn(title);
  const place = `${location} ${title.slice(name.length)}`;
  return (
    SHOW_HALL.test(place) &&
    !MEETING_PLACE.test(place) &&
    !SMALL_WORD.test(name)
  );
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
