import {matchKey} from '../../domain/names';
import type {CalendarEvent} from '../../services/calendar';
import type {Candidate} from '../found';
import {findDoorsTime} from '../text/times';
import {readTitle} from '../text/titles';
import {wholeWord} from '../words/patterns';
import {MEETING_PLACE, MUSIC_VENUE, VENUE_WORD} from '../words/places';
import {findSeller} from '../words/sellers';
import {isFixture, SPORT, SPORTS_GROUND} from '../words/sport';
import {
  CHORE,
  ERRAND,
  EVERYDAY,
  HOUSE_NIGHT,
  MUSIC_CATEGORY,
  ONLINE_MEETING,
  OTHER_CATEGORY,
  OTHER_OUTING,
  PARKING,
  SALE,
  SHOW,
  SHOW_WORD,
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
const NAMES_SUPPORT = wholeWord(
  `support (?:from|acts?), opening act, vorband, première partie, teloner[oa]s?, voorprogramma`,
);
/** Notes open with what kind of event it is. A band's story, further on, can mention anything. */
const NOTES_OPENING = 300;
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
  if (soundsEveryday(nameIn(event.title), verdict) || isOtherOuting(event)) {
    // Bands are named after everyday things too, so one with every other sign is still offered.
    return verdict.group === 'new'
      ? {group: 'maybe', reason: 'May not be music'}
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

/** Where all else says a show, an everyday word in the midst of a capitalised name is part of a band's. */
function soundsEveryday(name: string, {group}: Verdict): boolean {
  const [before, after] = name.split(EVERYDAY);
  const isWithinName =
    Boolean(before && after) && /^(?:\p{Lu}\p{L}*(?: |$))+$/u.test(name);
  return after !== undefined && !(group === 'new' && isWithinName);
}

function isOtherOuting({title, notes, organizer}: CalendarEvent): boolean {
  const isListedAsOther = organizer
    .split('\n')
    .some(
      line =>
        (OTHER_OUTING.test(line) ||
          HOUSE_NIGHT.test(line) ||
          OTHER_CATEGORY.test(line)) &&
        !SHOW.test(line),
    );
  return (
    isListedAsOther ||
    ERRAND.test(title) ||
    HOUSE_NIGHT.test(title.split(/ (?:at|@) /, 1)[0] ?? '') ||
    OTHER_OUTING.test(`${title}\n${notes.slice(0, NOTES_OPENING)}`)
  );
}

function isDaytime({start}: CalendarEvent): boolean {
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

function weighSigns(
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

function isSomethingElse(event: CalendarEvent, known: KnownNames): boolean {
  const {title, notes, location} = event;
  const isMusic =
    SHOW.test(title) ||
    TOUR.test(title) ||
    known.artists.has(matchKey(nameIn(title)));
  const mayBeAtGround = !location || SPORTS_GROUND.test(location);
  const isSport =
    isFixture(title) ||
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
    ONLINE_MEETING.test(location) ||
    TRAVEL.test(title) ||
    PARKING.test(title)
  );
}
