import type {Diary} from '../../src/storage/Diary';
import {stageNewConcert} from '../../src/storage/concerts/stageConcert';
import {storePhoto} from '../../src/storage/photos';
import {readRecords} from '../../src/storage/records/readRecords';
import {sampleShows} from './sampleShows';

const PHOTOGRAPHED_SHOWS = [2, 4, 5, 9, 14, 20];
const PHOTOS_PER_SHOW = 3;

const sampleId = (index: number): string => `sample-${index}`;

/** Adds the sample shows, unless they are there already. `drawPhoto` gives the address of a made-up picture. */
export async function loadSample(
  diary: Diary,
  drawPhoto?: (seed: number) => string,
): Promise<void> {
  const alreadyThere = await readRecords(diary.db, [sampleId(0)]);
  if (alreadyThere.length > 0) {
    return;
  }

  const shows = sampleShows(diary.today());
  for (const [index, show] of shows.entries()) {
    while (
      drawPhoto &&
      PHOTOGRAPHED_SHOWS.includes(index) &&
      show.photos.length < PHOTOS_PER_SHOW
    ) {
      show.photos.push(
        await storePhoto(
          diary,
          drawPhoto(index * PHOTOS_PER_SHOW + show.photos.length),
        ),
      );
    }
  }
  // A plain write, so that the sample also loads on the free tier.
  await diary.write(change => {
    shows.forEach((show, index) =>
      stageNewConcert(
        change,
        sampleId(index),
        show,
        diary.services.clock.now(),
      ),
    );
  });
}
