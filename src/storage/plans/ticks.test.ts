import {
  addShows,
  aDraft,
  openDiary,
  songs,
  support,
  TODAY,
} from '../../../test/diary';
import {
  addFestival,
  addGoal,
  aSet,
  GREEN_MAN,
  waitUntil,
} from '../../../test/plans';
import {momentOf} from '../../domain/dates';
import {venueNamed} from '../../domain/venue';
import {
  deleteConcert,
  mergeIntoConcert,
  saveConcert,
} from '../concerts/saveConcert';
import {deleteFestival, saveFestival} from '../festivals/saveFestival';
import {markSetSeen, unmarkSetSeen} from '../festivals/seenSets';
import {readBucketList, saveBucketItem} from './bucketList';
import {addSongWish, readSongWishes} from './songWishes';
import {catchUpTicks} from './ticks';

async function diaryWanting(label = 'Wolf Alice', details = {}, shows = []) {
  const {diary, services} = await openDiary({shows});
  const id = await addGoal(diary, label, details);
  return {
    diary,
    services,
    id,
    readItem: async () => (await readBucketList(diary))[0],
  };
}

test.each([
  ['the main artist, however it is spelled', {artist: 'wolf  ALICE'}, true],
  ['a support act', {artist: 'Foals', acts: [support('Wolf Alice')]}, true],
  ['a screening', {type: 'screening'}, false],
  ['a cancelled show', {cancelled: true}, false],
  ['tonight’s show', {date: TODAY}, false],
])('whether an artist is ticked by %s', async (_, show, done) => {
  const {diary, readItem} = await diaryWanting();

  await addShows(diary, [show]);

  expect(await readItem()).toMatchObject({done});
});

test.each([
  ['Paris', 'Paris', true],
  ['Paris', null, true],
  [null, 'Dublin', true],
  ['Paris', 'Dublin', false],
])(
  'whether a venue wanted in %s is ticked by its namesake in %s',
  async (wanted, visited, done) => {
    const {diary, readItem} = await diaryWanting('Olympia', {
      kind: 'venue',
      venue: venueNamed('Olympia', {city: wanted}),
    });

    await addShows(diary, [{venue: venueNamed('Olympia', {city: visited})}]);

    expect(await readItem()).toMatchObject({done});
  },
);

test('in a batch, the earliest matching show ticks', async () => {
  const {diary, readItem} = await diaryWanting();

  const ids = await addShows(diary, [
    {date: '2020'},
    {date: '2015'},
    {date: '2018'},
  ]);

  expect(await readItem()).toMatchObject({doneConcertId: ids[1]});
});

test('a merge that adds the act ticks', async () => {
  const {diary, readItem} = await diaryWanting('Sorry');
  const [id] = await addShows(diary, [{}]);

  await mergeIntoConcert(diary, id, aDraft({acts: [support('Sorry')]}));

  expect(await readItem()).toMatchObject({doneConcertId: id});
});

test.each([
  ['cancelling', {cancelled: true}],
  ['changing the artist of', {artist: 'Foals'}],
  ['postponing', {date: '2030-01-01'}],
])('%s the show reopens its item', async (_, edit) => {
  const {diary, readItem} = await diaryWanting();
  const [id] = await addShows(diary, [{}]);

  await saveConcert(diary, {id, original: aDraft(), draft: aDraft(edit)});

  expect(await readItem()).toMatchObject({done: false});
});

test('a tick passes to a later show when its own is deleted', async () => {
  const {diary, services, readItem} = await diaryWanting();
  services.clock.set(momentOf('2027-06-01'));
  const [first, second] = await addShows(diary, [
    {date: '2027-02-01'},
    {date: '2027-03-01'},
  ]);

  await deleteConcert(diary, first);

  expect(await readItem()).toMatchObject({doneConcertId: second});
});

