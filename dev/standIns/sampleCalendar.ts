import {delay} from 'es-toolkit/promise';
import type {CalendarSource} from '../../src/services/calendar';
import {anEvent, eventsIn, FIXED_EVENTS} from '../../test/fakes/FakeCalendar';
import {isDenied} from '../preview/conditions';

/** Long enough to see the progress bar and to cancel. */
const YEAR_READ_MS = 150;

const EVENTS = [
  ...FIXED_EVENTS,
  ...[
    [
      '2026-08-14T19:00',
      'Little Simz',
      'Piece Hall, Halifax',
      'seetickets.com',
    ],
    [
      '2025-03-08T20:00',
      'Konzert: Bilderbuch',
      'Columbiahalle, Berlin',
      'Einlass 19 Uhr, 1 Ticket 48,90 €, eventim.de',
    ],
    [
      '2024-11-02T19:30',
      'Khruangbin @ Eventim Apollo',
      'London',
      'AXS Mobile ID',
    ],
    [
      '2024-05-18T20:00',
      'Mitski with special guest Miya Folick',
      'Usher Hall, Edinburgh',
      'gigsandtours.com',
    ],
    ['2023-07-01T17:00', 'Pulp', 'Finsbury Park, London', 'Ticketmaster order'],
    ['2022-09-16T19:30', 'Sam’s band', 'The Deaf Institute, Manchester', ''],
    [
      '2022-04-09T19:30',
      'IDLES + Wunderhorse',
      'Barrowland Ballroom, Glasgow',
      'ticketweb.uk',
    ],
    [
      '2018-06-02T19:00',
      'An Evening with The National',
      'Castlefield Bowl, Manchester',
      'songkick.com',
    ],
    [
      '2018-02-10T19:30',
      'St. Vincent: Fear the Future Tour',
      'O2 Academy, Leeds',
      'livenation.co.uk',
    ],
    [
      '2017-10-21T19:30',
      'Slowdive',
      'Albert Hall, Manchester',
      'wegottickets.com',
    ],
  ].map(([start, title, location, notes]) =>
    anEvent({start, title, location, notes}),
  ),
];

export const sampleCalendar: CalendarSource = {
  isAccessDenied: async () => isDenied('calendar'),
  requestAccess: async () => (isDenied('calendar') ? 'denied' : 'granted'),
  async readEvents(window) {
    await delay(YEAR_READ_MS);
    return eventsIn(window, EVENTS);
  },
};
