import {addShows, openDiary} from '../../test/diary';
import {deleteConcert} from './concerts/saveConcert';
import {storePhoto, sweepLoosePhotos} from './photos';

async function showWithPhoto() {
  const {diary, services} = await openDiary();
  const photo = await storePhoto(diary, 'file:///a.jpg');
  const [id] = await addShows(diary, [{photos: [photo]}]);
  return {diary, services, id, files: services.photoFiles};
}

test('deleting a show removes its photos', async () => {
  const {diary, id, files} = await showWithPhoto();

  await deleteConcert(diary, id);

  expect(files.stored.size).toBe(0);
});

test('a deletion that fails keeps the photos', async () => {
  const {diary, services, id, files} = await showWithPhoto();
  services.databaseFile.failOn = /DELETE FROM concerts/;

  await expect(deleteConcert(diary, id)).rejects.toThrow();

  expect(files.stored.size).toBe(1);
});

test('the sweep at launch removes a photo whose form was never saved', async () => {
  const {diary, files} = await showWithPhoto();
  await storePhoto(diary, 'file:///abandoned.jpg');

  await sweepLoosePhotos(diary);

  expect([...files.stored.values()]).toEqual(['file:///a.jpg']);
});

test('a file that could not be removed is tried again at launch', async () => {
  const {diary, id, files} = await showWithPhoto();
  jest.spyOn(files, 'remove').mockRejectedValueOnce(new Error('busy'));
  await deleteConcert(diary, id);

  await sweepLoosePhotos(diary);

  expect(files.stored.size).toBe(0);
});
