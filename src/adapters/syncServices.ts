import {getRandomValues} from 'expo-crypto';
import {fetch} from 'expo/fetch';
import type {SyncServices} from '../services/sync';
import {cipher} from './cipher';
import {secretStore} from './secretStore';
import {serverUrlFrom} from './serverUrl';

// Expo's Babel preset writes the variable's value into the bundle.
declare const process: {env: {EXPO_PUBLIC_SERVER_URL?: string}};

export const syncServices: SyncServices = {
  cipher,
  http: fetch,
  // Not getRandomBytes, which falls back on Math.random under a debugger.
  randomBytes: count => getRandomValues(new Uint8Array(count)),
  secretStore,
  serverUrl: serverUrlFrom(process.env.EXPO_PUBLIC_SERVER_URL, !__DEV__),
};
