import {difference} from 'es-toolkit/array';
import {isEqual} from 'es-toolkit/predicate';
import type {NotificationAccess, ReminderServices} from '../services/reminders';
import type {PlannedNotification} from './planNotifications';
import type {ReminderPlan} from './planReminders';

/** What the phone has accepted, as JSON. Whatever it refused is missing, and so is tried again with the next plan. */
type Sent = Map<string, string>;

/**
 * Makes the phone match a plan, sending only what differs from the last one. It remembers nothing between launches:
 * a force stop drops Android's alarms unannounced, so each launch has to set them all again.
 */
export class PlanApplier {
  private readonly services: ReminderServices;
  private readonly displays: Sent = new Map();
  private readonly notifications: Sent = new Map();
  private lastAccess: NotificationAccess | null = null;

  constructor(services: ReminderServices) {
    this.services = services;
  }

  /** One part failing, as a Live Activity does when switched off, holds no other back. */
  async apply(plan: ReminderPlan, access: NotificationAccess): Promise<void> {
    const {liveActivity, widgets} = this.services;
    await Promise.allSettled([
      sendIfNew(this.displays, 'live', plan.live, () =>
        liveActivity.show(plan.live),
      ),
      sendIfNew(this.displays, 'widgets', plan.widgets, () =>
        widgets.show(plan.widgets),
      ),
      this.applyNotifications(plan, access),
    ]);
  }

  /** iOS ends an activity after 8 hours, so the next plan starts it again. */
  renewLiveActivity(): void {
    this.displays.delete('live');
  }

  private async applyNotifications(
    {notifications, madeAt}: ReminderPlan,
    access: NotificationAccess,
  ): Promise<void> {
    if (!isEqual(access, this.lastAccess)) {
      this.lastAccess = access;
      this.notifications.clear();
    }
    await this.cancelAllBut(notifications.map(({id}) => id));
    if (access.permission === 'granted') {
      await Promise.allSettled(
        notifications.map(each => this.schedule(each, madeAt)),
      );
    }
  }

  private async cancelAllBut(ids: string[]): Promise<void> {
    const {scheduler} = this.services;
    for (const id of difference([...this.notifications.keys()], ids)) {
      this.notifications.delete(id);
    }
    const stale = difference(await scheduler.listIds(), ids);
    await Promise.allSettled(stale.map(id => scheduler.cancel(id)));
  }

  private schedule(
    {id, from, payload}: PlannedNotification,
    now: number,
  ): Promise<void> {
    const {scheduler} = this.services;
    return sendIfNew(this.notifications, id, payload, async () => {
      if (from > now || payload.live) {
        await scheduler.schedule(id, new Date(from), payload);
      } else if (this.notifications.has(id)) {
        // Its words have changed since it was shown, and it is not worth a second alert.
        await scheduler.cancel(id);
      }
    });
  }
}

async function sendIfNew(
  sent: Sent,
  key: string,
  content: unknown,
  send: () => Promise<void>,
): Promise<void> {
  const json = JSON.stringify(content);
  if (sent.get(key) !== json) {
    await send();
    sent.set(key, json);
  }
}
