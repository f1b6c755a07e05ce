import {loadNotificationAdapters} from '../../../test/fakes/notifee';

test.each([
  [-1, 'unasked'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('on iOS status %i is %s', async (authorizationStatus, permission) => {
  const {native, notificationPermission} = loadNotificationAdapters('ios');
  native.getNotificationSettings.mockResolvedValue({authorizationStatus});

  expect(await notificationPermission.read()).toEqual({
    permission,
    isPunctual: true,
  });
});

test('Android’s "denied" counts as a refusal only after asking', async () => {
  const {native, notificationPermission} = loadNotificationAdapters('android');
  native.getNotificationSettings.mockResolvedValue({
    authorizationStatus: 0,
    android: {alarm: 0},
  });
  native.createChannels.mockImplementation(async () => {
    native.isChannelCreated.mockResolvedValue(true);
  });

  const before = await notificationPermission.read();
  await notificationPermission.request();
  const after = await notificationPermission.read();

  expect([before.permission, after.permission]).toEqual(['unasked', 'denied']);
});
