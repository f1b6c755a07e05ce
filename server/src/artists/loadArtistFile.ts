import {open} from 'node:fs/promises';
import {z} from 'zod';
import type {ArtistsRepository, ListedArtist} from './artists.repository';

const BATCH_SIZE = 5000;
/** A diary takes no longer name. */
const MAX_NAME_LENGTH = 200;

const listedArtistSchema = z.object({
  name: z.string().trim(),
  id: z.union([z.string(), z.number().transform(String)]).nullish(),
  imageUrl: z.url().nullish(),
});

function artistOn(line: string, lineNumber: number): ListedArtist {
  if (
    line.includes('\0') ||
    (line.includes('\uFFFD') && !line.startsWith('{'))
  ) {
    throw new Error(`Line ${lineNumber} is not UTF-8 text.`);
  }
  if (!/^\{\s*"/.test(line)) {
    return {name: line};
  }
  try {
    return listedArtistSchema.parse(JSON.parse(line));
  } catch (error) {
    const reason =
      error instanceof z.ZodError ? z.prettifyError(error) : 'broken JSON';
    throw new Error(`Line ${lineNumber} is not an artist: ${reason}`);
  }
}

/** Loads a file with a name, or a JSON object, on each line. Loading it again changes nothing. */
export async function loadArtistFile(
  artists: ArtistsRepository,
  path: string,
): Promise<{loaded: number; tooLong: number}> {
  const counts = {loaded: 0, tooLong: 0};
  const batch: ListedArtist[] = [];
  let lineNumber = 0;

  const file = await open(path);
  try {
    for await (const line of file.readLines()) {
      lineNumber += 1;
      const artist = artistOn(line.trim(), lineNumber);
      if (artist.name.length > MAX_NAME_LENGTH) {
        counts.tooLong += 1;
      } else if (artist.name) {
        counts.loaded += 1;
        batch.push(artist);
      }
      if (batch.length === BATCH_SIZE) {
        await artists.put(batch.splice(0));
      }
    }
  } finally {
    await file.close();
  }
  await artists.put(batch);
  await artists.tidy();
  return counts;
}
