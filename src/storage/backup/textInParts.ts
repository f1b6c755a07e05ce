import {getBOMEncoding, TextDecoder} from '@exodus/bytes/encoding.js';
import {Refusal} from '../../domain/Refusal';
import type {PickedFile, TransferFiles, Watcher} from '../../services/files';
import {stopIfCancelled} from './watching';

export const PART_BYTES = 512 * 1024;
const BOM_BYTES = 3;

/** A backup's text. Unlike an import, it never guesses the encoding: a wrong guess would restore garbled names. */
export async function* textInParts(
  files: TransferFiles,
  file: PickedFile,
  watcher: Watcher,
): AsyncGenerator<string> {
  const encoding = getBOMEncoding(await files.readPart(file, 0, BOM_BYTES));
  const decoder = new TextDecoder(encoding ?? 'utf-8', {fatal: true});
  const decode = (bytes: Uint8Array, isLast: boolean): string => {
    try {
      return decoder.decode(bytes, {stream: !isLast});
    } catch {
      throw new Refusal(
        'invalid',
        'That file isn’t a zip or UTF-8 text. Choose a backup just as Loud Years saved it.',
      );
    }
  };

  for (let start = 0; start < file.size; start += PART_BYTES) {
    stopIfCancelled(watcher);
    const bytes = await files.readPart(file, start, PART_BYTES);
    yield decode(bytes, start + PART_BYTES >= file.size);
  }
}
