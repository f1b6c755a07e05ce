import {difference} from 'es-toolkit/array';
import type {NotificationAccess, ReminderServices} from '../services/reminders';
import type {PlannedNotification} from './planNotifications';
import type {ReminderPlan} from './planReminders';

const LIVE_ACTIVITY = 'liveActivity';
const WIDGETS = 'widgets';

/** Makes the phone match a plan, sending only what differs from the last one. */
export class PlanApplier {
  private readonly services: ReminderServices;
  /**
   * What the phone has accepted, as JSON. Whatever it refused is missing, and so is tried again with the next plan.
   * It is kept only in memory: a force stop drops Android's alarms unannounced, so each launch sets them all again.
   */
  private readonly sent = new Map<string, string>();

  constructor(services: ReminderServices) {
    this.services = services;
  }

  /** One part failing, as a Live Activity does when switched off, holds no other back. */
  async apply(plan: ReminderPlan, now: Date): Promise<void> {
    const {liveActivity, widgets} = this.services;
    await Promise.allSettled([
      this.send(LIVE_ACTIVITY, plan.live, () => liveActivity.show(plan.live)),
      this.send(WIDGETS, plan.widgets, () => widgets.show(plan.widgets)),
      this.applyNotifications(plan.notifications, now.getTime()),
    ]);
  }

  /** iOS ends an activity after 8 hours, so the next plan starts it again. */
  renewLiveActivity(): void {
    this.sent.delete(LIVE_ACTIVITY);
  }

  private async applyNotifications(
    planned: PlannedNotification[],
    now: number,
  ): Promise<void> {
    const {scheduler} = this.services;
    await this.cancelAllBut(planned.map(({id}) => id));
    if (planned.length === 0) {
      return;
    }
    const {permission, isPunctual} = await this.askOnce();
    if (permission !== 'granted') {
      planned.forEach(({id}) => this.sent.delete(id));
      return;
    }

    await Promise.allSettled(
      planned.map(({id, from, payload}) =>
        this.send(id, {payload, isPunctual}, async () => {
          if (from > now || payload.live) {
            await scheduler.schedule(id, new Date(from), payload);
          } else if (this.sent.has(id)) {
            // Its words have changed since it was shown, and it is not worth a second alert.
            await scheduler.cancel(id);
          }
        }),
      ),
    );
  }

  private async cancelAllBut(ids: string[]): Promise<void> {
    const {scheduler} = this.services;
    const kept = [...ids, LIVE_ACTIVITY, WIDGETS];
    difference([...this.sent.keys()], kept).forEach(id => this.sent.delete(id));
    const stale = difference(await scheduler.listIds(), ids);
    await Promise.allSettled(stale.map(id => scheduler.cancel(id)));
  }

  private async askOnce(): Promise<NotificationAccess> {
    const {permission} = this.services;
    const access = await permission.read();
    if (access.permission !== 'unasked') {
      return access;
    }
    await permission.request();
    return permission.read();
  }

  private async send(
    key: string,
    content: unknown,
    deliver: () => Promise<void>,
  ): Promise<void> {
    const json = JSON.stringify(content);
    if (this.sent.get(key) !== json) {
      await deliver();
      this.sent.set(key, json);
    }
  }
}
