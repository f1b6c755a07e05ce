import type {
  CalendarEvent,
  CalendarSource,
  DateWindow,
} from '../../src/services/calendar';

export function anEvent(details: Partial<CalendarEvent>): CalendarEvent {
  return {
    id: details.title ?? 'event',
    title: '',
    start: '2026-11-22T19:30',
    location: '',
    notes: '',
    organizer: '',
    ...details,
  };
}

/** Three shows, one that may be, and four events that are not. */
export const FIXED_EVENTS = [
  anEvent({
    title: 'Big Thief - Somersault Slide Tour',
    start: '2027-04-24T19:30',
    location: 'O2 Apollo, Stockport Rd, Manchester M12 6AP',
    notes: 'Doors 7pm\nhttps://www.ticketmaster.co.uk/event/1',
  }),
  anEvent({
    title: 'Parallel Lines presents: Alvvays w/ Girl Scout',
    start: '2026-06-05T20:00',
    location: 'Troxy, London',
    notes: 'Your ticket is in the DICE app. £27.50 each',
  }),
  anEvent({
    title: 'Caribou',
    start: '2019-10-12',
    location: 'Paradiso, Amsterdam',
    organizer: 'noreply@paylogic.com',
  }),
  anEvent({
    title: 'The Beths',
    start: '2025-09-20T20:00',
    location: 'Albert Hall, Manchester',
  }),
  anEvent({
    title: 'Arsenal v Chelsea',
    start: '2026-03-01T16:30',
    location: 'Emirates Stadium',
    organizer: 'Ticketmaster',
  }),
  anEvent({
    title: 'Robyn presale',
    start: '2026-02-04T09:00',
    notes: 'ticketmaster.co.uk',
  }),
  anEvent({title: 'Flight to Amsterdam', start: '2019-10-11T18:05'}),
  anEvent({title: 'Dentist', start: '2026-05-12T09:30'}),
];

export class FakeCalendar implements CalendarSource {
  events = FIXED_EVENTS;
  access: 'unasked' | 'granted' | 'denied' = 'unasked';
  /** What the user says to the system's prompt. */
  answer: 'granted' | 'denied' = 'granted';
  readonly windowsRead: DateWindow[] = [];

  async isAccessDenied(): Promise<boolean> {
    return this.access === 'denied';
  }

  async requestAccess(): Promise<'granted' | 'denied'> {
    if (this.access === 'unasked') {
      this.access = this.answer;
    }
    return this.access;
  }

  async readEvents(window: DateWindow): Promise<CalendarEvent[]> {
    if (this.access !== 'granted') {
      throw new Error('No access to the calendar.');
    }
    this.windowsRead.push(window);
    return eventsIn(window, this.events);
  }
}

export function eventsIn(
  {from, until}: DateWindow,
  events: CalendarEvent[],
): CalendarEvent[] {
  return events.filter(({start}) => start >= from && start < until);
}
