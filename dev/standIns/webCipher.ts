import {concatBytes} from '@noble/hashes/utils.js';
import {memoize} from 'es-toolkit/function';
import type {Bytes, Cipher} from '../../src/services/sync';

const NONCE_BYTES = 12;
const name = 'AES-GCM';

const importKey = memoize((key: Bytes) =>
  crypto.subtle.importKey('raw', key, name, false, ['encrypt', 'decrypt']),
);

export function webRandomBytes(count: number): Bytes {
  return crypto.getRandomValues(new Uint8Array(count));
}

/** The phone's cipher on Web Crypto, which browsers and Node both have. */
export const webCipher: Cipher = {
  async seal(key, plain, additionalData) {
    const iv = webRandomBytes(NONCE_BYTES);
    const sealed = await crypto.subtle.encrypt(
      {name, iv, additionalData},
      await importKey(key),
      plain,
    );
    return concatBytes(iv, new Uint8Array(sealed));
  },

  async open(key, sealed, additionalData) {
    const plain = await crypto.subtle.decrypt(
      {name, iv: sealed.subarray(0, NONCE_BYTES), additionalData},
      await importKey(key),
      sealed.subarray(NONCE_BYTES),
    );
    return new Uint8Array(plain);
  },
};
