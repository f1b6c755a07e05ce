import type {Diary} from '../Diary';

/** Those of the photos whose files are on this device. */
export async function withFiles(
  {services}: Diary,
  photoIds: string[],
): Promise<string[]> {
  const found: string[] = [];
  for (const id of photoIds) {
    if (await services.photoFiles.has(id)) {
      found.push(id);
    }
  }
  return found;
}
