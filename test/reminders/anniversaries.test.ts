import {momentOf} from '../../src/domain/dates';
import {settingsApi} from '../../src/state/settingsApi';
import {deleteConcert} from '../../src/storage/concerts/saveConcert';
import {TODAY} from '../diary';
import {runApp, TOMORROW} from './phone';

const LOVED = {date: '2026-01-08', rating: 5};

test.each([
  ['rated 4', {rating: 4}],
  ['with a photo', {rating: null, photos: [{id: 'photo', cropJson: null}]}],
])('a show %s is remembered at 10:00', async (_, details) => {
  const phone = await runApp({shows: [{...LOVED, ...details}]});

  expect(phone.waiting()[0]).toMatchObject({
    at: momentOf(TOMORROW, '10:00'),
    body: 'You saw Wolf Alice 1 year ago today.',
  });
});

test.each([
  ['rated 3', {rating: 3}],
  ['that was cancelled', {cancelled: true}],
  ['known only by its month', {date: '2026-06'}],
  ['known only by its year', {date: '2025'}],
  ['that is still to come', {date: '2027-03-01'}],
])('a show %s has no anniversary', async (_, details) => {
  const phone = await runApp({shows: [{...LOVED, ...details}]});

  expect(phone.waiting().map(({kind}) => kind)).not.toContain('anniversary');
});

test('29 February falls on the 28th, except in a leap year', async () => {
  const phone = await runApp({shows: [{date: '2024-02-29', rating: 5}]});

  expect(phone.waiting().map(({at}) => at)).toEqual([
    momentOf('2027-02-28', '10:00'),
    momentOf('2028-02-29', '10:00'),
  ]);
});

test('a festival day gives one notification, for its best set', async () => {
  const set = {...LOVED, type: 'festivalSet'};
  const phone = await runApp({
    shows: [
      {...set, artist: 'Squid', rating: 4},
      {...set, artist: 'Big Thief', rating: 5},
      {...set, artist: 'Mogwai', rating: 4},
    ],
  });

  await phone.waitUntil(TOMORROW, '10:00');

  expect(phone.shown().map(({body}) => body)).toEqual([
    'You saw Big Thief 1 year ago today.',
  ]);
});

test('an anniversary whose hour has passed waits for next year', async () => {
  const phone = await runApp({shows: [{date: '2024-01-07', rating: 5}]});

  await phone.waitUntil(TODAY, '12:01');

  expect(phone.scheduler.all().map(({at}) => at)).toEqual([
    momentOf('2028-01-07', '10:00'),
  ]);
});

test('one that is on screen stays there when the app is opened', async () => {
  const phone = await runApp({shows: [LOVED]});
  phone.stop();
  await phone.waitUntil(TOMORROW, '10:05');

  await phone.relaunch();

  expect(phone.shown()).toHaveLength(1);
});

test('deleting the show takes its anniversary off the screen', async () => {
  const phone = await runApp({shows: [LOVED]});
  await phone.waitUntil(TOMORROW, '10:05');

  await phone.after(() => deleteConcert(phone.diary, phone.ids[0]));

  expect(phone.scheduler.all()).toEqual([]);
});

test('switching anniversaries off cancels them', async () => {
  const phone = await runApp({shows: [LOVED]});

  await phone.after(() =>
    phone.store.dispatch(
      settingsApi.endpoints.savePreferences.initiate({
        notifyAnniversaries: false,
      }),
    ),
  );

  expect(phone.waiting()).toEqual([]);
});
