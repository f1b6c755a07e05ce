import type {ReminderServices} from '../services/reminders';

export function createReminderServices(): ReminderServices {
  return {};
}
