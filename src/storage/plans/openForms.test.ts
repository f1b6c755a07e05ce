import {openDiary} from '../../../test/diary';
import {addFestival, addGoal, aSet, GREEN_MAN} from '../../../test/plans';
import {venueNamed} from '../../domain/venue';
import {readFestival} from '../festivals/readFestivals';
import {readSet} from '../festivals/readSets';
import {saveFestival} from '../festivals/saveFestival';
import {saveSet} from '../festivals/saveSets';
import {readBucketList, saveBucketItem} from './bucketList';

test('saving a festival keeps what changed while its form was open', async () => {
  const {diary} = await openDiary();
  const {festivalId} = await addFestival(diary);
  const opened = await readFestival(diary, festivalId);
  await saveFestival(diary, festivalId, {
    ...GREEN_MAN,
    venue: venueNamed('Glanusk Park'),
    priceMinor: 27500,
    currency: 'GBP',
  });

  await saveFestival(
    diary,
    festivalId,
    {...GREEN_MAN, name: 'Green Man 27'},
    opened,
  );

  expect(await readFestival(diary, festivalId)).toMatchObject({
    name: 'Green Man 27',
    venueId: expect.stringContaining('glanusk'),
    priceMinor: 27500,
  });
});

test('saving a set keeps what changed while its form was open', async () => {
  const {diary} = await openDiary();
  const {
    festivalId,
    sets: [opened],
  } = await addFestival(diary, [aSet('Squid', '19:00-20:00')]);
  const {id} = opened;
  await saveSet(diary, {festivalId, id, draft: aSet('Squid', '21:00-22:00')});

  await saveSet(diary, {
    festivalId,
    id,
    opened,
    draft: aSet('Squid', '19:00-20:00', {stage: 'Far Out'}),
  });

  expect(await readSet(diary, id)).toMatchObject({
    stage: 'Far Out',
    start: '21:00',
  });
});

test('saving a goal keeps what changed while its form was open', async () => {
  const {diary} = await openDiary();
  const id = await addGoal(diary, 'Blur');
  const [opened] = await readBucketList(diary);
  const draft = {kind: 'artist', label: 'Blur', venue: null, targetYear: null};
  await saveBucketItem(diary, id, {...draft, targetYear: 2030});

  await saveBucketItem(diary, id, {...draft, label: 'Pulp'}, opened);

  expect(await readBucketList(diary)).toMatchObject([
    {label: 'Pulp', targetYear: 2030},
  ]);
});
