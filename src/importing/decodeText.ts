import {legacyHookDecode, TextDecoder} from '@exodus/bytes/encoding.js';
import {detect} from 'chardet';
import {attempt} from 'es-toolkit/util';

/** The detector is slow, and a longer sample tells it no more. */
const SAMPLE_BYTES = 16_384;
/** Japanese mail is often in ISO-2022-JP, which passes for UTF-8 since it has only seven bits. */
const SHIFT_TO_KANJI = '\x1B$B';

export function decodeText(bytes: Uint8Array): string {
  // On its own, chardet takes English UTF-8 with a single accent for Latin-1. jschardet does not, but with
  // no JIT it takes four seconds to load.
  const [, asUtf8] = attempt(() =>
    new TextDecoder('utf-8', {fatal: true}).decode(bytes),
  );
  if (asUtf8?.includes(SHIFT_TO_KANJI)) {
    return new TextDecoder('iso-2022-jp').decode(bytes);
  }
  return (
    asUtf8 ??
    legacyHookDecode(
      bytes,
      detect(bytes.subarray(0, SAMPLE_BYTES)) ?? undefined,
    )
  );
}
