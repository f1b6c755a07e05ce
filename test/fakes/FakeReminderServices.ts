import type {
  LiveStatus,
  NotificationAccess,
  NotificationPermission,
  ReminderServices,
  WidgetTimelines,
} from '../../src/services/reminders';
import {FakeLinks} from './device';
import {FakeNotificationScheduler} from './FakeNotificationScheduler';

class FakeNotificationPermission implements NotificationPermission {
  /** What the user says when asked, or has since chosen in the system's settings. */
  answer: 'granted' | 'denied' = 'granted';
  isPunctual = true;
  timesAsked = 0;

  async read(): Promise<NotificationAccess> {
    return {
      permission: this.timesAsked > 0 ? this.answer : 'unasked',
      isPunctual: this.isPunctual,
    };
  }

  async request(): Promise<void> {
    this.timesAsked += 1;
  }

  async openAlarmSettings(): Promise<void> {
    this.isPunctual = true;
  }
}

class FakeDisplay<Content> {
  content: Content | null = null;
  timesShown = 0;
  isSwitchedOff = false;

  async show(content: Content | null): Promise<void> {
    if (this.isSwitchedOff) {
      throw new Error('Switched off in the system’s settings.');
    }
    this.content = content;
    this.timesShown += 1;
  }
}

export class FakeReminderServices implements ReminderServices {
  readonly liveActivity = new FakeDisplay<LiveStatus>();
  readonly permission = new FakeNotificationPermission();
  readonly scheduler = new FakeNotificationScheduler();
  readonly taps = new FakeLinks();
  readonly widgets = new FakeDisplay<WidgetTimelines>();
}
