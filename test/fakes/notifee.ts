/**
 * Loads the notification adapters as on one platform. Only notifee's native side is replaced, so its own
 * JavaScript checks everything that they send.
 */
export function loadNotificationAdapters(os: 'ios' | 'android') {
  jest.resetModules();
  const {NativeModules, Platform} = require('react-native');
  const answering = (answer?) => jest.fn().mockResolvedValue(answer);
  const native = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelNotification: answering(),
    cancelAllNotificationsWithIds: answering(),
    createChannel: answering(),
    createChannels: answering(),
    createTriggerNotification: answering(),
    displayNotification: answering(),
    getDisplayedNotifications: answering([]),
    getInitialNotification: answering(null),
    getNotificationSettings: answering({
      authorizationStatus: 1,
      android: {alarm: 1},
    }),
    getTriggerNotificationIds: answering([]),
    isChannelCreated: answering(false),
    requestPermission: answering({authorizationStatus: 1}),
  };
  Platform.OS = os;
  NativeModules.NotifeeApiModule = native;

  const {emitter} = require('@notifee/react-native').default;
  return {
    native,
    emit: async (type, notification) => {
      emitter.emit('app.notifee.notification-event', {
        type,
        detail: {notification},
      });
      await new Promise(setImmediate);
    },
    ...require('../../src/adapters/reminders/notificationEvents'),
    ...require('../../src/adapters/reminders/notificationPermission'),
    ...require('../../src/adapters/reminders/notificationScheduler'),
  };
}
