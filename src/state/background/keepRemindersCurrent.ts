import type {BackgroundTask} from './BackgroundTask';

export const keepRemindersCurrent: BackgroundTask = () => [];
