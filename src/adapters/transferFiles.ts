import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {millisecondsInDay} from 'date-fns/constants';
import {delay} from 'es-toolkit/promise';
import {Directory, File, FileMode, Paths} from 'expo-file-system';
import {
  BEST_SPEED,
  getUncompressedSize,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import type {PickedFile, TransferFiles, Watcher} from '../services/files';
import {openShareSheet} from './openShareSheet';
import {pathIn, removeIfThere} from './paths';
import {pathOf} from './photoFiles';

const EXPORTS_FOLDER = 'exports';
const UNZIPPED_FOLDER = 'unzipped';

/** An export holds the diary or the recovery code unencrypted. It gets a day, since an app that was given it may read it late. */
export async function removeOldTransfers(): Promise<void> {
  for (const {name, path, mtime} of await readDir(CachesDirectoryPath)) {
    const isOld = Date.now() - Number(mtime) > millisecondsInDay;
    if (isOld && [EXPORTS_FOLDER, UNZIPPED_FOLDER].includes(name)) {
      await unlink(path);
    }
  }
}

async function emptyFolder(name: string): Promise<Directory> {
  const folder = new Directory(Paths.cache, name);
  await removeIfThere(pathIn(folder.uri));
  folder.create();
  return folder;
}

function described({name, size, uri}: File): PickedFile {
  return {name, size, uri};
}

function filesIn(folder: Directory): PickedFile[] {
  return folder
    .list()
    .flatMap(entry =>
      entry instanceof Directory ? filesIn(entry) : described(entry),
    );
}

async function removingOnFailure(
  folder: Directory,
  work: () => Promise<unknown>,
): Promise<void> {
  try {
    await work();
  } catch (error) {
    await removeIfThere(pathIn(folder.uri));
    throw error;
  }
}

/** Passes on the progress of zipping or unzipping into `folder`. */
async function fill(
  folder: Directory,
  {onProgress}: Watcher,
  work: () => Promise<unknown>,
): Promise<void> {
  const subscription = subscribe(({progress}) => onProgress?.(progress));
  try {
    await removingOnFailure(folder, work);
  } finally {
    subscription.remove();
  }
}

/** While zipping, the library reports once for each file, but on Android every report says 100%. */
function countingFiles(fileCount: number, {onProgress}: Watcher): Watcher {
  let zippedCount = 0;
  return {
    onProgress(reported) {
      if (reported > 0 && zippedCount < fileCount) {
        zippedCount += 1;
        onProgress?.(zippedCount / fileCount);
      }
    },
  };
}

async function writeParts(
  file: File,
  parts: AsyncIterable<string> | Iterable<string>,
): Promise<void> {
  file.create();
  // On a full iPhone a handle throws an error, where appending with `file.write` raises a native exception.
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const part of parts) {
      handle.writeBytes(new TextEncoder().encode(part));
      // Writing holds the thread that answers touches.
      await delay(0);
    }
  } finally {
    handle.close();
  }
}

export const transferFiles: TransferFiles = {
  async write(name, parts) {
    const folder = await emptyFolder(EXPORTS_FOLDER);
    const file = new File(folder, name);
    await removingOnFailure(folder, () => writeParts(file, parts));
    return described(file);
  },

  async zip(name, {file, photoIds}, watcher) {
    const folder = new File(file.uri).parentDirectory;
    const archive = new File(folder, name);
    const paths = [pathIn(file.uri), ...photoIds.map(id => pathOf(id, 'full'))];
    await fill(folder, countingFiles(paths.length, watcher), () =>
      zip(paths, pathIn(archive.uri), {
        compressionLevel: BEST_SPEED,
        signal: watcher.signal,
      }),
    );
    return described(archive);
  },

  share: ({uri}, mimeType) => openShareSheet(uri, mimeType),

  async readPart({uri}, start, byteCount) {
    // Reading holds the thread that answers touches.
    await delay(0);
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = start;
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  async unzip({uri}, watcher) {
    const folder = await emptyFolder(UNZIPPED_FOLDER);
    if ((await getUncompressedSize(pathIn(uri))) > Paths.availableDiskSpace) {
      throw new Error('No space left to unzip the file.');
    }
    await fill(folder, watcher, () =>
      unzip(pathIn(uri), pathIn(folder.uri), {signal: watcher.signal}),
    );
    return filesIn(folder);
  },

  async clearCache() {
    // On iOS the pickers copy to the temporary folder, and other apps to the inbox.
    for (const folder of [
      CachesDirectoryPath,
      TemporaryDirectoryPath,
      `${DocumentDirectoryPath}/Inbox`,
    ]) {
      const entries = (await exists(folder)) ? await readDir(folder) : [];
      // The system keeps a few items of its own there, which an app may not remove.
      await Promise.allSettled(entries.map(({path}) => unlink(path)));
    }
  },
};
