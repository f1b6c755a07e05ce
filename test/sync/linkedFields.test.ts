import {artistIdOf} from '../../src/domain/ids';
import {readFestival} from '../../src/storage/festivals/readFestivals';
import {readSet} from '../../src/storage/festivals/readSets';
import {saveFestival} from '../../src/storage/festivals/saveFestival';
import {saveSet} from '../../src/storage/festivals/saveSets';
import {
  readBucketList,
  saveBucketItem,
} from '../../src/storage/plans/bucketList';
import {rename} from '../../src/storage/tidy/rename';
import {syncAll, twoDevices} from '../devices';
import {addFestival, addGoal, aSet, FRIDAY, GREEN_MAN, SUNDAY} from '../plans';

test.each([
  ['changed', {priceMinor: 9000, currency: 'JPY'}],
  ['cleared', {priceMinor: null}],
])('a price keeps a currency that was %s elsewhere', async (_, edit) => {
  const {phone, tablet, id} = await twoDevices([
    {priceMinor: 4000, currency: 'GBP'},
  ]);
  await phone.edit(id, edit);
  await tablet.edit(id, {priceMinor: 4500});

  await syncAll(phone, tablet);

  expect(await phone.show(id)).toMatchObject({
    priceMinor: 4500,
    currency: 'GBP',
  });
});

test('a festival shortened from both ends does not end before it starts', async () => {
  const {phone, tablet} = await twoDevices();
  const {festivalId: id} = await addFestival(phone.diary);
  await syncAll(phone, tablet);
  await saveFestival(phone.diary, id, {...GREEN_MAN, startDate: SUNDAY});
  await saveFestival(tablet.diary, id, {...GREEN_MAN, endDate: FRIDAY});

  await syncAll(phone, tablet);

  expect(await readFestival(phone.diary, id)).toMatchObject({
    startDate: FRIDAY,
    endDate: FRIDAY,
  });
});

test('a set shortened from both ends does not end before it starts', async () => {
  const {phone, tablet} = await twoDevices();
  const {festivalId, sets} = await addFestival(phone.diary, [
    aSet('Low', '19:00-22:00'),
  ]);
  const [{id}] = sets;
  await syncAll(phone, tablet);
  const retime = ({diary}, times) =>
    saveSet(diary, {festivalId, id, draft: aSet('Low', times)});
  await retime(phone, '21:00-22:00');
  await retime(tablet, '19:00-20:00');

  await syncAll(phone, tablet);

  expect(await readSet(phone.diary, id)).toMatchObject({
    start: '19:00',
    end: '20:00',
  });
});

test('a goal never gets one device’s kind with the other’s name', async () => {
  const {phone, tablet} = await twoDevices();
  const id = await addGoal(phone.diary, 'Lo');
  await syncAll(phone, tablet);
  await saveBucketItem(phone.diary, id, {
    kind: 'venue',
    label: 'Paradiso',
    venue: null,
    targetYear: null,
  });
  await rename(tablet.diary, {
    kind: 'artist',
    id: artistIdOf('Lo'),
    name: 'Low',
  });

  await syncAll(phone, tablet);

  expect(await readBucketList(phone.diary)).toMatchObject([
    {kind: 'artist', label: 'Low'},
  ]);
});
