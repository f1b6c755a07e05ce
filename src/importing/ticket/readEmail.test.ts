import {flat, IN_BRITAIN} from '../../../test/importing';
import {TICKET_TEXT} from '../../../test/tickets';
import {readEmail} from './readEmail';

const showsIn = (text, context = IN_BRITAIN) =>
  readEmail(text, context).map(flat);

test('reads a ticket that has no labels', () => {
  expect(showsIn(TICKET_TEXT)).toEqual([
    {
      artist: 'Big Thief',
      support: ['Laraaji'],
      venue: 'Usher Hall',
      city: 'Edinburgh',
      date: '2027-04-24',
      doorsTime: '19:00',
      priceMinor: 4250,
      currency: 'GBP',
    },
  ]);
});

test.each([
  [
    'German',
    'Veranstaltung: Low\nOrt: Vega\nTermin: 12. März 2027\nEinlass: 19 Uhr',
  ],
  [
    'French',
    'Événement : Low\nSalle : Vega\nvendredi 12 mars 2027\nOuverture des portes : 19h00',
  ],
  [
    'Spanish',
    'Evento: Low\nRecinto: Vega\nFecha: 12 de marzo de 2027\nApertura de puertas: 19:00 h',
  ],
  [
    'Dutch',
    'Evenement: Low\nLocatie: Vega\nvr 12 mrt. 2027\nZaal open: 19.00 uur',
  ],
  [
    'Japanese',
    '【公演名】Low\n【会場】Vega\n【公演日】2027年3月12日(金) 19:00開場 20:00開演',
  ],
])('reads %s', (_, text) => {
  expect(showsIn(text)).toEqual([
    {artist: 'Low', venue: 'Vega', date: '2027-03-12', doorsTime: '19:00'},
  ]);
});

test('an order for two shows gives both', () => {
  const text =
    'Low\nBarbican, London\nFri 12 Mar 2027\nSuede\nUsher Hall, Edinburgh\nSat 24 Apr 2027';

  expect(showsIn(text)).toMatchObject([
    {artist: 'Low', venue: 'Barbican', date: '2027-03-12'},
    {artist: 'Suede', venue: 'Usher Hall', date: '2027-04-24'},
  ]);
});

test('adverts under an order are not shows', () => {
  const text = `${TICKET_TEXT}\nYou may also like\nSuede\nAlbert Hall, Manchester\nSunday 25 April 2027`;

  expect(showsIn(text)).toHaveLength(1);
});

test('a missing year is the one in which the weekday fits', () => {
  expect(showsIn('Low\nBarbican, London\nThu 12 Mar')[0].date).toBe(
    '2026-03-12',
  );
});

test('the weekday settles day and month before the locale does', () => {
  expect(showsIn('Low\nBarbican, London\nTue 6/8/27')[0].date).toBe(
    '2027-06-08',
  );
});

test('a start time is not taken for doors', () => {
  expect(
    showsIn('Low\nBarbican, London\n12 March 2027 8pm')[0].doorsTime,
  ).toBeUndefined();
});

test.each([
  ['2 x Standing £30.00\nBooking fee £6.00\nTotal £66.00', 3000],
  ['2 x Standing £60.00\nTotal £66.00', 3000],
  ['3 tickets\nTotal £90', 3000],
  ['Total £90', undefined],
])('the price is for one ticket: %j', (lines, priceMinor) => {
  expect(showsIn(`Event: Low\n${lines}`)[0].priceMinor).toBe(priceMinor);
});

test('text with only a date gives only the date', () => {
  expect(showsIn('%%% ###\n12 March 2027')).toEqual([{date: '2027-03-12'}]);
});

test('a boarding pass gives nothing', () => {
  expect(
    showsIn('Boarding pass\nLondon Gatwick\n09 Jan 2027\nPassenger: A Smith'),
  ).toEqual([]);
});

test('JSON-LD wins over the printed text', () => {
  const html = `<script type="application/ld+json">{"@type": "EventReservation", "reservationFor": {"@type": "MusicEvent",
    "name": "Low", "startDate": "2027-03-12T23:30:00+09:00", "location": "Vega",}}</script><p>Event: Something else</p>`;

  expect(showsIn(html)).toEqual([
    {artist: 'Low', venue: 'Vega', date: '2027-03-12'},
  ]);
});

test('reads microdata', () => {
  const html = `<div itemscope itemtype="http://schema.org/MusicEvent"><meta itemprop="name" content="Low"><meta itemprop="startDate" content="2027-03-12"></div>`;

  expect(showsIn(html)).toEqual([{artist: 'Low', date: '2027-03-12'}]);
});

test.each([
  ['quoted-printable', 'Event: Bj=F6rk'],
  ['base64', Buffer.from('Event: Björk', 'latin1').toString('base64')],
  ['8bit', 'Event: Björk'],
])('decodes a saved message in %s Latin-1', (encoding, body) => {
  const message = `MIME-Version: 1.0\r\nContent-Type: text/plain; charset=iso-8859-1\r\nContent-Transfer-Encoding: ${encoding}\r\n\r\n${body}`;

  expect(showsIn(message)[0].artist).toBe('Björk');
});

test('a subject does not make a show of a page about a film', () => {
  const mail =
    'Subject: Your tickets: Lighthouse\nContent-Type: text/html\n\n<p>Lighthouse</p><p>IMAX, Screen 4</p>';

  expect(showsIn(mail)).toEqual([]);
});
