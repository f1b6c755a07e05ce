import notifee, {AlarmType, TriggerType} from '@notifee/react-native';
import {compact, union} from 'es-toolkit/array';
import {Platform} from 'react-native';
import type {
  NotificationPayload,
  NotificationScheduler,
} from '../../services/reminders';
import {CHANNELS, notificationOf} from './notificationContent';
import {notificationPermission} from './notificationPermission';

async function withdrawIfReworded(
  id: string,
  {title, body}: NotificationPayload,
): Promise<void> {
  const onScreen = await notifee.getDisplayedNotifications();
  const shown = onScreen.find(entry => entry.id === id)?.notification;
  if (shown && (shown.title !== title || shown.body !== body)) {
    await notifee.cancelNotification(id);
  }
}

export const notificationScheduler: NotificationScheduler = {
  async schedule(id, at, payload) {
    const timestamp = at.getTime();
    const isDue = timestamp <= Date.now();
    // iOS only announces that the window has opened. From then on the Live Activity is the status.
    const isInsideWindow = payload.live && (isDue || payload.live.isUpdate);
    if (Platform.OS === 'ios' && isInsideWindow) {
      await withdrawIfReworded(id, payload);
      return;
    }

    await notifee.createChannel(CHANNELS[payload.kind]);
    if (isDue) {
      await notifee.displayNotification(
        notificationOf(id, Date.now(), payload),
      );
      return;
    }
    // An exact alarm that the user has not allowed is dropped without a word.
    const {isPunctual} = await notificationPermission.read();
    await notifee.createTriggerNotification(
      notificationOf(id, timestamp, payload),
      {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: {
          type: isPunctual
            ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
            : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
        },
      },
    );
  },

  cancel: id => notifee.cancelNotification(id),

  async listIds() {
    const waiting = await notifee.getTriggerNotificationIds();
    const shown = await notifee.getDisplayedNotifications();
    // Android also lists the summary under which it groups ours. Cancelling that would take the whole group.
    const ours = shown.filter(({notification}) => notification.data?.link);
    return union(waiting, compact(ours.map(({id}) => id)));
  },
};
