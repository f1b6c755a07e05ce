import {readBucketList} from '../../src/storage/plans/bucketList';
import {catchUpTicks} from '../../src/storage/plans/ticks';
import {syncAll, twoDevices} from '../devices';
import {addShows, TODAY, support} from '../diary';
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

test('a tick reopens when its act turns out to have been taken off the bill', async () => {
  const {phone, tablet, id} = await twoDevices([
    {date: '2027-01-20', acts: [support('Low')]},
  ]);
  await addGoal(tablet.diary, 'Low');
  await phone.edit(id, {acts: []});
  tablet.passDays(20);
  await catchUpTicks(tablet.diary);

  await syncAll(phone, tablet);

  expect(await readBucketList(tablet.diary)).toMatchObject([{done: false}]);
});
