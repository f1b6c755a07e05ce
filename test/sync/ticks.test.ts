import {readBucketList} from '../../src/storage/plans/bucketList';
import {syncAll, twoDevices} from '../devices';
import {addShows, TODAY} from '../diary';
import {addGoal} from '../plans';

test('a show from one device ticks a goal from the other', async () => {
  const {phone, tablet} = await twoDevices();
  await addGoal(phone.diary, 'Pulp');
  await addShows(tablet.diary, [
    {artist: 'Pulp', date: TODAY, markedSeen: true},
  ]);

  await syncAll(phone, tablet);

  expect(await readBucketList(phone.diary)).toMatchObject([{done: true}]);
});
