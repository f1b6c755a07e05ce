import {loadNotificationAdapters} from '../../../test/fakes/notifee';

const HOUR = 3_600_000;
const NOW = Date.parse('2027-01-07T12:00Z');
const SOON = new Date(NOW + HOUR);
const EARLIER = new Date(NOW - HOUR);
const ANNIVERSARY = {
  kind: 'anniversary',
  title: 'On this day',
  body: 'You saw Squid',
  link: 'loudyears://concert/1',
};
const LIVE = {
  ...ANNIVERSARY,
  kind: 'live',
  live: {countdownTo: NOW + 7 * HOUR, endsAt: NOW + 15 * HOUR, isUpdate: false},
};

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));
afterEach(() => jest.mocked(Date.now).mockRestore());

test.each(['ios', 'android'])(
  'on %s a notification is set for its moment, with its link',
  async os => {
    const {native, notificationScheduler} = loadNotificationAdapters(os);

    await notificationScheduler.schedule('a', SOON, ANNIVERSARY);

    expect(native.createTriggerNotification.mock.calls).toMatchObject([
      [{id: 'a', data: {link: ANNIVERSARY.link}}, {timestamp: NOW + HOUR}],
    ]);
  },
);

test('on Android a live status is ongoing, public, counts down and ends by itself', async () => {
  const {native, notificationScheduler} = loadNotificationAdapters('android');

  await notificationScheduler.schedule('a', SOON, LIVE);

  expect(
    native.createTriggerNotification.mock.calls[0][0].android,
  ).toMatchObject({
    ongoing: true,
    visibility: 1,
    chronometerDirection: 'down',
    timestamp: NOW + 7 * HOUR,
    timeoutAfter: 14 * HOUR,
  });
});

test('on Android a live status that is already due is shown for the time that is left', async () => {
  const {native, notificationScheduler} = loadNotificationAdapters('android');

  await notificationScheduler.schedule('a', EARLIER, LIVE);

  expect(native.displayNotification.mock.calls[0][0].android.timeoutAfter).toBe(
    15 * HOUR,
  );
});

test.each([
  ['exact', 1, 3],
  ['inexact', 0, 1],
])(
  'Android is asked for an %s alarm when its setting is %i',
  async (_, alarm, type) => {
    const {native, notificationScheduler} = loadNotificationAdapters('android');
    native.getNotificationSettings.mockResolvedValue({
      authorizationStatus: 1,
      android: {alarm},
    });

    await notificationScheduler.schedule('a', SOON, ANNIVERSARY);

    expect(
      native.createTriggerNotification.mock.calls[0][1].alarmManager,
    ).toEqual({type});
  },
);

test('on Android a name that looks like HTML stays text', async () => {
  const {native, notificationScheduler} = loadNotificationAdapters('android');

  await notificationScheduler.schedule('a', SOON, {
    ...ANNIVERSARY,
    title: '<b>Iron & Wine',
  });

  expect(native.createTriggerNotification.mock.calls[0][0].title).toBe(
    '&lt;b&gt;Iron &amp; Wine',
  );
});

test('iOS does not announce a live status again inside its window', async () => {
  const {native, notificationScheduler} = loadNotificationAdapters('ios');

  await notificationScheduler.schedule('a', EARLIER, LIVE);
  await notificationScheduler.schedule('b', SOON, {
    ...LIVE,
    live: {...LIVE.live, isUpdate: true},
  });

  expect(native.displayNotification).not.toHaveBeenCalled();
  expect(native.createTriggerNotification).not.toHaveBeenCalled();
});

test.each([
  [LIVE.body, []],
  ['Doors 18:00', [['a']]],
])(
  'iOS withdraws an announcement only if its words are out of date: "%s"',
  async (body, cancellations) => {
    const {native, notificationScheduler} = loadNotificationAdapters('ios');
    native.getDisplayedNotifications.mockResolvedValue([
      {id: 'a', notification: {title: LIVE.title, body}},
    ]);

    await notificationScheduler.schedule('a', EARLIER, LIVE);

    expect(native.cancelNotification.mock.calls).toEqual(cancellations);
  },
);

test('the list has ours, waiting or shown, and not Android’s own group summary', async () => {
  const {native, notificationScheduler} = loadNotificationAdapters('android');
  native.getTriggerNotificationIds.mockResolvedValue(['a']);
  native.getDisplayedNotifications.mockResolvedValue([
    {id: 'b', notification: {data: {link: LIVE.link}}},
    {id: '2147483647', notification: {}},
  ]);

  expect(await notificationScheduler.listIds()).toEqual(['a', 'b']);
});