test('a tick whose show went on another device reads as open', async () => {
  const {diary, readItem} = await diaryWanting();
  const [id] = await addShows(diary, [{}]);

  await diary.write(change => change.remove('concert', id));

  expect(await readItem()).toMatchObject({done: false});
});

test('an upcoming show is the item’s ticket', async () => {
  const {diary, readItem} = await diaryWanting();

  const [id] = await addShows(diary, [{date: '2027-02-01'}]);

  expect((await readItem()).ticket).toEqual({
    kind: 'concert',
    id,
    date: '2027-02-01',
  });
});

test('a show that passed weeks ago is caught up with', async () => {
  const {diary, services, readItem} = await diaryWanting();
  await addShows(diary, [{date: TODAY}]);
  services.clock.set(momentOf('2027-03-01'));

  await catchUpTicks(diary);

  expect(await readItem()).toMatchObject({doneOn: TODAY});
});

test('an act seen before it was listed stays open', async () => {
  const {diary, readItem} = await diaryWanting('Wolf Alice', {}, [{}]);

  await catchUpTicks(diary);

  expect(await readItem()).toMatchObject({done: false});
});

test('an open item cannot be listed twice', async () => {
  const {diary} = await diaryWanting('Björk');

  await expect(addGoal(diary, 'bjork')).rejects.toThrow(
    /already on your bucket list/,
  );
});

test.each([
  ['target year keeps', 'Wolf Alice', true],
  ['artist loses', 'Foals', false],
])('an item given another %s its tick', async (_, label, done) => {
  const {diary, id, readItem} = await diaryWanting();
  await addShows(diary, [{}]);

  await saveBucketItem(diary, id, {
    kind: 'artist',
    label,
    venue: null,
    targetYear: 2030,
  });

  expect(await readItem()).toMatchObject({done});
});

test('a song is ticked only by its own artist’s setlist', async () => {
  const {diary} = await openDiary();
  await addSongWish(diary, {artist: 'Wolf Alice', title: 'silk'});

  const ids = await addShows(diary, [
    {artist: 'Foals', date: '2010', setlist: songs('Silk')},
    {setlist: songs('Silk')},
  ]);

  expect(await readSongWishes(diary)).toMatchObject([{doneConcertId: ids[1]}]);
});

describe('a festival', () => {
  async function seeTwoSetsAt(name) {
    const {diary, readItem} = await diaryWanting('Green Man Festival', {
      kind: 'festival',
    });
    const festival = await addFestival(
      diary,
      [aSet('Mogwai', '19:00'), aSet('Squid', '21:00')],
      {name},
    );
    waitUntil(diary, GREEN_MAN.startDate);
    for (const set of festival.sets) {
      await markSetSeen(diary, {setId: set.id, familiarity: 'fan'});
    }
    return {diary, readItem, ...festival};
  }

  test('matches by name across years', async () => {
    const {readItem} = await seeTwoSetsAt('Green Man 2027');

    expect(await readItem()).toMatchObject({done: true});
  });

  test('stays ticked while any of its sets is seen', async () => {
    const {diary, readItem, sets} = await seeTwoSetsAt('Green Man');

    await unmarkSetSeen(diary, sets[0].id);

    expect(await readItem()).toMatchObject({done: true});
  });

  test.each([
    ['Geen Man', 'Green Man', true],
    ['Green Man', 'Latitude', false],
  ])('renamed from %s to %s takes its tick along', async (from, name, done) => {
    const {diary, readItem, festivalId} = await seeTwoSetsAt(from);

    await saveFestival(diary, festivalId, {...GREEN_MAN, name});

    expect(await readItem()).toMatchObject({done});
  });

  test.each([
    ['keep', true],
    ['delete', false],
  ])(
    'that is deleted does with its tick as with its sets: %s',
    async (loggedSets, done) => {
      const {diary, readItem, festivalId} = await seeTwoSetsAt('Green Man');

      await deleteFestival(diary, festivalId, loggedSets);

      expect(await readItem()).toMatchObject({done});
    },
  );
});
