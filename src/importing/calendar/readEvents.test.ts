import {anEvent} from '../../../test/fakes/FakeCalendar';
import {candidatesIn, IN_BRITAIN, NO_NAMES} from '../../../test/importing';
import {readEvents} from './readEvents';

async function judge(details, known = NO_NAMES) {
  const [candidate] = await readEvents(
    [anEvent({title: 'Low', ...details})],
    known,
    IN_BRITAIN,
  );
  return candidate;
}

test.each([
  [{title: 'Low (AXS)'}, 'AXS'],
  [{notes: 'https://www.seetickets.com/event/1'}, 'See Tickets'],
  [{organizer: 'mailto:orders@eventim.de'}, 'Eventim'],
])('a seller in %j ticks the event', async (details, seller) => {
  expect(await judge(details)).toMatchObject({
    group: 'new',
    reason: `Mentions ${seller}`,
  });
});

test.each([
  ['a seller inside a word', {notes: 'Ask Candice'}],
  ['a game of dice', {title: 'Games night', notes: 'bring dice'}],
  ['sport', {title: 'Leeds vs Derby', organizer: 'Ticketmaster'}],
  [
    'a game between two cities',
    {title: 'Denver Otters at Boston Pilots', organizer: 'AXS'},
  ],
  ['a call', {title: 'AXS', location: 'Zoom'}],
  ['travel', {title: 'Train to Leeds', notes: 'AXS tickets'}],
  [
    'a presale',
    {
      title: 'Low presale',
      start: '2026-05-01T09:00',
      organizer: 'Ticketmaster',
    },
  ],
  ['a chore', {title: 'Buy Low tickets', notes: 'ticketmaster.com'}],
])('%s is left out', async (_, details) => {
  expect(await judge(details)).toBeUndefined();
});

test('an artist from the diary is a maybe', async () => {
  expect(
    await judge({}, {...NO_NAMES, artists: new Set(['low'])}),
  ).toMatchObject({group: 'maybe'});
});

test('a show that is only tracked is a maybe', async () => {
  expect(await judge({notes: 'You might go. songkick.com'})).toMatchObject({
    group: 'maybe',
  });
});

const ics = (lines, calendarLines = '') =>
  `BEGIN:VCALENDAR\n${calendarLines}BEGIN:VEVENT\n${lines}\nEND:VEVENT\nEND:VCALENDAR\n`;

test.each([
  ['DTSTART:20270312', ''],
  [
    'DTSTART:20270311T200000Z',
    'BEGIN:VTIMEZONE\nTZID:Asia/Tokyo\nEND:VTIMEZONE\n',
  ],
  ['DTSTART;TZID=Asia/Tokyo:20270312T010000', ''],
  ['DTSTART:20270313T040000Z', ''],
  ['DTSTART:20270311T200000Z', 'X-WR-TIMEZONE:Asia/Tokyo\n'],
])('a calendar file’s %s falls on its local day', async (start, zone) => {
  const [{show}] = await candidatesIn(
    'a.ics',
    ics(`${start}\nSUMMARY:Low\nURL:https://dice.fm/1`, zone),
  );

  expect(show.date).toBe('2027-03-12');
});

test('a calendar file accounts for an event that is not a show', async () => {
  expect(
    await candidatesIn(
      'a.ics',
      ics('DTSTART:20270312T090000\nSUMMARY:Dentist'),
    ),
  ).toMatchObject([{group: 'skipped', reason: 'Does not look like a show'}]);
});

