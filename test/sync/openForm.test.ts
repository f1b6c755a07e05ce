import {saveConcert} from '../../src/storage/concerts/saveConcert';
import {syncAll, twoDevices} from '../devices';
import {songs} from '../diary';

/** Gives the form's Save button. */
async function openForm(device, id) {
  const original = await device.show(id);
  return changes =>
    saveConcert(device.diary, {id, original, draft: {...original, ...changes}});
}

test.each([
  ['moodNote', 'From the tablet', 'From the phone'],
  ['setlist', songs('Bros'), songs('Silk')],
])(
  'a %s that arrived while the form was open is kept as another version',
  async (field, arrived, typed) => {
    const {phone, tablet, id} = await twoDevices();
    const save = await openForm(phone, id);
    await tablet.edit(id, {[field]: arrived});
    await syncAll(tablet, phone);

    await save({[field]: typed});

    expect(await phone.versions(id)).toMatchObject([arrived]);
  },
);

test('a note that the form left alone makes no other version', async () => {
  const {phone, tablet, id} = await twoDevices();
  const save = await openForm(phone, id);
  await tablet.edit(id, {moodNote: 'From the tablet'});
  await syncAll(tablet, phone);

  await save({rating: 5});
  await phone.edit(id, {moodNote: 'Rewritten'});

  expect(await phone.versions(id)).toEqual([]);
});

test('a photo removed while the form was open does not come back without its file', async () => {
  const {phone, tablet, id} = await twoDevices();
  await phone.addPhoto(id, 'file:///a.jpg');
  await phone.addPhoto(id, 'file:///b.jpg');
  await syncAll(phone, tablet);
  const [first, second] = (await phone.show(id)).photos;
  const save = await openForm(phone, id);
  await tablet.edit(id, {photos: [first]});
  await syncAll(tablet, phone);

  await save({photos: [second, first]});

  expect((await phone.show(id)).photos).toEqual([first]);
});
