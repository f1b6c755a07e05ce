import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {defaultSettings, type Settings} from '../domain/settings';

/** Every screen needs the settings at once, so they are not a query. The store is made with the saved ones. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: defaultSettings('USD'),
  reducers: {
    settingsChanged: (_, {payload}: PayloadAction<Settings>) => payload,
  },
});

export const {settingsChanged} = settingsSlice.actions;
