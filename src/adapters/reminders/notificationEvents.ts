import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {compact, maxBy} from 'es-toolkit/array';
import type {ReminderServices} from '../../services/reminders';

function linkOf({data}: Notification): string | null {
  return typeof data?.link === 'string' ? data.link : null;
}

/** An alarm that was missed while the phone was off goes off at the next start, and its timeout counts from then. */
function isPastItsEnd({android, data}: Notification): boolean {
  return (
    android?.timeoutAfter !== undefined &&
    Number(data?.shownAt) + android.timeoutAfter <= Date.now()
  );
}

/** Android's countdown runs on below zero, so a live status is a row of notifications, each replacing the last. */
async function cancelOutdatedLiveStatus(link: string | null): Promise<void> {
  const ofShow = (await notifee.getDisplayedNotifications())
    .map(({notification}) => notification)
    .filter(shown => shown.data?.kind === 'live' && linkOf(shown) === link);
  const newest = maxBy(ofShow, ({data}) => Number(data?.shownAt));
  const outdated = ofShow.filter(
    shown => shown !== newest || isPastItsEnd(shown),
  );
  for (const id of compact(outdated.map(shown => shown.id))) {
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
      await cancelOutdatedLiveStatus(linkOf(notification));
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
