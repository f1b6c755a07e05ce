import {unzipSync, zipSync} from 'fflate';
import {checkFileSize} from './limits';

/** Unpacks the wanted files. It refuses an archive that would be too big as a whole, wanted or not. */
export function unzip(
  bytes: Uint8Array,
  isWanted: (path: string) => boolean,
): Record<string, Uint8Array> {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({name, originalSize}) {
      unpackedBytes += originalSize;
      checkFileSize(unpackedBytes, 'Unpacked, that file');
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
