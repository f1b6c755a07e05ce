import {flat, IN_BRITAIN} from '../../../test/importing';
import {readTicketText} from './readTicketText';

const showsIn = text => readTicketText(text, IN_BRITAIN).map(flat);
const showIn = text => showsIn(text)[0];

const WHEN_AND_WHERE = '12 March 2027\nCorn Hall';
const TICKET = `Ada Vale\n${WHEN_AND_WHERE}`;

test.each([
  ['a code', 'QX-441B-20ZZ'],
  ['a barcode’s digits', '1200 3400 5600'],
  ['a heading of plain words', 'Next event'],
  ['a genre', 'Rock / Pop'],
  ['a company', 'Northern Concerts Ltd'],
  ['a seat', 'Ebene 3, Reihe 2'],
  ['a misread status bar', '9:41\nWillcon'],
])('%s above the artist is passed over', (_, line) => {
  expect(showIn(`${line}\n${TICKET}`).artist).toBe('Ada Vale');
});

test.each([
  ['in capitals with a year', 'ADA VALE TOUR 2027'],
  ['that reads like a sentence', 'Ada Vale - und dann kam der lange winter'],
  ['with a shop’s word', 'Ada Vale: The Thank You Tour'],
])('a tour %s is still a title', (_, title) => {
  expect(showIn(`${title}\n${WHEN_AND_WHERE}`).artist).toBe('Ada Vale');
});

test.each([
  [
    'a date tile mixed with its neighbours',
    'MAR\nAda Vale\n12\nFri\nCorn Hall',
  ],
  [
    'a form with no colons',
    'Event Ada Vale\nDate 12 March 2027\nVenue Corn Hall',
  ],
  [
    'a pasted table',
    'Event\tDate\tVenue\tTotal\nAda Vale\t12/03/2027\tCorn Hall\t£50',
  ],
  [
    'a wrapped text message',
    'Hi Ana, here are your tickets\nfor Ada Vale at Corn Hall on Fri\n12 March 2027',
  ],
  ['an invitation', 'See you at Corn Hall this Friday, March 12 for Ada Vale!'],
  ['an ordered item', '2 x Ticket: Ada Vale, 12.03.2027 Corn Hall'],
  ['misread dots and icons', 'Ada Vale\n12 March 2027\n© Corn Hall ¢ Leeds'],
  ['two promoters', `Radio 9 Presents & Otter Club Welcome\n${TICKET}`],
])('reads %s', (_, text) => {
  expect(showIn(text)).toMatchObject({
    artist: 'Ada Vale',
    venue: 'Corn Hall',
    date: '2027-03-12',
  });
});

test('a band can be named like a seat', () => {
  expect(showIn(`Block 44\n${WHEN_AND_WHERE}`).artist).toBe('Block 44');
});

test('in a list whose entries open with their date, the heading is no act', () => {
  const list =
    'Spring Diary\n12 March 2027\nAda Vale\nCorn Hall\n2 tickets\n19 March 2027\nMoth\nCorn Hall';

  expect(showsIn(list).map(show => show.artist)).toEqual(['Ada Vale', 'Moth']);
});

test.each([
  ['two labels and a colon', 'Einlass / Beginn:\n18:30 / 20:00'],
  [
    'a row of labels that it does not open',
    'DATE DOORS SHOW\n12/03/27 18:30 20:00',
  ],
  ['an unknown label beside it', 'Doors\nLights down\n18:30\n20:00'],
  ['a date before its word', '6:30pm, Fri 12 March (doors)'],
  ['a sentence', 'Les portes ouvriront à partir de 18h30.'],
])('finds a doors time with %s', (_, text) => {
  expect(showIn(text).doorsTime).toBe('18:30');
});

test.each([
  ['in a running order', '19:00 Doors\n19:45 Moth\n20:45 Ada Vale'],
  ['under a line-up’s heading', 'Line-up:\nAda Vale\nMoth'],
  [
    'inside a sentence',
    'It starts early, with support from Moth before the break.',
  ],
  ['before the words for it', 'Avec Moth en première partie'],
])('finds a support act %s', (_, text) => {
  expect(showIn(`${TICKET}\n${text}`).support).toEqual(['Moth']);
});

test('a sponsor’s line names no support act', () => {
  expect(
    showIn(`${TICKET}\nAvec le soutien de la Ville`).support,
  ).toBeUndefined();
});

test.each([
  [
    'after the times',
    `${TICKET}\nDoors 7pm\nShow 8pm\n1 Mill St, Dayton, OH 45402`,
  ],
  ['above the venue', 'Ada Vale\n12 March 2027\nDayton, OH\nCorn Hall'],
  [
    'where the foot names the venue again',
    `${TICKET}\nRow 1\nSeat 2\nCorn Hall Trust, 1 Mill St, Dayton, OH 45402`,
  ],
])('finds the city %s', (_, text) => {
  expect(showIn(text).city).toBe('Dayton');
});

test('a venue’s own mail gives its home town', () => {
  const mail = `We hope that you like Leeds.\n${TICKET}\nRow 1\nSeat 2\nBox Office, Leeds LS1 1AA`;

  expect(showIn(mail).city).toBe('Leeds');
});

test('a venue can sign at the foot of its mail', () => {
  const terms = 'No refunds\n'.repeat(10);

  expect(
    showIn(`Ada Vale\n12 March 2027\n${terms}Corn Hall, Leeds LS1 1AA`).venue,
  ).toBe('Corn Hall');
});

test('the house wins over its room', () => {
  expect(showIn('Zaal: Kleine Zaal\nLocatie: Vega').venue).toBe('Vega');
});

test('a Dutch date can have a short year', () => {
  expect(showIn('8 mrt 19').date).toBe('2019-03-08');
});

test('"3 days ago" is not in August', () => {
  expect(showsIn('3 days ago')).toEqual([]);
});
