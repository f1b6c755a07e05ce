import {countBy} from 'es-toolkit/array';
import {range} from 'es-toolkit/math';
import {momentOf, shiftDay} from '../../src/domain/dates';
import {deleteConcert} from '../../src/storage/concerts/saveConcert';
import {addShows, manyShows, TODAY} from '../diary';
import {GIG, runApp} from './phone';

const FIVE_STAR_SHOWS = manyShows(300).map(show => ({...show, rating: 5}));

const kindsOf = notifications => notifications.map(({kind}) => kind);

test('300 five-star shows and a gig tomorrow give 45 notifications: the gig’s and the nearest anniversaries', async () => {
  const phone = await runApp({shows: [...FIVE_STAR_SHOWS, GIG]});

  const waiting = phone.waiting();

  expect(waiting).toHaveLength(45);
  expect(kindsOf(waiting).filter(kind => kind === 'live')).toHaveLength(3);
  expect(waiting.at(-1).at).toEqual(momentOf('2027-02-18', '10:00'));
});

test('beside 20 tickets, anniversaries still fill the list', async () => {
  const tickets = range(1, 21).map(days => ({
    ...GIG,
    date: shiftDay('2027-11-01', days),
  }));

  const phone = await runApp({shows: [...FIVE_STAR_SHOWS, ...tickets]});

  expect(countBy(phone.waiting(), ({kind}) => kind)).toEqual({
    live: 15,
    anniversary: 30,
  });
});

test('anniversaries that went off this morning take no room from later ones', async () => {
  const thisMorning = range(2000, 2020).map(year => ({
    date: `${year}-01-07`,
    rating: 5,
  }));

  const phone = await runApp({shows: [...FIVE_STAR_SHOWS, ...thisMorning]});

  expect(phone.waiting()).toHaveLength(45);
});

test('nearer anniversaries do not crowd out a distant gig', async () => {
  const phone = await runApp({
    shows: [...FIVE_STAR_SHOWS, {...GIG, date: '2027-11-01'}],
  });

  expect(kindsOf(phone.waiting())).toContain('live');
});

test('opening the app a month later fills the list again', async () => {
  const phone = await runApp({shows: FIVE_STAR_SHOWS});
  phone.stop();
  await phone.waitUntil('2027-02-07', '12:00');

  await phone.relaunch();

  expect(phone.waiting()).toHaveLength(45);
});

test('a launch cancels what an earlier run left behind', async () => {
  const phone = await runApp({shows: [GIG]});
  phone.stop();
  await deleteConcert(phone.diary, phone.ids[0]);

  await phone.relaunch();

  expect(phone.waiting()).toEqual([]);
});

test('a plan that has not changed sends nothing to the phone', async () => {
  const phone = await runApp({shows: [GIG]});

  await phone.waitUntil(TODAY, '12:01');

  expect(phone.scheduler.calls).toHaveLength(3);
  expect(phone.widgets.timesShown).toBe(1);
});

test('a Live Activity that is switched off holds nothing else back', async () => {
  const phone = await runApp();
  phone.liveActivity.isSwitchedOff = true;

  await phone.after(() =>
    addShows(phone.diary, [{...GIG, date: TODAY, doorsTime: '17:00'}]),
  );

  expect(kindsOf(phone.shown())).toEqual(['live']);
  expect(phone.widget('NextShow').headline).toBe('Tonight');
});

test('a notification that the phone refuses is tried again', async () => {
  const phone = await runApp();
  jest
    .spyOn(phone.scheduler, 'schedule')
    .mockRejectedValueOnce(new Error('Busy'));
  await phone.after(() => addShows(phone.diary, [GIG]));

  await phone.waitUntil(TODAY, '12:01');

  expect(phone.waiting()).toHaveLength(3);
});

test('permission is not asked while there is nothing to notify of', async () => {
  const phone = await runApp({shows: [{rating: 3}]});

  expect(phone.permission.timesAsked).toBe(0);
});

test('permission that was refused is not asked again', async () => {
  const phone = await runApp();
  phone.permission.answer = 'denied';

  await phone.after(() => addShows(phone.diary, [GIG]));
  await phone.comeForward();

  expect(phone.permission.timesAsked).toBe(1);
  expect(phone.scheduler.calls).toEqual([]);
});

test('permission given in the system’s settings takes effect on coming back', async () => {
  const phone = await runApp();
  phone.permission.answer = 'denied';
  await phone.after(() => addShows(phone.diary, [GIG]));

  phone.permission.answer = 'granted';
  await phone.comeForward();

  expect(phone.waiting()).toHaveLength(3);
});
