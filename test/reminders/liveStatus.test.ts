import {momentOf} from '../../src/domain/dates';
import {deleteConcert} from '../../src/storage/concerts/saveConcert';
import {switchLiveStatus} from '../../src/storage/reminders/comingShows';
import {readRecords} from '../../src/storage/records/readRecords';
import {GIG, runApp, TOMORROW} from './phone';

const DAY_AFTER = '2027-01-09';

test('it is announced 6 hours before doors, with the times and the venue', async () => {
  const phone = await runApp({shows: [GIG]});

  expect(phone.waiting()[0]).toMatchObject({
    at: momentOf(TOMORROW, '12:30'),
    title: 'Tonight: Little Simz',
    body: 'Doors 18:30 · On stage 21:00\nThe O2, London',
  });
});

test.each([
  [TOMORROW, '12:29', false],
  [TOMORROW, '12:30', true],
  [DAY_AFTER, '02:59', true],
  [DAY_AFTER, '03:00', false],
])('on %s at %s, being live is %s', async (day, time, isLive) => {
  const phone = await runApp({shows: [GIG]});

  await phone.waitUntil(day, time);

  expect(phone.liveActivity.content !== null).toBe(isLive);
  expect(phone.shown()).toHaveLength(isLive ? 1 : 0);
});

test('it counts down to the doors, then to the set, then not at all', async () => {
  const phone = await runApp({shows: [GIG]});

  expect(phone.waiting().map(({live}) => live.countdownTo)).toEqual([
    momentOf(TOMORROW, '18:30').getTime(),
    momentOf(TOMORROW, '21:00').getTime(),
    null,
  ]);
});

test.each([
  ['21:00', '15:00', 'On stage 21:00\nThe O2, London'],
  ['00:30', '18:30', 'On stage 00:30\nThe O2, London'],
  [null, '13:00', 'The O2, London'],
])(
  'with no doors time and a set at %s, it starts at %s',
  async (setTime, start, body) => {
    const phone = await runApp({shows: [{...GIG, doorsTime: null, setTime}]});

    expect(phone.waiting()[0]).toMatchObject({
      at: momentOf(TOMORROW, start),
      body,
    });
  },
);

test.each([
  ['cancelled', {cancelled: true}],
  ['moved to another day', {date: '2027-02-01'}],
  ['switched off', {liveStatusOff: true}],
])('a live show that is %s leaves the lock screen', async (_, fields) => {
  const phone = await runApp({shows: [GIG]});
  await phone.waitUntil(TOMORROW, '17:00');

  await phone.edit(phone.ids[0], fields);

  expect(phone.shown()).toEqual([]);
  expect(phone.liveActivity.content).toBeNull();
});

test('a corrected set time reaches a status that is already up', async () => {
  const phone = await runApp({shows: [GIG]});
  await phone.waitUntil(TOMORROW, '17:00');

  await phone.edit(phone.ids[0], {setTime: '21:30'});

  expect(phone.shown()[0].body).toContain('On stage 21:30');
  expect(phone.liveActivity.content.times).toContain('On stage 21:30');
});

test('coming forward starts the Live Activity again', async () => {
  const phone = await runApp({shows: [GIG]});
  await phone.waitUntil(TOMORROW, '13:00');
  phone.liveActivity.content = null;

  await phone.comeForward();

  expect(phone.liveActivity.content.artist).toBe('Little Simz');
});

test('of two shows in a day, the Live Activity has the one that is yet to start', async () => {
  const matinee = {artist: 'Squid', date: TOMORROW, setTime: '14:00'};
  const phone = await runApp({shows: [matinee, GIG]});

  await phone.waitUntil(TOMORROW, '16:00');

  expect(phone.liveActivity.content.artist).toBe('Little Simz');
});

test('switching off a show that has been deleted does not bring it back', async () => {
  const {diary, ids} = await runApp({shows: [GIG]});
  await deleteConcert(diary, ids[0]);

  await switchLiveStatus(diary, ids[0], false);

  expect(await readRecords(diary.db, ids)).toEqual([]);
});
