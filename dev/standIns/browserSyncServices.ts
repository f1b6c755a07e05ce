import {del, get, set} from 'idb-keyval';
import type {Network} from '../../src/services/device';
import type {SyncServices} from '../../src/services/sync';
import {webCipher, webRandomBytes} from './webCipher';

const SECRET_KEY = 'keychain';

/** Talks to the real server: the one that `npm run dev` starts, unless VITE_SERVER_URL names another. */
export const browserSyncServices = (network: Network): SyncServices => ({
  cipher: webCipher,
  http: (url, request) =>
    network.isOnline()
      ? fetch(url, request)
      : Promise.reject(new TypeError('The panel has taken the phone offline.')),
  randomBytes: webRandomBytes,
  secretStore: {
    read: async () => (await get<string>(SECRET_KEY)) ?? null,
    write: secret => set(SECRET_KEY, secret),
    clear: () => del(SECRET_KEY),
  },
  // Scripts that start a server of their own leave its address in local storage.
  serverUrl:
    localStorage.getItem('serverUrl') ??
    import.meta.env.VITE_SERVER_URL ??
    'http://127.0.0.1:3000',
});
