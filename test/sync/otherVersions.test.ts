import {
  readOtherVersions,
  resolveVersion,
} from '../../src/storage/sync/otherVersions';
import {syncAll, twoDevices} from '../devices';
import {songs} from '../diary';
import {loseReply} from '../fakes/sync';

async function rivalNotes() {
  const {phone, tablet, id} = await twoDevices([{moodNote: 'First thoughts'}]);
  await phone.edit(id, {moodNote: 'From the phone'});
  await tablet.edit(id, {moodNote: 'From the tablet'});
  await syncAll(phone, tablet);
  const [version] = await readOtherVersions(phone.diary, id);
  const resolve = choice => resolveVersion(phone.diary, id, version.id, choice);
  return {phone, tablet, id, resolve};
}

test('when both changed a note, both devices offer the losing text', async () => {
  const {phone, tablet, id} = await rivalNotes();

  expect((await phone.show(id)).moodNote).toBe('From the tablet');
  expect(await phone.versions(id)).toEqual(['From the phone']);
  expect(await tablet.versions(id)).toEqual(['From the phone']);
});

test('when both changed a setlist, one stands whole and the other is offered', async () => {
  const {phone, tablet, id} = await twoDevices([{setlist: songs('A', 'B')}]);
  await phone.edit(id, {setlist: songs('B', 'A')});
  await tablet.edit(id, {setlist: songs('A', 'C', 'B')});

  await syncAll(phone, tablet);

  expect((await phone.show(id)).setlist).toEqual(songs('A', 'C', 'B'));
  expect(await phone.versions(id)).toMatchObject([songs('B', 'A')]);
});

test('a note written while the other device cleared the old one is offered', async () => {
  const {phone, tablet, id} = await twoDevices([{moodNote: 'Old'}]);
  await phone.edit(id, {moodNote: 'New'});
  await tablet.edit(id, {moodNote: null});

  await syncAll(phone, tablet);

  expect(await tablet.versions(id)).toEqual(['New']);
});

test('a note edited again and again on one device has no other version', async () => {
  const {phone, tablet, id} = await twoDevices([{moodNote: 'One'}]);
  await phone.edit(id, {moodNote: 'Two'});
  await phone.edit(id, {moodNote: 'Three'});
  await tablet.edit(id, {rating: 4});

  await syncAll(tablet, phone);

  expect(await tablet.versions(id)).toEqual([]);
});

test('a lost reply does not make a note its own rival', async () => {
  const {phone, tablet, id} = await twoDevices();
  await phone.edit(id, {moodNote: 'One'});
  phone.connection.once('POST /sync/push', loseReply);
  await phone.sync.syncNow();

  await phone.edit(id, {moodNote: 'Two'});
  await syncAll(phone, tablet);

  expect((await tablet.show(id)).moodNote).toBe('Two');
  expect(await tablet.versions(id)).toEqual([]);
});

test.each([
  ['use', 'From the phone'],
  ['discard', 'From the tablet'],
])(
  'choosing to %s a version settles it on both devices',
  async (choice, note) => {
    const {phone, tablet, id, resolve} = await rivalNotes();

    await resolve(choice);
    await syncAll(phone, tablet);

    expect((await tablet.show(id)).moodNote).toBe(note);
    expect(await tablet.versions(id)).toEqual([]);
  },
);

test('a version that was already settled cannot be used', async () => {
  const {resolve} = await rivalNotes();
  await resolve('discard');

  await expect(resolve('use')).rejects.toThrow('no longer on this show');
});
