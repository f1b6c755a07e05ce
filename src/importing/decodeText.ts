import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {detect} from 'chardet';
import isUtf8 from 'isutf8';

/** The detector is slow, and a longer sample tells it no more. */
const SAMPLE_BYTES = 16_384;

export function decodeText(bytes: Uint8Array): string {
  // On its own, chardet takes English UTF-8 with a single accent for Latin-1. jschardet does not, but Metro
  // gets the build of it that needs Node's zlib.
  const encoding = isUtf8(bytes)
    ? 'utf-8'
    : detect(bytes.subarray(0, SAMPLE_BYTES));
  return legacyHookDecode(bytes, encoding ?? undefined);
}
