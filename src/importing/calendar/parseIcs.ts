import {TZDate} from '@date-fns/tz';
import ICAL from 'ical.js';
import {clockTimeOf, dayOf} from '../../domain/dates';
import {joinKnown} from '../../domain/words';
import type {CalendarEvent} from '../../services/calendar';
import {checkRowCount, parseOrRefuse} from '../limits';

type Component = InstanceType<typeof ICAL.Component>;

export function parseIcs(text: string): CalendarEvent[] {
  return parseOrRefuse('calendar file', () => {
    // Feeds leave out VALUE=DATE, without which the library expects a time.
    const mended = text
      .trim()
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
  const zone = textOf(calendar, 'x-wr-timezone');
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
    // A seller's own file often names the seller only as its maker.
    organizer: joinKnown(
      [
        event.getFirstProperty('organizer')?.toICALString(),
        textOf(calendar, 'prodid'),
      ],
      '\n',
    ),
  }));
}

function textOf(component: Component, property: string): string {
  return String(component.getFirstPropertyValue(property) ?? '');
}

/** A time in UTC is moved to the calendar's zone, or else the phone's. Any other is already local. */
function wallClockOf(start: string, zone: string): string {
  if (!start.endsWith('Z')) {
    return start.slice(0, 'yyyy-mm-ddThh:mm'.length);
  }
  const zoned = zone ? new TZDate(start, zone) : undefined;
  const moment =
    zoned && !Number.isNaN(zoned.getTime()) ? zoned : new Date(start);
  return `${dayOf(moment)}T${clockTimeOf(moment)}`;
}
