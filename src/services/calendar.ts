import type {Day} from '../domain/dates';

export interface CalendarEvent {
  /** Shared by the occurrences of a repeating event. */
  id: string;
  title: string;
  /** On the wall clock: "2027-03-06T21:00", or the day alone for an all-day event. */
  start: string;
  location: string;
  /** With the event's link, if it has one. */
  notes: string;
  organizer: string;
}

export interface DateWindow {
  from: Day;
  /** The first day after the window. */
  until: Day;
}

export interface CalendarSource {
  /** Whether the user has already said no. It never prompts. */
  isAccessDenied(): Promise<boolean>;
  /** Shows the system's prompt if the user has not answered it yet. */
  requestAccess(): Promise<'granted' | 'denied'>;
  readEvents(window: DateWindow): Promise<CalendarEvent[]>;
}
