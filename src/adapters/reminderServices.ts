import {asyncNoop} from 'es-toolkit/function';
import {Platform} from 'react-native';
import type {ReminderServices} from '../services/reminders';
import {createAndroidWidgets} from './reminders/androidWidgets';
import {iosWidgets} from './reminders/iosWidgets';
import {liveActivity} from './reminders/liveActivity';
import {listenToNotifications} from './reminders/notificationEvents';
import {notificationPermission} from './reminders/notificationPermission';
import {notificationScheduler} from './reminders/notificationScheduler';

/** Call it as the bundle loads: Android also starts the app without a screen, for a notification or a widget. */
export function createReminderServices(): ReminderServices {
  const isIos = Platform.OS === 'ios';
  return {
    // On Android the ongoing notification is the live status.
    liveActivity: isIos ? liveActivity : {show: asyncNoop},
    permission: notificationPermission,
    scheduler: notificationScheduler,
    taps: listenToNotifications(),
    widgets: isIos ? iosWidgets : createAndroidWidgets(),
  };
}
