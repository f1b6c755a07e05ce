import {flat, IN_BRITAIN} from '../../../test/importing';
import {aPass, PASS_FIELDS} from '../../../test/tickets';
import {readPass} from './readPass';

const showIn = (...pass) => flat(readPass(aPass(...pass), IN_BRITAIN));

test('reads the fields of a pass', () => {
  expect(showIn()).toEqual({
    artist: 'Big Thief',
    venue: 'Usher Hall',
    city: 'Edinburgh',
    date: '2027-04-24',
  });
});

test('semantic tags win over fields', () => {
  expect(
    showIn({...PASS_FIELDS, semantics: {performerNames: ['Low', 'Suede']}}),
  ).toMatchObject({artist: 'Low', support: ['Suede']});
});

test('accepts a byte order mark and trailing commas', () => {
  expect(
    showIn('\uFEFF{"eventTicket": {"primaryFields": [{"value": "Low",},],},}')
      .artist,
  ).toBe('Low');
});

test('looks values up in UTF-16 strings', () => {
  const strings = new Uint8Array(
    Buffer.from('\uFEFF"t1" = "Björk";', 'utf16le'),
  );

  expect(
    showIn(
      {eventTicket: {primaryFields: [{value: 't1'}]}},
      {'en.lproj/pass.strings': strings},
    ).artist,
  ).toBe('Björk');
});

test('refuses a boarding pass', () => {
  expect(() => showIn({boardingPass: {}})).toThrow('not an event ticket');
});

const withFields = (...primaryFields) => ({primaryFields});

test('reads a generic pass that names an event', () => {
  expect(
    showIn({generic: withFields({label: 'Artist', value: 'Low'})}).artist,
  ).toBe('Low');
});

test('refuses a generic pass that names none', () => {
  expect(() =>
    showIn({generic: withFields({label: 'Member', value: 'Ana'})}),
  ).toThrow('not an event ticket');
});

const FROM_MUSEUM = {...PASS_FIELDS, organizationName: 'Design Museum'};

test('refuses a museum’s pass', () => {
  expect(() => showIn(FROM_MUSEUM)).toThrow('another kind of event');
});

test('reads a museum’s pass for a concert', () => {
  expect(showIn({...FROM_MUSEUM, description: 'Concert ticket'}).artist).toBe(
    'Big Thief',
  );
});

test('a kind of ticket in the main field is not an artist', () => {
  expect(
    showIn({eventTicket: withFields({value: 'General Admission'})}).artist,
  ).toBeUndefined();
});

test('a field with two labels holds the first one’s value first', () => {
  const times = {label: 'Doors / Show', value: '18:30 / 20:00'};

  expect(showIn({eventTicket: withFields(times)}).doorsTime).toBe('18:30');
});

test('the main field’s label can be the venue', () => {
  const main = {key: 'event', label: 'The Old Mill', value: 'Low'};

  expect(showIn({eventTicket: withFields(main)}).venue).toBe('The Old Mill');
});

test('the label over a tour’s name can be the artist', () => {
  const main = {key: 'event', label: 'Low', value: 'Long Way World Tour'};
  const venue = {key: 'venue', value: 'Vega'};

  expect(showIn({eventTicket: withFields(main, venue)}).artist).toBe('Low');
});

test('the artist can stand beside the logo', () => {
  expect(showIn({logoText: 'Low', eventTicket: {}}).artist).toBe('Low');
});

test('the last word of a key says what a field holds', () => {
  const type = {key: 'eventType', value: 'Rock'};
  const name = {key: 'eventName', value: 'Low'};

  expect(showIn({eventTicket: withFields(type, name)}).artist).toBe('Low');
});

test('an order’s total is not a ticket’s price', () => {
  const total = {key: 'price', label: 'Order total', value: '£50'};

  expect(showIn({eventTicket: withFields(total)}).priceMinor).toBeUndefined();
});

test('a hall that issues a pass is its venue', () => {
  expect(
    showIn({
      organizationName: 'Corn Hall',
      eventTicket: withFields({value: 'Low'}),
    }).venue,
  ).toBe('Corn Hall');
});

test('a venue can be the label of its city', () => {
  const place = {key: 'venue', label: 'Vega', value: 'Dayton, OH'};

  expect(showIn({eventTicket: {secondaryFields: [place]}})).toMatchObject({
    venue: 'Vega',
    city: 'Dayton',
  });
});

test('the performer that the event is named after is the artist', () => {
  const semantics = {eventName: 'Low Live', performerNames: ['Ash', 'Low']};

  expect(showIn({eventTicket: {}, semantics}).artist).toBe('Low');
});

test('a start in UTC is moved to the pass’s zone', () => {
  const eventStartDateInfo = {
    date: '2027-03-11T20:00:00Z',
    timeZone: 'Asia/Tokyo',
  };

  expect(showIn({eventTicket: {}, semantics: {eventStartDateInfo}}).date).toBe(
    '2027-03-12',
  );
});

test('the relevant date settles the order of day and month', () => {
  expect(
    showIn({
      relevantDate: '2027-03-12T20:00-05:00',
      eventTicket: withFields({label: 'Date', value: '03/12/2027'}),
    }).date,
  ).toBe('2027-03-12');
});

test('a date in the small print is not the show’s', () => {
  const eventTicket = {
    ...withFields({label: 'Date', value: '12/03/2027'}),
    backFields: [{value: 'Swaps open on Friday 5 March 2027 10:00'}],
  };

  expect(showIn({eventTicket}).date).toBe('2027-03-12');
});

test('an event’s field can hold the whole bill', () => {
  const bill = {key: 'event', value: 'Acme presents\nLow\nDaybreak\n+ Moth'};

  expect(showIn({eventTicket: withFields(bill)})).toMatchObject({
    artist: 'Low',
    support: ['Moth'],
  });
});

const withBeside = field => ({eventTicket: withFields({value: 'Low'}, field)});

test('a field labelled "With" is the support', () => {
  expect(showIn(withBeside({label: 'WITH', value: 'Moth'})).support).toEqual([
    'Moth',
  ]);
});

test('"Wo" over a name is a question, and not a Wednesday', () => {
  expect(showIn(withBeside({label: 'Wo', value: 'Vega'})).venue).toBe('Vega');
});

test('a presale pass is no newsletter', () => {
  expect(showIn(withBeside({label: 'Type', value: 'Presale'})).artist).toBe(
    'Low',
  );
});
