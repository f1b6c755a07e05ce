import {fireEvent, screen} from '@testing-library/react-native';
import {momentOf} from '../../src/domain/dates';
import {linkTo, UNLOCK_WIDGETS_LINK} from '../../src/domain/links';
import {launchApp, meanwhile, mountApp, startShow, tap} from '../app';
import {addShows, openDiary, TODAY} from '../diary';
import {addFestival} from '../plans';
import {GIG, TOMORROW} from '../reminders/phone';

const TONIGHT = {...GIG, date: TODAY, doorsTime: '17:15'};

const liveStatusSwitch = () =>
  screen.queryByRole('switch', {name: 'Live status'});
const tonightBanner = () =>
  screen.queryByRole('button', {name: /^Tonight.*Little Simz/});

async function reachAnniversary() {
  const {services} = await openDiary({
    tier: 'free',
    shows: [{artist: 'Big Thief', date: '2024-01-07', rating: 5}],
  });
  services.clock.set(momentOf(TODAY, '08:00'));
  await mountApp(services);
  const {scheduler} = services.reminders;
  const shownAt = time => scheduler.shownAt(momentOf(TODAY, time));
  return {services, shownAt};
}

test('check 9: a five-star show from this date 3 years ago is named in a notification at 10:00', async () => {
  const {shownAt} = await reachAnniversary();

  expect(shownAt('09:59')).toEqual([]);
  expect(shownAt('10:00')).toMatchObject([
    {body: 'You saw Big Thief 3 years ago today.'},
  ]);
});

test('a tap on the notification opens the show', async () => {
  const {services, shownAt} = await reachAnniversary();

  await meanwhile(() =>
    services.reminders.taps.receive(shownAt('10:00')[0].link),
  );

  expect(screen.getByRole('heading', {name: 'Big Thief'})).toBeVisible();
});

test('a tap on the notification opens the show from a cold start', async () => {
  const {services, shownAt} = await reachAnniversary();
  screen.unmount();

  services.reminders.taps.launchUrl = shownAt('10:00')[0].link;
  await mountApp(services);

  expect(screen.getByRole('heading', {name: 'Big Thief'})).toBeVisible();
});

test('a tap on a set’s reminder opens its festival', async () => {
  const {diary, services} = await launchApp();
  const {festivalId} = await addFestival(diary);

  await meanwhile(() =>
    services.reminders.taps.receive(linkTo('festival', festivalId)),
  );

  expect(screen.getByRole('heading', {name: 'Green Man'})).toBeVisible();
});

test('a tap on a locked widget opens the paywall', async () => {
  const {services} = await launchApp({tier: 'free'});

  await meanwhile(() => services.links.receive(UNLOCK_WIDGETS_LINK));

  expect(
    screen.getByRole('heading', {name: 'Count down from home'}),
  ).toBeVisible();
});

test('the Diary’s banner counts down to tonight’s doors', async () => {
  await launchApp({shows: [TONIGHT]});

  expect(tonightBanner()).toHaveAccessibleName(
    'Tonight · Doors in 5 h 15 min, Little Simz, Doors 17:15 · On stage 21:00, The O2, London',
  );
});

test('the banner outlasts midnight and goes at 03:00', async () => {
  const {services} = await launchApp({shows: [TONIGHT]});

  await meanwhile(() => services.clock.set(momentOf(TOMORROW, '02:59')));
  expect(tonightBanner()).toBeVisible();

  await meanwhile(() => services.clock.set(momentOf(TOMORROW, '03:00')));
  expect(tonightBanner()).toBeNull();
});

test.each([
  ['21:00', false],
  ['01:30', true],
])(
  'logged at 00:30, last night’s %s set being live is %s',
  async (setTime, isLive) => {
    const {services, diary} = await openDiary();
    services.clock.set(momentOf(TOMORROW, '00:30'));
    await addShows(diary, [{...TONIGHT, setTime}]);

    await mountApp(services);

    expect(tonightBanner() !== null).toBe(isLive);
    expect(services.reminders.liveActivity.content !== null).toBe(isLive);
  },
);

test('a show logged as last night’s at 00:30 has no live status to switch', async () => {
  const {services} = await launchApp();
  await meanwhile(() => services.clock.set(momentOf(TOMORROW, '00:30')));
  await startShow('Squid');

  await tap('Save show');

  expect(screen.getByRole('heading', {name: 'Squid'})).toBeVisible();
  expect(liveStatusSwitch()).toBeNull();
});

test('switching live status off clears the lock screen', async () => {
  const {services} = await launchApp({shows: [TONIGHT]});
  await tap(/^Tonight.*Little Simz/);

  await meanwhile(() => fireEvent(liveStatusSwitch(), 'valueChange', false));

  expect(liveStatusSwitch()).not.toBeChecked();
  expect(services.reminders.scheduler.all()).toEqual([]);
  expect(services.reminders.liveActivity.content).toBeNull();
});

test('a past show has no live status to switch', async () => {
  await launchApp({shows: [{artist: 'Wolf Alice'}]});

  await tap(/^Wolf Alice/);

  expect(liveStatusSwitch()).toBeNull();
});

test('refused notifications are explained, with a way to the system’s settings', async () => {
  const {services} = await openDiary({shows: [TONIGHT]});
  services.reminders.permission.answer = 'denied';
  await mountApp(services);
  await tap(/^Tonight.*Little Simz/);

  await tap('Open system settings');

  expect(screen.getByText(/^Notifications are off/)).toBeVisible();
  expect(services.links.hasOpenedSettings).toBe(true);
});

test('the explanation goes once notifications have been allowed', async () => {
  const {services} = await launchApp({shows: [TONIGHT]});
  services.reminders.permission.answer = 'denied';
  await tap(/^Tonight.*Little Simz/);
  screen.getByText(/^Notifications are off/);

  services.reminders.permission.answer = 'granted';
  await meanwhile(() => services.lifecycle.comeForward());

  expect(screen.queryByText(/^Notifications are off/)).toBeNull();
});
