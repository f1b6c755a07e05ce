import type {Diary} from '../../src/storage/Diary';
import {stageNewConcert} from '../../src/storage/concerts/stageConcert';
import {storePhoto} from '../../src/storage/photos';
import {readRecords} from '../../src/storage/records/readRecords';
import {stageSampleFestivals} from './sampleFestivals';
import {stageSampleGoals} from './sampleGoals';
import {sampleShows} from './sampleShows';

const PHOTOGRAPHED_SHOWS = [2, 4, 5, 9, 14, 20];
const PHOTOS_PER_SHOW = 3;

const sampleId = (index: number): string => `sample-${index}`;

/** Adds the sample shows and plans, unless they are there already. `drawPhoto` gives the address of a made-up picture. */
export async function loadSample(
  diary: Diary,
  drawPhoto?: (seed: number) => string,
): Promise<void> {
  const alreadyThere = await readRecords(diary.db, [sampleId(0)]);
  if (alreadyThere.length > 0) {
    return;
  }

  const shows = sampleShows(diary.today()).map((show, index) => ({
    ...show,
    id: sampleId(index),
  }));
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
    const now = diary.services.clock.now();
    shows.forEach(show => stageNewConcert(change, show.id, show, now));
    stageSampleFestivals(change, shows, diary.today());
    stageSampleGoals(change, shows, now);
  });
}
