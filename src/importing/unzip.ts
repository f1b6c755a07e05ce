import {range} from 'es-toolkit/math';
import {DecodeUTF8, Unzip, UnzipInflate, unzipSync, zipSync} from 'fflate';
import {mapInSlices} from '../domain/mapInSlices';
import {checkUnpackedSize} from './limits';

const BYTES_PER_STEP = 8192;

/** Unpacks the wanted files. It refuses an archive that would be too big as a whole, wanted or not. */
export function unzip(
  bytes: Uint8Array,
  isWanted: (path: string) => boolean,
): Record<string, Uint8Array> {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({name, originalSize}) {
      unpackedBytes += originalSize;
      checkUnpackedSize(unpackedBytes);
      return isWanted(name);
    },
  });
}

export function listZip(bytes: Uint8Array): string[] {
  const paths: string[] = [];
  unzip(bytes, path => {
    paths.push(path);
    return false;
  });
  return paths;
}

export function uncompressed(bytes: Uint8Array): Uint8Array {
  return zipSync(
    unzip(bytes, () => true),
    {level: 0},
  );
}

/** Unpacks the wanted text files a little at a time, so that the screen can draw meanwhile. */
export async function unzipTexts(
  bytes: Uint8Array,
  isWanted: (path: string) => boolean,
): Promise<Record<string, string>> {
  const texts: Record<string, string> = {};
  let unpackedBytes = 0;
  const archive = new Unzip(file => {
    if (!isWanted(file.name)) {
      return;
    }
    texts[file.name] = '';
    const decoder = new DecodeUTF8(text => (texts[file.name] += text));
    file.ondata = (error, data, isLast) => {
      if (error) {
        throw error;
      }
      unpackedBytes += data.length;
      checkUnpackedSize(unpackedBytes);
      decoder.push(data, isLast);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  await mapInSlices(range(0, bytes.length, BYTES_PER_STEP), start => {
    const end = start + BYTES_PER_STEP;
    archive.push(bytes.subarray(start, end), end >= bytes.length);
  });
  return texts;
}
