import {omit} from 'es-toolkit/object';
import fc from 'fast-check';
import {matchKey} from '../../src/domain/names';
import {deleteConcert} from '../../src/storage/concerts/saveConcert';
import {storePhoto} from '../../src/storage/photos';
import {recordMatch} from '../../src/storage/plans/matches';
import {catchUpTicks} from '../../src/storage/plans/ticks';
import {readTier, saveSettings} from '../../src/storage/settings';
import {exported, exportedJson, filledTables, restore, wipe} from '../backups';
import {addShows, allShows, openDiary} from '../diary';
import {addFestival, addGoal, aSet} from '../plans';
import {anyName, anyShow} from '../randomShows';

const someNames = fc.uniqueArray(anyName, {selector: matchKey, maxLength: 4});

const anyDiary = fc.record({
  shows: fc.array(
    fc.record({show: anyShow, pictures: fc.array(fc.uuid(), {maxLength: 3})}),
    {maxLength: 25, size: 'max'},
  ),
  goals: someNames,
  lineUp: someNames,
  deletedCount: fc.nat(2),
  settings: fc.record({
    currency: fc.constantFrom('GBP', 'SEK'),
    theme: fc.constantFrom('system', 'dark'),
  }),
});

async function openFreeDiary({shows, goals, lineUp, deletedCount, settings}) {
  const phone = await openDiary();
  const {diary} = phone;
  for (const goal of goals) {
    await addGoal(diary, goal);
  }
  await addFestival(
    diary,
    lineUp.map(artist => aSet(artist, '19:00-20:00')),
  );

  const ids = [];
  for (const {show, pictures} of shows) {
    const photos = await Promise.all(
      pictures.map(uri => storePhoto(diary, uri)),
    );
    ids.push(...(await addShows(diary, [{...show, photos}])));
  }
  for (const loserId of ids.slice(1, 5)) {
    await recordMatch(diary, 'bestShows', {winnerId: ids[0], loserId});
  }
  for (const id of ids.slice(0, deletedCount)) {
    await deleteConcert(diary, id);
  }
  await catchUpTicks(diary);
  await saveSettings(diary, {...settings, isSubscriber: false});
  return phone;
}

async function everythingIn(phone) {
  return {
    shows: await allShows(phone.diary),
    entities: await exportedJson(phone),
    photos: Object.fromEntries(phone.services.photoFiles.stored),
  };
}

test('any diary is the same after it is exported, wiped and restored on the free tier', () =>
  fc.assert(
    fc.asyncProperty(anyDiary, async contents => {
      const phone = await openFreeDiary(contents);
      const before = await everythingIn(phone);
      const backup = await exported(phone, 'zip');

      await wipe(phone);
      expect(omit(await filledTables(phone), ['settings'])).toEqual({});
      await restore(phone, backup);

      expect(await everythingIn(phone)).toEqual(before);
      expect(await readTier(phone.diary)).toBe('free');
    }),
    {seed: 2027, numRuns: 40},
  ));
