import {allShows, openDiary, support} from '../../../test/diary';
import {
  addFestival,
  addGoal,
  aSet,
  FRIDAY,
  SATURDAY,
  waitUntil,
} from '../../../test/plans';
import {historyNotes} from '../../domain/plans/actHistory';
import {venueNamed} from '../../domain/venue';
import {readActHistories} from './readActHistories';
import {markSetSeen, unmarkSetSeen} from './seenSets';

async function festivalAfter(shows, drafts = [aSet('Squid', '00:30-01:30')]) {
  const {diary} = await openDiary({shows});
  const festival = await addFestival(diary, drafts, {
    venue: venueNamed('Glanusk Park'),
    priceMinor: 25000,
    currency: 'GBP',
  });
  waitUntil(diary, FRIDAY);
  return {diary, setId: festival.sets[0].id, ...festival};
}

test('a seen set is an attended show on its festival day, without the ticket price', async () => {
  const {diary, setId, festivalId} = await festivalAfter([]);

  await markSetSeen(diary, {setId, familiarity: 'new'});

  expect(await allShows(diary)).toMatchObject([
    {
      type: 'festivalSet',
      artist: 'Squid',
      status: 'attended',
      date: FRIDAY,
      setTime: '00:30',
      festivalId,
      venue: {name: 'Glanusk Park'},
      priceMinor: null,
    },
  ]);
});

test('familiarity is asked for an act that the diary does not know', async () => {
  const {diary, setId} = await festivalAfter([]);

  expect(await markSetSeen(diary, {setId})).toBe('needsFamiliarity');
  expect(await allShows(diary)).toEqual([]);
});

test.each([
  ['superfan', 'superfan'],
  ['new', 'casual'],
])('an act last seen as %s is logged as %s', async (familiarity, now) => {
  const {diary, setId} = await festivalAfter([{artist: 'Squid', familiarity}]);

  await markSetSeen(diary, {setId});

  expect((await allShows(diary))[1].familiarity).toBe(now);
});

test('the day is asked for a set that has none', async () => {
  const {diary, setId} = await festivalAfter([], [aSet('Squid')]);

  expect(await markSetSeen(diary, {setId})).toBe('needsDay');
});

const TOO_EARLY = {
  code: 'invalid',
  message: 'A set can’t be marked as seen before its day.',
};

test('tomorrow’s set cannot be marked', async () => {
  const {diary, setId} = await festivalAfter(
    [],
    [aSet('Squid', '19:00', {day: SATURDAY})],
  );

  await expect(
    markSetSeen(diary, {setId, familiarity: 'fan'}),
  ).rejects.toMatchObject(TOO_EARLY);
});

test('tomorrow cannot be given as the day of a set that has none', async () => {
  const {diary, setId} = await festivalAfter([], [aSet('Squid')]);

  await expect(
    markSetSeen(diary, {setId, day: SATURDAY}),
  ).rejects.toMatchObject(TOO_EARLY);
});

test('before its festival, a set with no day is refused without a question', async () => {
  const {diary} = await openDiary();
  const {sets} = await addFestival(diary, [aSet('Squid')]);

  await expect(markSetSeen(diary, {setId: sets[0].id})).rejects.toMatchObject(
    TOO_EARLY,
  );
});

test('an act seen twice in one day is two shows', async () => {
  const {diary, sets} = await festivalAfter(
    [],
    [aSet('Squid', '14:00'), aSet('Squid', '22:00')],
  );

  await markSetSeen(diary, {setId: sets[0].id, familiarity: 'fan'});
  await markSetSeen(diary, {setId: sets[1].id});

  expect(await allShows(diary)).toMatchObject([
    {setTime: '14:00'},
    {setTime: '22:00'},
  ]);
});

test('a double tap makes one show', async () => {
  const {diary, setId} = await festivalAfter([]);

  await Promise.all(
    [1, 2].map(() => markSetSeen(diary, {setId, familiarity: 'fan'})),
  );

  expect(await allShows(diary)).toHaveLength(1);
});

test('a set can be marked again after it was unmarked', async () => {
  const {diary, setId} = await festivalAfter([]);
  await markSetSeen(diary, {setId, familiarity: 'fan'});
  await unmarkSetSeen(diary, setId);

  await markSetSeen(diary, {setId, familiarity: 'new'});

  expect(await allShows(diary)).toMatchObject([{familiarity: 'new'}]);
});

test('a set already logged by hand is linked, not repeated', async () => {
  const {diary, setId, festivalId} = await festivalAfter([
    {type: 'festivalSet', artist: 'Squid', date: FRIDAY, rating: 5},
  ]);

  await markSetSeen(diary, {setId});

  expect(await allShows(diary)).toMatchObject([{festivalId, rating: 5}]);
});

test('the line-up knows an act’s history', async () => {
  const {diary, festivalId} = await festivalAfter([
    {artist: 'Foals', date: '2019', acts: [support('Squid')]},
    {artist: 'Shame', date: '2014-05-01', acts: [support('Squid')]},
    {artist: 'Squid'},
    {artist: 'Squid', type: 'screening'},
  ]);
  await addGoal(diary, 'Squid');

  const histories = await readActHistories(diary, festivalId);

  expect(Object.values(histories).map(historyNotes)).toEqual([
    ['On your bucket list', 'Seen 3 times', 'Opened for Shame in 2014'],
  ]);
});
