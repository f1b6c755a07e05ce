import {fireEvent, screen} from '@testing-library/react-native';
import {range} from 'es-toolkit/math';
import {
  choose,
  meanwhile,
  mountApp,
  openTab,
  tap,
  type,
} from '../../../test/app';
import {allShows, openDiary} from '../../../test/diary';
import {addFestival, aSet, FRIDAY, SATURDAY, SUNDAY} from '../../../test/plans';
import {clockTimeAt, momentOf} from '../../domain/dates';
import {readFestivals} from '../../storage/festivals/readFestivals';

const LATE_SETS = [
  aSet('Bicep', '00:30-01:30'),
  aSet('Four Tet', '01:15-02:30', {stage: 'Far Out'}),
];

async function openFestival({
  sets = LATE_SETS,
  shows = [],
  isSubscriber = true,
} = {}) {
  const phone = await openDiary({shows});
  await addFestival(phone.diary, sets);
  phone.services.clock.set(momentOf(SATURDAY, '00:45'));
  phone.services.billing.isSubscriber = isSubscriber;
  await mountApp(phone.services);
  await openTab('Plan');
  await tap(/^Green Man/);
  return phone;
}

const toggle = name =>
  meanwhile(() => fireEvent.press(screen.getByRole('checkbox', {name})));

async function seeSets(...artists) {
  const phone = await openFestival();
  await choose('Line-up');
  for (const artist of artists) {
    await toggle(`Seen ${artist}`);
    await choose('Fan');
  }
  return phone;
}

test('at 00:45 the timetable opens on the night before, with its now line', async () => {
  await openFestival();

  expect(screen.getByRole('radio', {name: 'Fri 20'})).toBeChecked();
  expect(screen.getByLabelText('Now, 00:45')).toBeVisible();
});

test('my plan says what is on now and next', async () => {
  await openFestival();
  await choose('Line-up');
  await toggle('Plan Bicep');
  await toggle('Plan Four Tet');

  await choose('My plan');

  expect(
    screen.getByLabelText('Now: Bicep, Mountain · until 01:30'),
  ).toBeVisible();
  expect(
    screen.getByLabelText('Next: Four Tet, Far Out · in 30 min'),
  ).toBeVisible();
});

test('an act that the diary knows is logged in one tap', async () => {
  const {diary} = await openFestival({shows: [{artist: 'Bicep'}]});
  await choose('Line-up');

  await toggle('Seen Bicep');

  expect((await allShows(diary))[1]).toMatchObject({
    artist: 'Bicep',
    date: FRIDAY,
  });
});

describe('a set on a day still to come', () => {
  const sets = [aSet('Squid', '19:00-20:00', {day: SUNDAY})];

  test('has no tick in the line-up', async () => {
    await openFestival({sets});

    await choose('Line-up');

    expect(screen.getByRole('checkbox', {name: 'Plan Squid'})).toBeVisible();
    expect(screen.queryByRole('checkbox', {name: 'Seen Squid'})).toBeNull();
  });

  test('cannot be marked as seen from its sheet', async () => {
    await openFestival({sets});
    await choose('Line-up');

    await tap(/^Squid/);

    expect(screen.getByRole('button', {name: 'Edit set'})).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Mark as seen'})).toBeNull();
  });
});

test('a set with no day can be put only on a day that has come', async () => {
  await openFestival({sets: [aSet('Squid')]});
  await choose('Line-up');

  await toggle('Seen Squid');

  expect(screen.getByRole('radio', {name: 'Sat 21'})).toBeVisible();
  expect(screen.queryByRole('radio', {name: 'Sun 22'})).toBeNull();
});

test.each([
  ['Keep it', 1],
  ['Unmark and delete', 0],
])('unmarking asks first: %s', async (answer, showCount) => {
  const {diary} = await seeSets('Bicep');

  await toggle('Seen Bicep');
  await tap(answer);

  expect(await allShows(diary)).toHaveLength(showCount);
});

test('the Diary folds seen sets into a card that opens', async () => {
  await seeSets('Bicep', 'Four Tet');
  await tap('Back');
  await openTab('Diary');

  await tap(/^Green Man, .*2 sets/);

  expect(screen.getByRole('button', {name: /^Bicep/})).toBeVisible();
});

test('deleting a festival keeps its logged sets unless told otherwise', async () => {
  const {diary} = await seeSets('Bicep');
  await tap('Festival options');
  await tap('Delete festival');

  await tap('Delete');

  expect(screen.getByRole('button', {name: /^Plan a festival/})).toBeVisible();
  expect(await allShows(diary)).toMatchObject([
    {artist: 'Bicep', festivalId: null},
  ]);
});

test('a Clashfinder file is previewed, then moves a set', async () => {
  const {services} = await openFestival();
  services.filePicker.offer(
    'gm.csv',
    '// Start,End,Name,Location\n2027/08/20 23:00,2027/08/21 01:00,Bicep,Mountain',
  );
  await tap('Festival options');
  await tap('Paste or import a timetable');

  await tap('Choose a Clashfinder CSV');
  expect(
    screen.getByText('Was: Fri 20 · 00:30–01:30 · Mountain'),
  ).toBeVisible();
  await tap('Import 1 set');

  expect(screen.getByLabelText('Bicep, 23:00–01:00, Mountain')).toBeVisible();
});

test('an act is added by hand with no time', async () => {
  await openFestival({sets: []});
  await tap('Add one set');
  await type('Artist name', 'Squid');

  await tap('Save set');

  expect(screen.getByLabelText('Squid, No time yet')).toBeVisible();
});

test('the ticket price is kept on the festival', async () => {
  const {diary} = await openFestival();
  await tap('Festival options');
  await tap('Edit dates, venue and price');
  await type('Price', '245,50');

  await tap('Save festival');

  expect(await readFestivals(diary)).toMatchObject([
    {priceMinor: 24550, currency: 'GBP'},
  ]);
});

test('after a trial the timetable can be read, and a change opens the paywall', async () => {
  await openFestival({isSubscriber: false});

  await tap(/^Bicep, 00:30/);
  await tap('Add to my plan');

  expect(
    screen.getByRole('heading', {name: 'Plan your festivals'}),
  ).toBeVisible();
});

test('a timetable of 100 stages mounts only the sets around the view', async () => {
  const sets = range(1000).map(index =>
    aSet(`Act ${index}`, clockTimeAt((12 + (index % 10)) * 60), {
      stage: `Stage ${Math.floor(index / 10)}`,
    }),
  );

  await openFestival({sets});

  expect(screen.getAllByLabelText(/^Act \d+/).length).toBeLessThan(100);
});
