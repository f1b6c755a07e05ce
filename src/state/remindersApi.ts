import {shiftDay} from '../domain/dates';
import {formatterFor} from '../domain/format';
import type {ComingShow} from '../reminders/Outlook';
import {planReminders, type ReminderPlan} from '../reminders/planReminders';
import {planWidgets} from '../reminders/planWidgets';
import type {NotificationAccess, WidgetTimelines} from '../services/reminders';
import type {Diary} from '../storage/Diary';
import {
  hasLiveStatus,
  readComingShows,
  switchLiveStatus,
} from '../storage/reminders/comingShows';
import {readOutlook, readWidgetOutlook} from '../storage/reminders/readOutlook';
import {api, CONCERT_TAGS, run} from './api';

export async function readReminderPlan(diary: Diary): Promise<ReminderPlan> {
  const {clock, locale} = diary.services;
  return planReminders(await readOutlook(diary), clock.now(), locale.tag);
}

export const remindersApi = api.injectEndpoints({
  endpoints: build => ({
    /** Those that can be live at some time today. */
    getShowsAroundToday: build.query<ComingShow[], void>({
      queryFn: run(({diary}) =>
        readComingShows(diary, shiftDay(diary.today(), 2)),
      ),
      providesTags: CONCERT_TAGS,
    }),
    hasLiveStatus: build.query<boolean, string>({
      queryFn: run(({diary}, id) => hasLiveStatus(diary, id)),
      providesTags: ['concert'],
    }),
    getWidgets: build.query<WidgetTimelines, void>({
      queryFn: run(async ({diary, services: {clock, locale}}) =>
        planWidgets(
          await readWidgetOutlook(diary),
          clock.now(),
          formatterFor(locale.tag),
        ),
      ),
      providesTags: [...CONCERT_TAGS, 'settings'],
    }),
    /** `keepRemindersCurrent` keeps this up to date. */
    getNotificationAccess: build.query<NotificationAccess, void>({
      queryFn: run(({services}) => services.reminders.permission.read()),
    }),

    switchLiveStatus: build.mutation<void, {id: string; isOn: boolean}>({
      queryFn: run(({diary}, {id, isOn}) => switchLiveStatus(diary, id, isOn)),
    }),
  }),
});

export const {
  useGetShowsAroundTodayQuery,
  useHasLiveStatusQuery,
  useGetWidgetsQuery,
  useGetNotificationAccessQuery,
  useSwitchLiveStatusMutation,
} = remindersApi;
