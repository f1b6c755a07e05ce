import {noop} from 'es-toolkit/function';
import {readSettings} from '../../storage/settings';
import {api} from '../api';
import {settingsChanged} from '../settingsSlice';
import type {BackgroundTask} from './BackgroundTask';

/** Keeps the store's settings, and the queries that depend on them, equal to what is saved. */
export const refreshSettings: BackgroundTask = ({diary, store}) => {
  const refresh = async (): Promise<void> => {
    store.dispatch(settingsChanged(await readSettings(diary)));
    store.dispatch(api.util.invalidateTags(['settings']));
  };
  return [diary.onSettingsChange(() => refresh().catch(noop))];
};
