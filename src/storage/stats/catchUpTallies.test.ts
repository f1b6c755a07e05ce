import fc from 'fast-check';
import sql from 'sql-template-tag';
import {addShows, allShows, openDiary, TODAY} from '../../../test/diary';
import {overlappingShow} from '../../../test/overlappingShows';
import {momentOf, shiftDay} from '../../domain/dates';
import {deleteConcert} from '../concerts/saveConcert';
import {stageConcertEdit} from '../concerts/stageConcert';
import {catchUpTallies} from './catchUpTallies';
import {COUNT_KINDS, countedAfresh} from './countsSql';
import {readTotals} from './readTotals';

async function openTalliedDiary(shows) {
  const phone = await openDiary({shows});
  await catchUpTallies(phone.diary);
  return phone;
}

function moveClock({services}, days: number) {
  services.clock.set(momentOf(shiftDay(TODAY, days), '12:00'));
}

async function showsCounted(diary) {
  return (await readTotals(diary, {})).shows;
}

const STEPS = {
  add: (diary, {draft}) => addShows(diary, [draft]),
  edit: (diary, {show, draft}) =>
    show &&
    diary.write(change => stageConcertEdit(change, show.id, show, draft)),
  delete: (diary, {show}) => show && deleteConcert(diary, show.id),
  changeDay: (diary, {days}) => {
    moveClock(diary, days);
    return catchUpTallies(diary);
  },
};

const step = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS)),
  draft: overlappingShow,
  index: fc.nat(100),
  days: fc.constantFrom(-1, 0, 1, 2, 90),
});

test.each(COUNT_KINDS)(
  'the %s tally equals a fresh count after any run of edits and days',
  kind =>
    fc.assert(
      fc.asyncProperty(
        fc.array(overlappingShow, {minLength: 20}),
        fc.array(step, {minLength: 8}),
        async (shows, steps) => {
          const {diary} = await openTalliedDiary(shows);

          for (const {name, draft, index, days} of steps) {
            const saved = await allShows(diary);
            const show = saved[index % saved.length];
            await STEPS[name](diary, {show, draft, days});
          }

          expect(
            await diary.db.query(
              sql`SELECT subjectId, count, amount FROM tallies WHERE kind = ${kind} AND (count OR amount) ORDER BY 1`,
            ),
          ).toEqual(
            await diary.db.query(
              sql`SELECT subjectId, count, amount FROM (${countedAfresh(kind, {}, diary.today())}) ORDER BY 1`,
            ),
          );
        },
      ),
      {seed: 7, numRuns: 12},
    ),
);

test('last night’s show counts even before the tallies catch up', async () => {
  const {diary} = await openTalliedDiary([{date: TODAY}]);

  moveClock(diary, 1);

  expect(await showsCounted(diary)).toBe(1);
});

test('last night’s show counts once when the tallies have caught up', async () => {
  const {diary} = await openTalliedDiary([{date: TODAY}]);
  moveClock(diary, 1);

  await catchUpTallies(diary);

  expect(await showsCounted(diary)).toBe(1);
});

test('a show stops counting when the date goes back to its day', async () => {
  const {diary} = await openTalliedDiary([{date: shiftDay(TODAY, -1)}]);
  moveClock(diary, -1);

  await catchUpTallies(diary);

  expect(await showsCounted(diary)).toBe(0);
});

test('an erased diary counts from nothing', async () => {
  const {diary} = await openTalliedDiary([{}, {artist: 'Squid'}]);
  await diary.erase();

  await addShows(diary, [{}]);

  expect(await showsCounted(diary)).toBe(1);
});
