import {Platform} from 'react-native';
import RNCalendarEvents, {
  type CalendarEventReadable,
} from 'react-native-calendar-events';
import {clockTimeOf, dayOf, momentOf} from '../domain/dates';
import {joinKnown} from '../domain/words';
import type {CalendarEvent, CalendarSource} from '../services/calendar';

/** Our patch adds the organiser. */
type NativeEvent = CalendarEventReadable & {organizer?: string | null};

const READ_ONLY = true;

function startOf({startDate, allDay}: NativeEvent): string {
  const moment = new Date(startDate);
  if (!allDay) {
    return `${dayOf(moment)}T${clockTimeOf(moment)}`;
  }
  // An all-day event starts at midnight UTC on Android, and at local midnight on iOS.
  return Platform.OS === 'android'
    ? startDate.slice(0, 'yyyy-mm-dd'.length)
    : dayOf(moment);
}

function eventFrom(event: NativeEvent): CalendarEvent {
  return {
    id: event.id,
    title: event.title ?? '',
    start: startOf(event),
    location: event.location ?? '',
    notes: joinKnown([event.notes, event.description, event.url], '\n'),
    organizer: event.organizer ?? '',
  };
}

export const calendar: CalendarSource = {
  async isAccessDenied() {
    const status = await RNCalendarEvents.checkPermissions(READ_ONLY);
    return status === 'denied' || status === 'restricted';
  },
  async requestAccess() {
    const status = await RNCalendarEvents.requestPermissions(READ_ONLY);
    return status === 'authorized' ? 'granted' : 'denied';
  },
  async readEvents({from, until}) {
    const events = await RNCalendarEvents.fetchAllEvents(
      momentOf(from).toISOString(),
      momentOf(until).toISOString(),
    );
    return events.map(eventFrom);
  },
};
