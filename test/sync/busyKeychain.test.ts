import {deleteConcert} from '../../src/storage/concerts/saveConcert';
import {restoreConcert} from '../../src/storage/sync/recentlyDeleted';
import {syncAll, twoDevices} from '../devices';
import {offline} from '../fakes/sync';

/** The phone holds the only copy of the photo, and has not heard that its show is back. */
async function restoredOnTabletAMonthAgo() {
  const {phone, tablet, id} = await twoDevices();
  await phone.addPhoto(id, 'file:///a.jpg');
  await deleteConcert(phone.diary, id);
  phone.connection.once('PUT', offline);
  await phone.sync.syncNow();
  await tablet.sync.syncNow();
  await restoreConcert(tablet.diary, id);
  await tablet.sync.syncNow();
  phone.passDays(30);
  return {phone, tablet};
}

test('a show that was restored elsewhere keeps a photo that was never sent', async () => {
  const {phone, tablet} = await restoredOnTabletAMonthAgo();

  await syncAll(phone, tablet);

  expect(phone.photoFiles()).toEqual(['file:///a.jpg']);
});

test('a keychain that fails once costs that show no photo', async () => {
  const {phone, tablet} = await restoredOnTabletAMonthAgo();
  jest
    .spyOn(phone.connection.secretStore, 'read')
    .mockRejectedValueOnce(new Error('The keystore is busy.'));
  await phone.sync.syncNow();

  await syncAll(phone, tablet);

  expect(phone.photoFiles()).toEqual(['file:///a.jpg']);
});
