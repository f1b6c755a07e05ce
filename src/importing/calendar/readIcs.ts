import {chunk, compact} from 'es-toolkit/array';
import {mapInSlices} from '../../domain/mapInSlices';
import type {CalendarEvent} from '../../services/calendar';
import {firstKnown, type Candidate, type ReadContext} from '../found';
import {checkRowCount} from '../limits';
import type {KnownNames} from './weighSigns';
import {parseIcs} from './parseIcs';
import {dayOfEvent, keyOfEvent, readEvents} from './readEvents';

const EVENTS_PER_PART = 200;
const CALENDAR_START = '\nBEGIN:VCALENDAR';
const EVENT_START = '\nBEGIN:VEVENT';
const EVENT_END = '\nEND:VEVENT';
const ZONE_START = '\nBEGIN:VTIMEZONE';
const ZONE_NAME = '\nX-WR-TIMEZONE';

/** Unlike a scan, a file accounts for the events that were left out. */
export async function readIcs(
  text: string,
  known: KnownNames,
  context: ReadContext,
): Promise<Candidate[]> {
  const events = await parseInParts(text);
  const shows = await readEvents(events, known, context);
  const showKeys = new Set(shows.map(show => show.key));
  const others = await mapInSlices(events, event =>
    showKeys.has(keyOfEvent(event)) ? undefined : leftOut(event),
  );
  return [...shows, ...compact(others)];
}

function leftOut(event: CalendarEvent): Candidate {
  return {
    key: keyOfEvent(event),
    show: firstKnown({artist: event.title, date: dayOfEvent(event)}),
    group: 'skipped',
    reason: 'Does not look like a show',
  };
}

/** The parser cannot pause, so it gets a long calendar as many short ones. */
async function parseInParts(text: string): Promise<CalendarEvent[]> {
  checkRowCount(text.split(EVENT_START).length - 1);
  const parts = splitBefore(text, CALENDAR_START).flatMap(splitCalendar);
  const events = await mapInSlices([...parts.entries()], ([index, part]) =>
    // An id is unique only within its part.
    parseIcs(part).map(event => ({...event, id: `${index} ${event.id}`})),
  );
  return events.flat();
}

/** Each part keeps all that surrounds the events, such as the calendar's name and time zone. */
function splitCalendar(calendar: string): string[] {
  const start = calendar.indexOf(EVENT_START);
  const end = calendar.lastIndexOf(EVENT_END) + EVENT_END.length;
  if (start < 0 || end <= start) {
    return [calendar];
  }
  const body = calendar.slice(start, end);
  // A calendar that names no zone goes by those that it defines, and only one part would get this one.
  if (body.includes(ZONE_START) && !calendar.includes(ZONE_NAME)) {
    return [calendar];
  }
  return chunk(splitBefore(body, EVENT_START), EVENTS_PER_PART).map(
    events => calendar.slice(0, start) + events.join('') + calendar.slice(end),
  );
}

function splitBefore(text: string, mark: string): string[] {
  return text
    .split(mark)
    .map((part, index) => (index > 0 ? mark + part : part));
}
