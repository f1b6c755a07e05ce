import {ADD_LINK, linkTo} from '../../src/domain/links';
import {billingApi} from '../../src/state/billingApi';
import {deleteConcert} from '../../src/storage/concerts/saveConcert';
import {GIG, runApp} from './phone';

const SHOWS = [
  {artist: 'Wolf Alice', date: '2026-11-22', rating: 4},
  {...GIG, date: '2027-01-15'},
  {artist: 'Squid', date: '2027-09-03'},
];

const TWO_IN_A_DAY = [
  {artist: 'Squid', date: '2027-01-15', setTime: '22:00'},
  {artist: 'Pulp', date: '2027-01-15', setTime: '15:00'},
];

test('they show the next show and the last, and open them', async () => {
  const {widget, ids} = await runApp({shows: SHOWS});

  expect(widget('NextShow')).toMatchObject({
    headline: 'In 8 days',
    title: 'Little Simz',
    detail: 'The O2, London',
    link: linkTo('concert', ids[1]),
  });
  expect(widget('LastShow')).toMatchObject({
    headline: '22 Nov 2026',
    title: 'Wolf Alice',
    detail: '★★★★',
    link: linkTo('concert', ids[0]),
  });
});

test.each([
  ['2027-01-08', 'In 7 days', 'Wolf Alice'],
  ['2027-01-14', 'Tomorrow', 'Wolf Alice'],
  ['2027-01-15', 'Tonight', 'Wolf Alice'],
  ['2027-01-16', 'In 230 days', 'Little Simz'],
  ['2027-06-01', expect.stringMatching(/^3 Sept? 2027$/), 'Little Simz'],
  ['2027-09-03', 'Tonight', 'Little Simz'],
  ['2027-09-04', 'No plans', 'Squid'],
])(
  'with the app closed, they are right at midnight on %s',
  async (day, headline, lastArtist) => {
    const phone = await runApp({shows: SHOWS});
    phone.stop();

    await phone.waitUntil(day, '00:00');

    expect(phone.widget('NextShow').headline).toEqual(headline);
    expect(phone.widget('LastShow').title).toBe(lastArtist);
  },
);

test('of two shows in a day, the earlier is the next show', async () => {
  const {widget} = await runApp({shows: TWO_IN_A_DAY});

  expect(widget('NextShow').title).toBe('Pulp');
});

test('of two shows in a day, the later becomes the last show', async () => {
  const phone = await runApp({shows: TWO_IN_A_DAY});
  phone.stop();

  await phone.waitUntil('2027-01-16', '00:00');

  expect(phone.widget('LastShow').title).toBe('Squid');
});

test('once the only show is deleted, the widget offers to add one', async () => {
  const phone = await runApp({shows: [GIG]});

  await phone.after(() => deleteConcert(phone.diary, phone.ids[0]));

  expect(phone.widget('NextShow')).toMatchObject({
    headline: 'No plans',
    link: ADD_LINK,
  });
});

test('on the free tier they are locked, and are given nothing from the diary', async () => {
  const phone = await runApp({shows: SHOWS, tier: 'free'});

  const faces = Object.values(phone.widgets.content).flat();

  expect(faces.map(({face}) => face.headline)).toEqual(['Locked', 'Locked']);
});

test.each([
  ['11:59', '15 Jan 2027'],
  ['12:00', 'Locked'],
])(
  'at %s on the trial’s last day, with the app closed, one reads "%s"',
  async (time, headline) => {
    const phone = await runApp({shows: SHOWS, tier: 'free'});
    await phone.after(() =>
      phone.store.dispatch(billingApi.endpoints.startTrial.initiate()),
    );
    phone.stop();

    await phone.waitUntil('2027-01-21', time);

    expect(phone.widget('LastShow').headline).toBe(headline);
  },
);
