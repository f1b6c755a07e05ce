import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {compact, sortBy} from 'es-toolkit/array';
import type {ReminderServices} from '../../services/reminders';

function linkOf({data}: Notification): string | null {
  return typeof data?.link === 'string' ? data.link : null;
}

/** Android's countdown runs on below zero, so a live status is a row of notifications, each replacing the last. */
async function keepNewestLiveStatus(link: string | null): Promise<void> {
  const ofShow = (await notifee.getDisplayedNotifications())
    .map(({notification}) => notification)
    .filter(shown => shown.data?.kind === 'live' && linkOf(shown) === link);
  const older = sortBy(ofShow, [({data}) => Number(data?.shownAt)]).slice(
    0,
    -1,
  );
  for (const id of compact(older.map(shown => shown.id))) {
    await notifee.cancelNotification(id);
  }
}

/** Handles notifee's events from now on, and gives the taps among them. */
export function listenToNotifications(): ReminderServices['taps'] {
  const listeners = new Set<(link: string) => void>();
  const tappedIds = new Set<string | undefined>();
  let linkAwaitingScreens: string | null = null;

  const handleTap = (notification: Notification): void => {
    const link = linkOf(notification);
    tappedIds.add(notification.id);
    linkAwaitingScreens = listeners.size === 0 ? link : null;
    if (link) {
      listeners.forEach(listener => listener(link));
    }
  };
  const handleEvent = async ({type, detail}: Event): Promise<void> => {
    const {notification} = detail;
    if (type === EventType.PRESS && notification) {
      handleTap(notification);
    }
    if (type === EventType.DELIVERED && notification?.data?.kind === 'live') {
      await keepNewestLiveStatus(linkOf(notification));
    }
  };
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    async initial() {
      const launch = await notifee.getInitialNotification();
      // Android can report a tap here that has already come as an event, even much earlier.
      const isNews = launch && !tappedIds.has(launch.notification.id);
      const link = isNews ? linkOf(launch.notification) : linkAwaitingScreens;
      tappedIds.add(launch?.notification.id);
      linkAwaitingScreens = null;
      return link;
    },
    onIncoming(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
