import {momentOf} from '../../src/domain/dates';
import {deleteConcert} from '../../src/storage/concerts/saveConcert';
import {readFestivals} from '../../src/storage/festivals/readFestivals';
import {deleteFestival} from '../../src/storage/festivals/saveFestival';
import {markSetSeen} from '../../src/storage/festivals/seenSets';
import {
  readBucketList,
  saveBucketItem,
} from '../../src/storage/plans/bucketList';
import {exported, restore} from '../backups';
import {twoDevices} from '../devices';
import {addShows, openDiary} from '../diary';
import {addFestival, addGoal, aSet, FRIDAY, waitUntil} from '../plans';

describe.each([
  ['does not sync', () => openDiary()],
  ['syncs', async () => (await twoDevices([])).phone],
])('on a device that %s', (_, open) => {
  async function tickedThenDeleted() {
    const phone = await open();
    const goalId = await addGoal(phone.diary, 'Low');
    const [id] = await addShows(phone.diary, [{artist: 'Low'}]);
    const backup = await exported(phone, 'json');
    await deleteConcert(phone.diary, id);
    return {phone, backup, goalId, id};
  }

  test('a show that a backup brings back has its tick again', async () => {
    const {phone, backup, id} = await tickedThenDeleted();

    await restore(phone, backup);

    expect(await readBucketList(phone.diary)).toMatchObject([
      {doneConcertId: id},
    ]);
  });

  test('a goal changed to another act since the backup stays open', async () => {
    const {phone, backup, goalId} = await tickedThenDeleted();
    phone.services.clock.set(momentOf('2027-02-01'));
    await saveBucketItem(phone.diary, goalId, {
      kind: 'artist',
      label: 'Suede',
      venue: null,
      targetYear: null,
    });

    await restore(phone, backup);

    expect(await readBucketList(phone.diary)).toMatchObject([{done: false}]);
  });

  test('a festival that a backup brings back has its shows again', async () => {
    const phone = await open();
    const {festivalId, sets} = await addFestival(phone.diary, [
      aSet('Low', '19:00'),
    ]);
    waitUntil(phone.diary, FRIDAY);
    await markSetSeen(phone.diary, {setId: sets[0].id, familiarity: 'fan'});
    const backup = await exported(phone, 'json');
    await deleteFestival(phone.diary, festivalId, 'keep');

    await restore(phone, backup);

    expect(await readFestivals(phone.diary)).toMatchObject([{seenCount: 1}]);
  });
});
