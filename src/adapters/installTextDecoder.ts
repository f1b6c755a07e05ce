import {TextDecoder} from '@exodus/bytes/encoding.js';

/** Expo's decoder knows only UTF-8, and the mail parser asks the global one for whatever a message declares. */
export function installTextDecoder(): void {
  // A getter, so that the encoding tables are not loaded at launch.
  Object.defineProperty(globalThis, 'TextDecoder', {
    configurable: true,
    get: () => TextDecoder,
  });
}