test.each([
  ['new', {title: 'Low gig'}],
  ['new', {title: 'Low (3 tickets) - Usher Hall'}],
  ['new', {notes: 'Their songs are in many a film. dice.fm'}],
  ['new', {location: 'Vega', notes: 'Support from Moth'}],
  ['new', {location: 'Harbour Music Hall'}],
  ['new', {title: 'Late Lunch Brigade', organizer: 'Eventim'}],
  ['new', {location: 'Vega, Kiel', notes: 'Indie aus Duluth'}],
  ['new', {location: 'Vega, Kiel', notes: 'Reihe 4'}],
  ['new', {title: 'Low 🎸'}],
  ['new', {title: 'Ada Vale', location: 'Corn Arena'}],
  [
    'new',
    {
      title: 'Toy Museum',
      notes: 'The rock band play songs from their album. axs.com',
    },
  ],
  ['maybe', {title: 'Help with chairs', location: 'Village Hall'}],
  ['maybe', {title: 'Blood donation', location: 'Corn Arena'}],
  ['maybe', {title: 'Chorprobe', location: 'Aula', notes: 'Einlass 19:00'}],
  ['maybe', {title: 'Oper: Der Turm', organizer: 'Eventim'}],
  ['maybe', {location: 'Corn Playhouse, Leeds', notes: '2 tickets'}],
  [
    'maybe',
    {location: 'Salle Vega', notes: '2 billets. Mise en scène : A. Val'},
  ],
  ['maybe', {title: 'Nineties Trivia', organizer: 'Eventim'}],
  ['maybe', {title: 'Meet Ana', location: 'AXS Arena'}],
  ['maybe', {location: 'Library Hall', organizer: 'Eventbrite'}],
  ['maybe', {title: 'AXS refund due'}],
  ['maybe', {title: 'Lift to the concert hall', location: 'Home'}],
  ['maybe', {title: 'School concert', location: 'Main Hall'}],
  ['maybe', {title: 'Ausstellung Klimt', organizer: 'Eventim'}],
])('an evening event is %s with %j', async (group, details) => {
  expect(await judge({start: '2026-05-01T19:30', ...details})).toMatchObject({
    group,
  });
});

test.each([
  ['name', '', 'X-WR-CALNAME:Our gigs\n'],
  ['category', '\nCATEGORIES:Konzerte', ''],
])(
  'a calendar file’s %s can say that an event is a concert',
  async (_, eventLine, calendarLine) => {
    expect(
      await candidatesIn(
        'a.ics',
        ics(`DTSTART:20270312\nSUMMARY:Low${eventLine}`, calendarLine),
      ),
    ).toMatchObject([{group: 'new', reason: 'Is listed among concerts'}]);
  },
);

test('a feed’s HTML entities are decoded', async () => {
  const {show} = await judge({title: 'Salt &amp; Ash', organizer: 'AXS'});

  expect(show.artist).toBe('Salt & Ash');
});

test('a location can start with its city', async () => {
  const {show} = await judge({location: 'Kiel, Pumpwerk', organizer: 'AXS'});

  expect(show.venue).toMatchObject({name: 'Pumpwerk', city: 'Kiel'});
});

test('a category can say that an event is not music', async () => {
  expect(
    await candidatesIn(
      'a.ics',
      ics(
        'DTSTART:20270312\nSUMMARY:Ada Vale (AXS)\nCATEGORIES:Evening,Comedy',
      ),
    ),
  ).toMatchObject([{group: 'maybe'}]);
});

test('a word deep in a blurb does not make a show something else', async () => {
  const notes = `axs.com ${'They are loud. '.repeat(30)} They met at a workshop.`;

  expect(await judge({notes})).toMatchObject({group: 'new'});
});

test('a line-up in the notes gives the support acts', async () => {
  const {show} = await judge({notes: 'Line-up: Low, Moth', organizer: 'AXS'});

  expect(show.acts).toMatchObject([{name: 'Moth'}]);
});

test('a blurb that starts with "With" names no support act', async () => {
  const {show} = await judge({
    notes: 'With three albums out, they return',
    organizer: 'AXS',
  });

  expect(show.acts).toBeUndefined();
});

test('a seller on a morning with no place is a maybe', async () => {
  expect(
    await judge({start: '2026-05-01T09:00', notes: 'axs.com'}),
  ).toMatchObject({group: 'maybe'});
});

test('the venue can be a line of the notes', async () => {
  const {show} = await judge({notes: 'Corn Hall, Dayton, OH\naxs.com'});

  expect(show.venue).toMatchObject({name: 'Corn Hall', city: 'Dayton'});
});

test('a name under the headliner’s in the notes is a support act', async () => {
  const {show} = await judge({notes: 'Low\nMoth\naxs.com'});

  expect(show.acts).toMatchObject([{name: 'Moth'}]);
});

test('an artist that the notes label wins over the title', async () => {
  const {show} = await judge({
    title: 'Daybreak',
    notes: 'Artist: Low\naxs.com',
  });

  expect(show.artist).toBe('Low');
});
