import {loadNotificationAdapters} from '../../../test/fakes/notifee';

const [DISMISSED, PRESS, DELIVERED] = [0, 1, 3];
const LINK = 'loudyears://concert/1';
const NOTIFICATION = {id: 'a', data: {link: LINK}};

function listen() {
  const {listenToNotifications, ...phone} = loadNotificationAdapters('android');
  return {...phone, taps: listenToNotifications()};
}

test('a tap gives its link, and a dismissal does not', async () => {
  const {emit, taps} = listen();
  const listener = jest.fn();
  taps.onIncoming(listener);

  await emit(DISMISSED, NOTIFICATION);
  await emit(PRESS, NOTIFICATION);

  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('the tap that launched the app is given once', async () => {
  const {native, taps} = listen();
  native.getInitialNotification.mockResolvedValue({notification: NOTIFICATION});

  expect([await taps.initial(), await taps.initial()]).toEqual([LINK, null]);
});

test('a tap that comes before the screens are up waits for them', async () => {
  const {emit, taps} = listen();

  await emit(PRESS, NOTIFICATION);

  expect(await taps.initial()).toBe(LINK);
});

test('a tap that has been followed is not taken for a launch later', async () => {
  const {emit, native, taps} = listen();
  taps.onIncoming(jest.fn());
  await emit(PRESS, NOTIFICATION);
  native.getInitialNotification.mockResolvedValue({notification: NOTIFICATION});

  expect(await taps.initial()).toBeNull();
});

test('a live status replaces the earlier one of its own show', async () => {
  const {emit, native} = listen();
  const live = (id, link, shownAt) => ({
    id,
    data: {kind: 'live', link, shownAt},
  });
  const shown = [
    live('set', LINK, '20'),
    live('doors', LINK, '10'),
    live('other', 'loudyears://concert/2', '5'),
  ];
  native.getDisplayedNotifications.mockResolvedValue(
    shown.map(notification => ({notification})),
  );

  await emit(DELIVERED, shown[0]);

  expect(
    native.cancelAllNotificationsWithIds.mock.calls.map(([ids]) => ids),
  ).toEqual([['doors']]);
});

test.each([
  ['after its night has ended is cancelled', 1_000, 1],
  ['late, but during its night, stays', 120_000, 0],
])('a live status that arrives %s', async (_, timeoutAfter, cancelCount) => {
  const {emit, native} = listen();
  const notification = {
    id: 'set',
    data: {kind: 'live', link: LINK, shownAt: String(Date.now() - 60_000)},
    android: {timeoutAfter},
  };
  native.getDisplayedNotifications.mockResolvedValue([{notification}]);

  await emit(DELIVERED, notification);

  expect(native.cancelAllNotificationsWithIds).toHaveBeenCalledTimes(
    cancelCount,
  );
});
