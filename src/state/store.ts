import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {api, type EndpointContext} from './api';

export type RootState = {[api.reducerPath]: ReturnType<typeof api.reducer>};
export type AppDispatch = ThunkDispatch<
  RootState,
  EndpointContext,
  UnknownAction
>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createStore(context: EndpointContext): AppStore {
  return configureStore({
    reducer: {[api.reducerPath]: api.reducer},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        // Only RTK Query writes this state, and both checks would walk every cached page on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}
