import {exists, unlink} from '@dr.pogodin/react-native-fs';

/** Expo speaks in percent-encoded addresses, and the other file libraries in plain paths. */
export function pathIn(uri: string): string {
  return decodeURIComponent(new URL(uri).pathname);
}

/** A folder goes with all that is in it. */
export async function removeIfThere(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
