import sql from 'sql-template-tag';
import {deleteConcert} from '../../src/storage/concerts/saveConcert';
import {recordFromRow} from '../../src/storage/records/readRecords';
import {mergeBackup} from '../../src/storage/sync/mergeRecords';
import {syncAll, twoDevices} from '../devices';
import {addShows, allShows, manyShows, openDiary} from '../diary';

async function backUp({diary}) {
  return (await diary.db.query(sql`SELECT * FROM records ORDER BY id`)).map(
    recordFromRow,
  );
}

test('a backup fills a new free diary with every show as it was', async () => {
  const old = await openDiary({shows: manyShows(12)});
  const {diary} = await openDiary({tier: 'free'});

  await mergeBackup(diary, await backUp(old));

  expect(await allShows(diary)).toEqual(await allShows(old.diary));
});

test('a backup undoes no later edit and removes no later show', async () => {
  const {phone, id} = await twoDevices([{rating: 2}]);
  const backup = await backUp(phone);
  await phone.edit(id, {rating: 5});
  await addShows(phone.diary, [{artist: 'Later'}]);

  await mergeBackup(phone.diary, backup);

  expect((await phone.show(id)).rating).toBe(5);
  expect(await phone.artists()).toEqual(['Later', 'Wolf Alice']);
});

test('a backup’s note is offered on both devices, even though it was knowingly replaced', async () => {
  const {phone, tablet, id} = await twoDevices([{moodNote: 'As backed up'}]);
  const backup = await backUp(phone);
  await phone.edit(id, {moodNote: 'Rewritten'});

  await mergeBackup(phone.diary, backup);
  await syncAll(phone, tablet);

  expect((await tablet.show(id)).moodNote).toBe('Rewritten');
  expect(await tablet.versions(id)).toEqual(['As backed up']);
});

test('restoring a backup twice changes nothing more', async () => {
  const {phone, id} = await twoDevices([{moodNote: 'As backed up'}]);
  const backup = await backUp(phone);
  await phone.edit(id, {moodNote: 'Rewritten'});
  await mergeBackup(phone.diary, backup);
  const once = await backUp(phone);

  await mergeBackup(phone.diary, backup);

  expect(await backUp(phone)).toEqual(once);
});

test.each([1, 60])(
  'a backup undeletes a show everywhere, %i days after it was deleted',
  async days => {
    const {phone, tablet, id} = await twoDevices([{moodNote: 'Unforgettable'}]);
    const backup = await backUp(phone);
    await deleteConcert(tablet.diary, id);
    tablet.passDays(days);
    await syncAll(tablet, phone);

    await mergeBackup(phone.diary, backup);
    await syncAll(phone, tablet);

    expect(await tablet.show(id)).toMatchObject({
      artist: 'Wolf Alice',
      moodNote: 'Unforgettable',
    });
    expect(await tablet.versions(id)).toEqual([]);
  },
);
