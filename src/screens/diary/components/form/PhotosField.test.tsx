import {screen} from '@testing-library/react-native';
import {launchApp, startShow, tap} from '../../../../../test/app';
import {allShows} from '../../../../../test/diary';
import {UNREADABLE_PHOTO} from '../../../../../test/fakes/photos';

async function addPhotos(pick = {status: 'picked', uris: ['file:///a.jpg']}) {
  const phone = await launchApp();
  phone.services.photoPicker.nextPick = pick;
  await startShow();
  await tap('More about the night');
  await tap('Add photos');
  return phone;
}

test('a saved show keeps its photo’s files', async () => {
  const {diary, services} = await addPhotos();

  await tap('Save show');

  const [{photos}] = await allShows(diary);
  expect(services.photoFiles.stored.get(photos[0].id)).toBe('file:///a.jpg');
});

test('discarding the form removes the photos that it copied', async () => {
  const {services} = await addPhotos();

  await tap('Close');
  await tap('Discard');

  expect(services.photoFiles.stored.size).toBe(0);
});

test('an unreadable photo is reported and the others are kept', async () => {
  await addPhotos({
    status: 'picked',
    uris: [UNREADABLE_PHOTO, 'file:///a.jpg'],
  });

  expect(screen.getByText('1 photo couldn’t be added.')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Photo 1 of 1'})).toBeVisible();
});

test('a denied permission links to system settings', async () => {
  const {services} = await addPhotos({status: 'denied'});

  await tap('Open system settings');

  expect(services.links.hasOpenedSettings).toBe(true);
});

test('the show can still be saved after a denied permission', async () => {
  const {diary} = await addPhotos({status: 'denied'});

  await tap('Save show');

  expect(await allShows(diary)).toHaveLength(1);
});
