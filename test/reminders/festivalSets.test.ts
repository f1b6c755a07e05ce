import {range} from 'es-toolkit/math';
import {momentOf} from '../../src/domain/dates';
import {linkTo} from '../../src/domain/links';
import {deleteFestival} from '../../src/storage/festivals/saveFestival';
import {importTimetable, planSet} from '../../src/storage/festivals/saveSets';
import {manyShows} from '../diary';
import {addFestival, aSet, FRIDAY, SATURDAY} from '../plans';
import {runApp} from './phone';

async function planBigThief(times = '19:00-20:00', shows = []) {
  const phone = await runApp({shows});
  const {festivalId, sets} = await addFestival(phone.diary, [
    aSet('Big Thief', times),
    aSet('Squid', '21:00-22:00'),
  ]);
  await phone.after(() => planSet(phone.diary, sets[0].id, true));
  return {...phone, festivalId, setId: sets[0].id};
}

test('only a planned set reminds, 15 minutes ahead', async () => {
  const phone = await planBigThief();

  expect(phone.waiting()).toMatchObject([
    {
      at: momentOf(FRIDAY, '18:45'),
      title: 'Big Thief at 19:00',
      body: 'Mountain · Green Man',
      link: linkTo('festival', phone.festivalId),
    },
  ]);
});

test('a set after midnight reminds on the next calendar day', async () => {
  const phone = await planBigThief('01:00-02:00');

  await phone.waitUntil(SATURDAY, '00:10');

  expect(phone.waiting()[0].at).toEqual(momentOf(SATURDAY, '00:45'));
});

test('sets that are over take no room from tomorrow’s', async () => {
  const phone = await runApp();
  const {sets} = await addFestival(
    phone.diary,
    range(80).map(index =>
      aSet(`Act ${index}`, '14:00-15:00', {
        day: index < 30 ? FRIDAY : SATURDAY,
      }),
    ),
  );
  await phone.after(() =>
    Promise.all(sets.map(({id}) => planSet(phone.diary, id, true))),
  );

  await phone.waitUntil(FRIDAY, '23:00');

  expect(phone.waiting()).toHaveLength(45);
});

test('a set with no time has no reminder', async () => {
  const phone = await planBigThief('');

  expect(phone.waiting()).toEqual([]);
});

test.each([
  ['is no longer planned', ({diary, setId}) => planSet(diary, setId, false)],
  [
    'loses its festival',
    ({diary, festivalId}) => deleteFestival(diary, festivalId),
  ],
  [
    'is dropped from the timetable',
    ({diary, festivalId}) =>
      importTimetable(diary, {
        festivalId,
        sets: [aSet('Squid', '21:00-22:00')],
        isWhole: true,
      }),
  ],
])('a set that %s loses its reminder', async (_, change) => {
  const phone = await planBigThief();

  await phone.after(() => change(phone));

  expect(phone.waiting()).toEqual([]);
});

test('sixty later shows do not crowd out a set', async () => {
  const phone = await planBigThief('19:00-20:00', manyShows(60, '2027-09-01'));

  expect(phone.waiting()[0].kind).toBe('set');
});
