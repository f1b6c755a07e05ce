import {flat, IN_BRITAIN} from '../../../test/importing';
import {readTicketText} from './readTicketText';

const showIn = text => flat(readTicketText(text, IN_BRITAIN)[0] ?? {});

test.each([
  [
    'after a colon in the subject',
    'Subject: Booking confirmed: Low\nVenue: Vega',
  ],
  [
    'under a subject with a number in groups',
    'Subject: Order confirmation: 1234-5678\nLow\nUsher Hall\n12 March 2027',
  ],
  [
    'in a host’s sentence',
    'We look forward to seeing you for Low at Usher Hall on 12 March 2027.',
  ],
  ['beside the event’s name', 'Event: Winter Warmer\nArtist: Low'],
  ['under a theatre’s label', 'Performance: Low\nVenue: Vega'],
  [
    'in a sentence after its date',
    'Join us on 12 March to hear Low at Usher Hall. Bring ID.',
  ],
  [
    'under an app’s heading',
    'Kommende Veranstaltungen\nLow\n12.03.2027\nStadthalle',
  ],
  ['under an app’s tabs', 'Próximos Pasados\nLow\n12/03/2027\nSala Sol'],
  ['under a site’s name', 'listings.fm\nLow\nUsher Hall\n12 March 2027'],
  [
    'under a postal address',
    'Billing address\nAna Ruiz\nLow\n12 March 2027\nUsher Hall',
  ],
  ['beside one button to buy', 'Low\nUsher Hall\n12 March 2027\nBuy tickets'],
  ['under a tour’s name', 'Long Way Tour\nLow\n12 March 2027\nCorn Hall'],
  [
    'that the ticket repeats',
    'Hey Daybreak\nLow\nCorn Hall\n12 March 2027\nLow - Standing',
  ],
  ['before a town', 'Low en Vigo\n12/03/2027\nSala Faro'],
  [
    'under a greeting',
    'Hi Ana, glad you came with Us.\nLow\nCorn Hall\n12 March 2027',
  ],
  ['above an unknown town', 'Hi Ana,\nLow\nVega, Ludlow\n12 March 2027'],
  ['under a weekday', 'MAR\n12\nFRI\nLow\nCorn Hall'],
  ['under misread icons', 'Wy ZN\nLow\n12 March 2027\nCorn Hall'],
  ['in a bare note', 'Low\nVega\n12 March 2027'],
])('finds the artist %s', (_, text) => {
  expect(showIn(text).artist).toBe('Low');
});

test.each([
  [
    'after the date, and not in a tour’s name',
    'My tickets\nLow\nHey Daybreak\n12 March 2027\nVega',
    'Vega',
  ],
  ['named after a seller', 'Low\n12 March 2027\nAXS Arena', 'AXS Arena'],
  [
    'with its postcode',
    'Low\nSalle Vega - 1 rue Haute 57000 Metz\n12/03/2027',
    'Salle Vega',
  ],
  ['before a price', 'Low | 12.03.2027 | Corn Hall | 25 €', 'Corn Hall'],
  [
    'in a table with a tour',
    'Event\nDate\nVenue\nLow\nDaybreak\n12 March 2027\nVega',
    'Vega',
  ],
  [
    'after a city with the same label',
    'Low\nOrt: Kiel\nSpielstätte: Vega',
    'Vega',
  ],
  [
    'with "at" in its name',
    'Low\n12 March 2027\nThe Dome at Castle Park',
    'The Dome at Castle Park',
  ],
  ['after a question', 'Low\nOù ? Vega', 'Vega'],
  [
    'above a town that sounds like one',
    'Low\nCorn Hall\nMenlo Park, CA\n12 March 2027',
    'Corn Hall',
  ],
  [
    'above a street with no telling word',
    'Low\nVega\nAm Hang 35\n24103 Kiel\n12.03.2027',
    'Vega',
  ],
  ['after "at"', 'Low\n12 March 2027\nat Vega', 'Vega'],
  [
    'under an age limit',
    'Low\n12 March 2027\nAges 18 +\nUsher Hall',
    'Usher Hall',
  ],
  [
    'named after a website',
    'Low\nShoes.com Arena\n12 March 2027',
    'Shoes.com Arena',
  ],
  [
    'in two scripts',
    'Low\n2027/3/12 開場18:00 / 開演19:00\nABCホール',
    'ABCホール',
  ],
])('finds a venue %s', (_, text, venue) => {
  expect(showIn(text).venue).toBe(venue);
});

