import ICAL from 'ical.js';
import {joinKnown} from '../../domain/words';
import type {CalendarEvent} from '../../services/calendar';
import {checkRowCount, parseOrRefuse} from '../limits';
import {readTimestamp} from '../text/timestamps';

type Component = InstanceType<typeof ICAL.Component>;

export function parseIcs(text: string): CalendarEvent[] {
  return parseOrRefuse('calendar file', () => {
    // The library takes no spaces after a value, and expects a time where a feed leaves out VALUE=DATE.
    const mended = text
      .trim()
      .replace(/\r\n?/g, '\n')
      .replace(/(?<![ \t])[ \t]+\n(?![ \t])/g, '\n')
      .replace(/^DTSTART:(?=\d{8}\s*$)/gm, 'DTSTART;VALUE=DATE:');
    const parsed = ICAL.parse(mended);
    const calendars: unknown[][] =
      typeof parsed[0] === 'string' ? [parsed] : parsed;
    return calendars.flatMap(calendar =>
      eventsOf(new ICAL.Component(calendar)),
    );
  });
}

function eventsOf(calendar: Component): CalendarEvent[] {
  const zone = zoneOf(calendar);
  const events = calendar.getAllSubcomponents('vevent');
  checkRowCount(events.length);
  return events.map((event, index) => ({
    id: `${index} ${textOf(event, 'uid')}`,
    title: joinKnown(
      [
        textOf(event, 'summary'),
        textOf(event, 'status') === 'CANCELLED' && '(cancelled)',
      ],
      ' ',
    ),
    start: wallClockOf(
      String(event.getFirstProperty('dtstart')?.toJSON()[3] ?? ''),
      zone,
    ),
    location: textOf(event, 'location'),
    notes: joinKnown(
      [textOf(event, 'description'), textOf(event, 'url')],
      '\n',
    ),
    // A seller's own file often names the seller only as its maker, and a list of concerts says so only in its name or categories.
    organizer: joinKnown(
      [
        event.getFirstProperty('organizer')?.toICALString(),
        textOf(calendar, 'prodid'),
        textOf(calendar, 'x-wr-calname'),
        event
          .getAllProperties('categories')
          .flatMap(property => property.getValues())
          .join(', '),
      ],
      '\n',
    ),
  }));
}

/** A calendar that names no zone of its own may still define just one. */
function zoneOf(calendar: Component): string {
  const [defined, another] = calendar.getAllSubcomponents('vtimezone');
  return (
    textOf(calendar, 'x-wr-timezone') ||
    (defined && !another ? textOf(defined, 'tzid') : '')
  );
}

function textOf(component: Component, property: string): string {
  return String(component.getFirstPropertyValue(property) ?? '');
}

/** A time in UTC is moved to the calendar's zone, or else the phone's. Any other is already local. */
function wallClockOf(start: string, zone: string): string {
  if (!start.endsWith('Z')) {
    return start.slice(0, 'yyyy-mm-ddThh:mm'.length);
  }
  const {date, time} = readTimestamp(start, zone);
  return `${date}T${time}`;
}
