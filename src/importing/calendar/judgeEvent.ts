import {matchKey} from '../../domain/names';
import type {CalendarEvent} from '../../services/calendar';
import type {Candidate} from '../found';
import {findDoorsTime} from '../text/times';
import {VENUE_WORD} from '../words/places';
import {findSeller} from '../words/sellers';
import {
  CHORE,
  EVERYDAY,
  FIXTURE,
  OTHER_OUTING,
  SALE,
  SHOW,
  SPORT,
  SPORTS_GROUND,
  TEAM,
  TICKET,
  TOUR,
  TRAVEL,
} from '../words/topics';

/** The matching keys of the names in the diary. */
export interface KnownNames {
  artists: Set<string>;
  venues: Set<string>;
}

type Verdict = Pick<Candidate, 'group' | 'reason'>;

const UNDECIDED =
  /you might go|you['’]re tracking|you(?:['’]re| are) interested|\?$/im;
const CALLED_OFF =
  /\b(?:cancell?ed|postponed|abgesagt|annulé|cancelado|afgelast)/i;
const AFTER_NAME = / (?:at|@|w\/|with|[-–+]) |: | \(/;

/** Whether an event is a show, and why. Undefined for all the rest of a calendar. */
export function judgeEvent(
  event: CalendarEvent,
  known: KnownNames,
): Verdict | undefined {
  const verdict = weighSigns(event, known);
  if (!verdict || isSomethingElse(event, known)) {
    return undefined;
  }
  if (
    EVERYDAY.test(nameIn(event.title)) ||
    OTHER_OUTING.test(`${event.title}\n${event.notes}`)
  ) {
    // Bands are named after everyday things too, so a ticketed one is still offered.
    return findSeller(textOf(event))?.sellsAnything === false
      ? {group: 'maybe', reason: 'Has a ticket, but may not be music'}
      : undefined;
  }
  if (CALLED_OFF.test(event.title)) {
    return {group: 'maybe', reason: 'May have been called off'};
  }
  const isUndecided =
    UNDECIDED.test(event.title) ||
    UNDECIDED.test(event.notes.replaceAll('?', ''));
  return isUndecided
    ? {group: 'maybe', reason: 'You had not decided to go'}
    : verdict;
}

function textOf({title, notes, location, organizer}: CalendarEvent): string {
  return `${title}\n${notes}\n${location}\n${organizer}`;
}

function nameIn(title: string): string {
  return title.split(AFTER_NAME, 1)[0] ?? '';
}

function isDaytime({start}: CalendarEvent): boolean {
  const time = start.slice('yyyy-mm-ddT'.length);
  return time > '05:00' && time < '16:00';
}

function weighSigns(
  event: CalendarEvent,
  known: KnownNames,
): Verdict | undefined {
  const {title, notes, location} = event;
  const seller = findSeller(textOf(event));
  if (seller && !seller.sellsAnything) {
    return {group: 'new', reason: `Mentions ${seller.name}`};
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
      (isNightOut && (hasDoors || isAtVenue || SHOW.test(notes)));
    return {
      group: isMusic ? 'new' : 'maybe',
      reason: `Mentions ${seller.name}`,
    };
  }
  if (isNightOut && (isCalledShow || isOnTour)) {
    return {
      group: 'new',
      reason: isOnTour ? 'Names a tour' : 'Is called a concert',
    };
  }
  if (isNightOut && (hasDoors || (isAtVenue && TICKET.test(notes)))) {
    return {
      group: 'new',
      reason: hasDoors ? 'Has a doors time' : 'Has tickets for a venue',
    };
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

function isSomethingElse(event: CalendarEvent, known: KnownNames): boolean {
  const {title, notes, location} = event;
  const isMusic =
    SHOW.test(title) ||
    TOUR.test(title) ||
    known.artists.has(matchKey(nameIn(title)));
  const mayBeAtGround = !location || SPORTS_GROUND.test(location);
  const isSport =
    FIXTURE.test(title) ||
    (title.match(TEAM)?.length ?? 0) >= (/ (?:at|@) /.test(title) ? 1 : 2) ||
    ((SPORT.test(notes) || (SPORT.test(title) && mayBeAtGround)) &&
      !findDoorsTime(notes));
  // "Artist - Presale" at a venue in the evening is a kind of ticket, and not a reminder to buy one.
  const isSaleReminder =
    CHORE.test(title) ||
    (SALE.test(title) && (!location || isDaytime(event))) ||
    (SALE.test(notes) && !location && isDaytime(event));
  return (
    (isSport && !isMusic) ||
    isSaleReminder ||
    title.match(TRAVEL) !== null ||
    /\bparking\b/i.test(title)
  );
}
