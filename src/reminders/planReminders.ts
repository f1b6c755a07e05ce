import {compact} from 'es-toolkit/array';
import {dayOf, shiftDay} from '../domain/dates';
import {formatterFor} from '../domain/format';
import type {LiveStatus, WidgetTimelines} from '../services/reminders';
import {liveStatusAt} from './liveStatus';
import type {Outlook} from './Outlook';
import {planNotifications, type PlannedNotification} from './planNotifications';
import {planWidgets} from './planWidgets';

export interface ReminderPlan {
  madeAt: number;
  notifications: PlannedNotification[];
  live: LiveStatus | null;
  widgets: WidgetTimelines;
}

/** What should be scheduled, live and on the widgets. */
export function planReminders(
  outlook: Outlook,
  now: Date,
  locale: string,
): ReminderPlan {
  const format = formatterFor(locale);
  const madeAt = now.getTime();
  const tomorrow = shiftDay(dayOf(now), 1);
  const live = compact(
    outlook.comingShows
      .filter(show => show.date <= tomorrow)
      .map(show => liveStatusAt(madeAt, show, format)),
  );
  return {
    madeAt,
    notifications: planNotifications(outlook, madeAt, format),
    // Of two shows in a day, the one that has yet to start matters more.
    live: live.find(status => status.countdown) ?? live.at(-1) ?? null,
    widgets: planWidgets(outlook, now, format),
  };
}