test.each([
  '3/12(金)',
  'MAR\n12',
  '12\nMar\n2027',
  'Fri 12 Mar - Sat 13 Mar 2027',
])('%j is 12 March', date => {
  expect(showIn(`${date}\nLow\nUsher Hall`).date).toBe('2027-03-12');
});

test.each([
  'Doors:18:30',
  'Portes : 18 h 30',
  '6:30 PM – Doors 8 PM – Show',
  'Doors: 12/03/2027 18:30',
  'Einlass 12.03.2027, 18:30',
  'DOORS TICKET HOLDER\n18:30 Ana Ruiz',
  'Doors / Start\n18:30 / 20:00',
  '6:30PM開場 7:30PM開演',
])('the doors in %j open at 18:30', text => {
  expect(showIn(text).doorsTime).toBe('18:30');
});

test.each([
  ['a dated note', 'Notes\nBoiler Service\n12 March 2027\nRing Pat first'],
  ['a day pass', 'Day Ticket\nValid on 12/03/2027'],
  [
    'a match',
    'Tickets\nLeeds - Derby\n12 March 2027\nPremier League\nKick-off 15:00',
  ],
  ['a game between known teams', 'Cubs at Padres\n12 March 2027\nPetco Park'],
  [
    'a film',
    'Your cinema tickets\nFilm\nVertigo\n12 March 2027\nRegent Theatre',
  ],
  ['a resale', 'You sold your tickets!\nLow\n12 March 2027\nCorn Hall'],
  ['a restaurant', 'Osteria\n12 March 2027\n2 Guests, Garden Room'],
  ['a museum', 'My tickets\nToy Museum\n12 March 2027'],
  ['a parking space', 'Parking for Low\nWembley Stadium\n12 March 2027'],
  ['a newsletter', 'Low\nUsher Hall\n12 March 2027\nBuy tickets\nUnsubscribe'],
])('%s names no artist', (_, text) => {
  expect(showIn(text).artist).toBeUndefined();
});

test('one word of another topic may be a band’s name', () => {
  expect(showIn('Modern Baseball\nUsher Hall\n12 March 2027').artist).toBe(
    'Modern Baseball',
  );
});

test('a total is shared between its items', () => {
  expect(showIn('3 items\nTotal £60').priceMinor).toBe(2000);
});

test('a venue’s name can end in its city', () => {
  expect(showIn('Low\n12.03.2027\nAlte Werft Kiel').city).toBe('Kiel');
});

test('a sentence after "Where" is not a venue', () => {
  expect(
    showIn('Where: Look for it at the back of the shop.').venue,
  ).toBeUndefined();
});

test('a band that sounds like a venue is known by standing above the date', () => {
  expect(showIn('My tickets\nOtter Club\n12 March 2027\nVega')).toMatchObject({
    artist: 'Otter Club',
    venue: 'Vega',
  });
});

test('an estimated delivery is not the show’s date', () => {
  expect(
    showIn('Estimated delivery\n10 March 2027\nLow\nCorn Hall\n12 March 2027')
      .date,
  ).toBe('2027-03-12');
});

test('a label whose value was lost does not take the date', () => {
  expect(showIn('Low\nCorn Hall\nSeat\nFri 12 March 2027').date).toBe(
    '2027-03-12',
  );
});

test('a numbered door is not a doors time', () => {
  expect(showIn('Door 5, Row K').doorsTime).toBeUndefined();
});

test('a name with a number is no count of tickets', () => {
  expect(showIn('Tickets\nOtter 45\n12 March 2027\nCorn Hall').artist).toBe(
    'Otter 45',
  );
});

test('a city can stand above its venue', () => {
  expect(showIn('Low\nDaybreak\nKIEL\nWerfthalle\n12.03.2027')).toMatchObject({
    venue: 'Werfthalle',
    city: 'Kiel',
  });
});

test('a show after the total was not bought', () => {
  const order = 'Low\nCorn Hall\n12 March 2027\nTotal £50';

  expect(
    readTicketText(`${order}\nMoth\nCorn Hall\n19 March 2027`, IN_BRITAIN),
  ).toHaveLength(1);
});

test('a Japanese hour needs no minutes', () => {
  expect(showIn('16時開場 18時開演').doorsTime).toBe('16:00');
});

test('"mar." before a day and month is a Tuesday', () => {
  expect(showIn('mar. 12 oct. 2027').date).toBe('2027-10-12');
});

test('in a row of times, each word can follow its own', () => {
  expect(
    showIn('Low\nUsher Hall\n12 March 2027\n6:30PM Doors | 7:30PM Show')
      .doorsTime,
  ).toBe('18:30');
});
