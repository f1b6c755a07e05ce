import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Settings} from '../domain/settings';
import {api, type EndpointContext} from './api';
import {settingsSlice} from './settingsSlice';

export type RootState = {
  [api.reducerPath]: ReturnType<typeof api.reducer>;
  settings: Settings;
};
export type AppDispatch = ThunkDispatch<
  RootState,
  EndpointContext,
  UnknownAction
>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createStore(
  context: EndpointContext,
  settings: Settings,
): AppStore {
  return configureStore({
    reducer: {[api.reducerPath]: api.reducer, settings: settingsSlice.reducer},
    preloadedState: {settings},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        // Both checks would walk every cached page on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}
