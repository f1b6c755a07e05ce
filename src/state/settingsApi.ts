import type {Settings} from '../domain/settings';
import {readSettings} from '../storage/settings';
import {api, run} from './api';

export const settingsApi = api.injectEndpoints({
  endpoints: build => ({
    getSettings: build.query<Settings, void>({
      queryFn: run(({diary}) => readSettings(diary)),
      providesTags: ['settings'],
    }),
  }),
});

/** The settings are read before the first screen, so they are always there. */
export function useSettings(): Settings {
  const {data} = settingsApi.endpoints.getSettings.useQueryState();
  if (!data) {
    throw new Error('The settings are read by startApp.');
  }
  return data;
}
