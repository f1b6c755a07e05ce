import {noop} from 'es-toolkit/function';
import type {Settings} from '../domain/settings';
import {readSettings, saveSettings} from '../storage/settings';
import {api, run} from './api';
import {deleteAllData, type Reach} from './deleteAllData';

/** The settings that a screen may simply set. */
type Preferences = Pick<
  Settings,
  'currency' | 'notifyAnniversaries' | 'searchArtistsOnline' | 'theme'
>;

export const settingsApi = api.injectEndpoints({
  endpoints: build => ({
    getSettings: build.query<Settings, void>({
      queryFn: run(({diary}) => readSettings(diary)),
      providesTags: ['settings'],
    }),
    savePreferences: build.mutation<void, Partial<Preferences>>({
      queryFn: run(({diary}, preferences) => saveSettings(diary, preferences)),
      invalidatesTags: ['settings'],
    }),
    deleteAllData: build.mutation<void, Reach>({
      queryFn: run(deleteAllData),
      // Every tag in use, whichever area added it. A failure may have come half way, so it refreshes too.
      async onQueryStarted(_, {dispatch, getState, queryFulfilled}) {
        await queryFulfilled.catch(noop);
        const {tags} = getState()[api.reducerPath].provided;
        dispatch(
          api.util.invalidateTags(Object.keys(tags) as (keyof typeof tags)[]),
        );
      },
    }),
  }),
});

export const {useSavePreferencesMutation, useDeleteAllDataMutation} =
  settingsApi;

/** The settings are read before the first screen, so they are always there. */
export function useSettings(): Settings {
  const {data} = settingsApi.endpoints.getSettings.useQueryState();
  if (!data) {
    throw new Error('The settings are read by startApp.');
  }
  return data;
}
