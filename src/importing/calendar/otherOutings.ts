import type {CalendarEvent} from '../../services/calendar';
import {hintsAt, leansTo} from '../ticket/otherTopics';
import {countSigns} from '../words/patterns';
import {OTHER_PLACE} from '../words/places';
import {
  ERRAND,
  HOUSE_NIGHT,
  OTHER_CATEGORY,
  OTHER_OUTING,
  SHOW,
} from '../words/topics';
import {MUSIC, OTHER_OUTINGS} from '../words/topicSigns';
import {nameIn} from './weighSigns';

/** Notes open with what kind of event it is. A band's story, further on, can mention anything. */
const NOTES_OPENING = 300;

/** Whether an event that looks like a show is more likely a play, a party or the like. */
export function isOtherOuting(event: CalendarEvent): boolean {
  return [
    isListedAsOther,
    isTitledAsOther,
    isDescribedAsOther,
    isAtOtherPlace,
  ].some(isSo => isSo(event));
}

function isListedAsOther({organizer}: CalendarEvent): boolean {
  return organizer
    .split('\n')
    .some(
      line =>
        [OTHER_OUTING, HOUSE_NIGHT, OTHER_CATEGORY].some(words =>
          words.test(line),
        ) && !SHOW.test(line),
    );
}

function isTitledAsOther({title}: CalendarEvent): boolean {
  return (
    ERRAND.test(title) ||
    OTHER_OUTING.test(title) ||
    OTHER_CATEGORY.test(nameIn(title)) ||
    HOUSE_NIGHT.test(title.split(/ (?:at|@) /, 1)[0] ?? '')
  );
}

function isDescribedAsOther({title, notes, organizer}: CalendarEvent): boolean {
  if (OTHER_OUTING.test(notes.slice(0, NOTES_OPENING))) {
    return true;
  }
  const text = `${title}\n${notes}`;
  const isHinted =
    notes.length <= NOTES_OPENING &&
    hintsAt(OTHER_OUTINGS, text.replaceAll(nameIn(title), ''));
  return (
    !SHOW.test(`${title}\n${organizer}`) &&
    (isHinted || leansTo(OTHER_OUTINGS, text))
  );
}

function isAtOtherPlace({
  title,
  notes,
  location,
  organizer,
}: CalendarEvent): boolean {
  return (
    OTHER_PLACE.test(location) &&
    countSigns(MUSIC, `${title}\n${notes}\n${organizer}`) === 0
  );
}
