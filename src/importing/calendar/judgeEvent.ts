import {matchKey} from '../../domain/names';
import type {CalendarEvent} from '../../services/calendar';
import {findDoorsTime} from '../text/times';
import {countSigns} from '../words/patterns';
import {isFixture, SPORT, SPORTS_GROUND} from '../words/sport';
import {
  CHORE,
  EVERYDAY,
  ONLINE_MEETING,
  PARKING,
  SALE,
  SHOW,
  TOUR,
  TRAVEL,
} from '../words/topics';
import {MUSIC} from '../words/topicSigns';
import {isOtherOuting} from './otherOutings';
import {
  isDaytime,
  nameIn,
  weighSigns,
  type KnownNames,
  type Verdict,
} from './weighSigns';

const UNDECIDED =
  /you might go|you['’]re tracking|you(?:['’]re| are) interested|\?$/im;
const CALLED_OFF =
  /\b(?:cancell?ed|postponed|abgesagt|annulé|cancelado|afgelast)/i;
/** Notes with this many words of music outweigh an everyday name. */
const SIGNS_IN_BAND_STORY = 4;

/** Whether an event is a show, and why. Undefined for all the rest of a calendar. */
export function judgeEvent(
  event: CalendarEvent,
  known: KnownNames,
): Verdict | undefined {
  const verdict = weighSigns(event, known);
  if (!verdict || isSomethingElse(event, known)) {
    return undefined;
  }
  const name = nameIn(event.title);
  const isEveryday =
    soundsEveryday(name, verdict) &&
    !known.artists.has(matchKey(name)) &&
    countSigns(MUSIC, event.notes) < SIGNS_IN_BAND_STORY;
  if (isEveryday || isOtherOuting(event)) {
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

/** Where all else says a show, an everyday word in the midst of a capitalised name is part of a band's. */
function soundsEveryday(name: string, {group}: Verdict): boolean {
  const [before, after] = name.split(EVERYDAY);
  const isWithinName =
    Boolean(before && after) && /^(?:\p{Lu}\p{L}*(?: |$))+$/u.test(name);
  return after !== undefined && !(group === 'new' && isWithinName);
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
