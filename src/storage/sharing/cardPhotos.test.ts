import {allShows, openDiary} from '../../../test/diary';
import {CENTRED} from '../../domain/sharing/crop';
import {changeConcerts} from '../concerts/changeConcerts';
import {storePhoto, sweepLoosePhotos} from '../photos';
import {chooseCardPhoto, saveCrop} from './cardPhotos';
import {readCard} from './readCards';

const CROP = {zoom: 2, x: 0.1, y: 0.9};

async function stubWithPhonePhoto() {
  const {
    diary,
    services,
    ids: [concertId],
  } = await openDiary({shows: [{}]});
  const slot = {key: concertId, concertId};
  const photo = {
    id: (await storePhoto(diary, 'file:///a.jpg')).id,
    concertId: null,
    crop: CENTRED,
  };
  await chooseCardPhoto(diary, slot, photo);
  return {diary, slot, photo, files: services.photoFiles};
}

test('a photo from the phone survives the sweep while a card uses it', async () => {
  const {diary, photo, files} = await stubWithPhonePhoto();

  await sweepLoosePhotos(diary);

  expect(await files.has(photo.id)).toBe(true);
});

test('a photo from the phone is removed once it is replaced', async () => {
  const {diary, slot, photo, files} = await stubWithPhonePhoto();

  await chooseCardPhoto(diary, slot, null);

  expect(await files.has(photo.id)).toBe(false);
});

test('a photo from the phone is swept after its show is deleted', async () => {
  const {diary, slot, photo, files} = await stubWithPhonePhoto();

  await changeConcerts(diary, change =>
    change.remove('concert', slot.concertId),
  );
  await sweepLoosePhotos(diary);

  expect(await files.has(photo.id)).toBe(false);
});

test('a photo from the phone keeps its crop', async () => {
  const {diary, photo} = await stubWithPhonePhoto();

  await saveCrop(diary, {...photo, crop: CROP});

  expect((await readCard(diary, {id: 'laminate'})).photos.chosen.crop).toEqual(
    CROP,
  );
});

test('cropping a photo that its show has lost does not bring it back', async () => {
  const {diary, ids} = await openDiary({shows: [{}]});

  await saveCrop(diary, {id: 'gone', concertId: ids[0], crop: CROP});

  expect(await allShows(diary)).toMatchObject([{photos: []}]);
});
