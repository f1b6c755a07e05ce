import {noop} from 'es-toolkit/function';
import {useSelector} from 'react-redux';
import type {Settings} from '../domain/settings';
import {saveSettings} from '../storage/settings';
import {api, run} from './api';
import {deleteAllData, type Reach} from './deleteAllData';
import {settingsSlice} from './settingsSlice';

/** The settings that a screen may simply set. */
type Preferences = Pick<
  Settings,
  'currency' | 'notifyAnniversaries' | 'searchArtistsOnline' | 'theme'
>;

export const settingsApi = api.injectEndpoints({
  endpoints: build => ({
    savePreferences: build.mutation<void, Partial<Preferences>>({
      queryFn: run(({diary}, preferences) => saveSettings(diary, preferences)),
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

export function useSettings(): Settings {
  return useSelector(settingsSlice.selectSlice);
}
