import fc from 'fast-check';
import Papa from 'papaparse';
import {IN_BRITAIN, NO_NAMES, read} from '../../test/importing';
import {damaged, oddLine, oddObject, oddText} from '../../test/oddInputs';
import {aPass, aWorkbook} from '../../test/tickets';
import {parseCoordinates} from '../domain/coordinates';
import {parsePrice} from '../domain/money';
import {Refusal} from '../domain/Refusal';
import {parseSetlist} from '../domain/setlist';
import {readEvents} from './calendar/readEvents';
import {COLUMNS} from './history/columns';
import {readTable} from './history/readTable';
import {checkCandidates} from './review';
import {readTicketText} from './ticket/readTicketText';
import {readTimetable} from './timetable/readTimetable';

/** Takes a file as far as its preview. */
const previewing = name => async content => {
  const {table, layout, candidates = []} = await read(name, content);
  await checkCandidates(
    table ? await readTable(table, layout, IN_BRITAIN) : candidates,
  );
};
const readingTimetable = text =>
  readTimetable(
    text,
    {startDate: '2027-03-12', endDate: '2027-03-14'},
    '2027-03-12',
  );

const few = item => fc.array(item, {maxLength: 4});
/** Puts an odd line in place of each question mark. */
const filledIn = template =>
  fc
    .tuple(
      ...template.split('?').map(part => oddLine.map(line => [part, line])),
    )
    .map(parts => parts.flat().slice(0, -1).join(''));

const rows = fc
  .tuple(
    fc.shuffledSubarray(Object.keys(COLUMNS), {minLength: 8}),
    few(fc.array(oddLine, {minLength: 6, maxLength: 9})),
  )
  .map(([header, body]) => [header, ...body]);
const event = fc.record({
  id: oddLine,
  title: oddLine,
  start: oddLine,
  location: oddLine,
  notes: oddText,
  organizer: fc.constantFrom('', 'AXS'),
});
const passField = oddObject('key label value currencyCode');
const pass = oddObject('description organizationName relevantDate', {
  semantics: oddObject('eventName venueName eventStartDate performerNames', {
    totalPrice: oddObject('amount currencyCode'),
  }),
  eventTicket: fc.record({
    primaryFields: few(passField),
    backFields: few(passField),
  }),
});
const markup = oddObject('price totalPrice priceCurrency numSeats', {
  reservationFor: oddObject('name startDate doorTime performer location', {
    '@type': fc.constant('MusicEvent'),
  }),
}).map(
  order =>
    `<script type="application/ld+json">${JSON.stringify(order)}</script>`,
);
const setlistFm = oddObject('eventDate sets', {
  artist: oddObject('name'),
  venue: oddObject('name city'),
});

test.each([
  ['any bytes', fc.uint8Array({size: 'medium'}), previewing('a')],
  ['pasted text', oddText, previewing('')],
  ['a ticket’s text', oddText, text => readTicketText(text, IN_BRITAIN)],
  [
    'a saved e-mail',
    filledIn('Subject: ?\nDate: ?\nContent-Type: text/html\n\n<p>?<p>?'),
    previewing('a.eml'),
  ],
  ['JSON-LD', markup, previewing('a.html')],
  [
    'microdata',
    filledIn(
      '<div itemscope itemtype="Event"><p itemprop="name">?<p itemprop="startDate">?<p itemprop="location">?',
    ),
    previewing('a.html'),
  ],
  ['a pass', pass, fields => previewing('a.pkpass')(aPass(fields))],
  ['a damaged pass', damaged(aPass()), previewing('a.pkpass')],
  [
    'calendar events',
    few(event),
    async events =>
      checkCandidates(await readEvents(events, NO_NAMES, IN_BRITAIN)),
  ],
  [
    'a calendar file',
    filledIn(
      'BEGIN:VCALENDAR\nX-WR-TIMEZONE:?\nBEGIN:VEVENT\nURL:dice.fm\nDTSTART:?\nSUMMARY:?\nLOCATION:?\nEND:VEVENT\nEND:VCALENDAR',
    ),
    previewing('a.ics'),
  ],
  ['a CSV file', rows, table => previewing('a.csv')(Papa.unparse(table))],
  ['a CSV file with no header', oddText, previewing('a.csv')],
  ['a workbook', rows, table => previewing('a.xlsx')(aWorkbook(table))],
  [
    'a damaged workbook',
    damaged(
      aWorkbook([
        ['Artist', 'Date'],
        ['Low', 2018],
      ]),
    ),
    previewing('a.xlsx'),
  ],
  [
    'setlist.fm JSON',
    few(setlistFm),
    setlists => previewing('a.json')(JSON.stringify(setlists)),
  ],
  ['a pasted timetable', oddText, readingTimetable],
  [
    'a Clashfinder file',
    filledIn('// Start\n2027/03/12 19:00?,2027/03/12 ?,?,?\n?'),
    readingTimetable,
  ],
  ['a setlist', oddText, parseSetlist],
  [
    'a price',
    fc.tuple(oddLine, fc.constantFrom('GBP', 'JPY', 'KWD', 'constructor')),
    ([text, currency]) => parsePrice(text, currency),
  ],
  ['coordinates', oddLine, parseCoordinates],
])('reading %s throws nothing but a refusal', (_, inputs, reader) =>
  fc.assert(
    fc.asyncProperty(inputs, async input => {
      try {
        await reader(input);
      } catch (error) {
        if (!(error instanceof Refusal)) {
          throw error;
        }
      }
    }),
    {seed: 3, numRuns: 200},
  ),
);
