import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {
  NotificationAccess,
  NotificationPermission,
} from '../../services/reminders';
import {CHANNELS} from './notificationContent';

async function permissionOf(
  status: AuthorizationStatus,
): Promise<NotificationAccess['permission']> {
  if (status >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android says "denied" even before it has asked. Asking creates the channels, so they tell the two apart.
  const wasAsked =
    Platform.OS === 'android'
      ? await notifee.isChannelCreated(CHANNELS.live.id)
      : status === AuthorizationStatus.DENIED;
  return wasAsked ? 'denied' : 'unasked';
}

export const notificationPermission: NotificationPermission = {
  async read() {
    const settings = await notifee.getNotificationSettings();
    return {
      permission: await permissionOf(settings.authorizationStatus),
      isPunctual:
        settings.android.alarm !== AndroidNotificationSetting.DISABLED,
    };
  },

  async request() {
    await notifee.createChannels(Object.values(CHANNELS));
    await notifee.requestPermission({badge: false, carPlay: false});
  },

  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
};
