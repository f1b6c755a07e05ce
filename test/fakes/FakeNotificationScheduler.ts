import {sortBy} from 'es-toolkit/array';
import type {
  NotificationPayload,
  NotificationScheduler,
} from '../../src/services/reminders';

export interface HeldNotification extends NotificationPayload {
  id: string;
  at: Date;
}

/** Holds notifications as a phone would, and records each call. */
export class FakeNotificationScheduler implements NotificationScheduler {
  readonly calls: (
    | [method: 'schedule', id: string, at: Date, payload: NotificationPayload]
    | [method: 'cancel', id: string]
  )[] = [];
  private readonly held = new Map<string, HeldNotification>();

  async schedule(
    id: string,
    at: Date,
    payload: NotificationPayload,
  ): Promise<void> {
    this.calls.push(['schedule', id, at, payload]);
    this.held.set(id, {id, at, ...payload});
  }

  async cancel(id: string): Promise<void> {
    this.calls.push(['cancel', id]);
    this.held.delete(id);
  }

  async listIds(): Promise<string[]> {
    return [...this.held.keys()];
  }

  /** Earliest first. */
  all(): HeldNotification[] {
    return sortBy([...this.held.values()], ['at']);
  }

  shownAt(moment: Date): HeldNotification[] {
    return this.all().filter(
      ({at, live}) =>
        at <= moment && moment.getTime() < (live?.endsAt ?? Infinity),
    );
  }

  waitingAt(moment: Date): HeldNotification[] {
    return this.all().filter(({at}) => at > moment);
  }
}
