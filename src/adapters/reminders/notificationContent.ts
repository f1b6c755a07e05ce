import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import {escape} from 'es-toolkit/string';
import {Platform} from 'react-native';
import type {
  NotificationKind,
  NotificationPayload,
} from '../../services/reminders';
import {HOUSE_LIGHTS} from '../../theme/colors';

/** Android lets the user silence each of these by itself. */
export const CHANNELS: Record<NotificationKind, AndroidChannel> = {
  // Silent, but not of low importance, which lock screens hide.
  live: {
    id: 'live',
    name: 'Live status',
    vibration: false,
    visibility: AndroidVisibility.PUBLIC,
  },
  set: {
    id: 'set',
    name: 'Festival sets',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  anniversary: {id: 'anniversary', name: 'Anniversaries', sound: 'default'},
};

export function notificationOf(
  id: string,
  shownAt: number,
  {kind, title, body, link, live}: NotificationPayload,
): Notification {
  const data = {kind, link, shownAt: String(shownAt)};
  if (Platform.OS === 'ios') {
    return {id, title, body, data, ios: {sound: 'default', threadId: kind}};
  }
  return {
    id,
    title: asHtml(title),
    body: asHtml(body),
    data,
    android: {
      channelId: CHANNELS[kind].id,
      smallIcon: 'ic_notification',
      color: HOUSE_LIGHTS[0],
      pressAction: {id: 'default'},
      style: {type: AndroidStyle.BIGTEXT, text: asHtml(body)},
      ...(live && onLockScreenFor(live.endsAt - shownAt)),
      ...(live?.countdownTo && countingDownTo(live.countdownTo)),
    },
  };
}

/** On Android, notifee reads text as HTML. */
function asHtml(text: string): string {
  return escape(text).replaceAll('\n', '<br>');
}

function onLockScreenFor(milliseconds: number): NotificationAndroid {
  return {
    category: AndroidCategory.EVENT,
    visibility: AndroidVisibility.PUBLIC,
    ongoing: true,
    autoCancel: false,
    onlyAlertOnce: true,
    timeoutAfter: milliseconds,
  };
}

function countingDownTo(timestamp: number): NotificationAndroid {
  return {timestamp, showChronometer: true, chronometerDirection: 'down'};
}
