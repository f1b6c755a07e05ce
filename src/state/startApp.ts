import {noop} from 'es-toolkit/function';
import type {CoreServices} from '../services/Services';
import {Diary} from '../storage/Diary';
import {sweepLoosePhotos} from '../storage/photos';
import {readSettings} from '../storage/settings';
import {Sync} from '../sync/Sync';
import type {AppContext, BackgroundTask} from './background/BackgroundTask';
import {catchUpWithToday} from './background/catchUpWithToday';
import {keepInSync} from './background/keepInSync';
import {keepRemindersCurrent} from './background/keepRemindersCurrent';
import {refreshEntitlement} from './background/refreshEntitlement';
import {refreshQueries} from './background/refreshQueries';
import {refreshSettings} from './background/refreshSettings';
import {loadFirstPage} from './loadFirstPage';
import {createStore} from './store';

const BACKGROUND_TASKS: BackgroundTask[] = [
  refreshQueries,
  refreshSettings,
  refreshEntitlement,
  catchUpWithToday,
  keepRemindersCurrent,
  keepInSync,
];

export interface RunningApp extends AppContext {
  stop(): void;
}

export type OpenDiary = Pick<AppContext, 'diary' | 'sync'>;

/** Everything below the screens: opens the diary unless it is open, builds the store and starts the background tasks. */
export async function startApp(
  services: CoreServices,
  alreadyOpen?: OpenDiary,
): Promise<RunningApp> {
  const {diary, sync} = alreadyOpen ?? (await openDiary(services));
  const store = createStore({diary, services, sync}, await readSettings(diary));
  // If this fails, the Diary screen asks again and shows why.
  await loadFirstPage(diary, store).catch(noop);

  const context = {diary, services, store, sync};
  const stops = BACKGROUND_TASKS.flatMap(start => start(context));
  return {...context, stop: () => stops.forEach(stop => stop())};
}

async function openDiary(services: CoreServices): Promise<OpenDiary> {
  const diary = await Diary.open(services);
  await sweepLoosePhotos(diary);
  return {diary, sync: new Sync(diary, services.sync)};
}
