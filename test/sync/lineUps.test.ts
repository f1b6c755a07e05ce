import {artistIdOf, songIdOf} from '../../src/domain/ids';
import {readKnownSongs} from '../../src/storage/suggestions';
import {
  readOtherVersions,
  resolveVersion,
} from '../../src/storage/sync/otherVersions';
import {rename} from '../../src/storage/tidy/rename';
import {syncAll, twoDevices} from '../devices';
import {songs, support} from '../diary';

const renameArtist = ({diary}, from, name) =>
  rename(diary, {kind: 'artist', id: artistIdOf(from), name});

describe('a setlist written while the other device corrected the artist', () => {
  async function corrected() {
    const {phone, tablet, id} = await twoDevices([{artist: 'Radiohed'}]);
    await phone.edit(id, {artist: 'Radiohead'});
    await tablet.edit(id, {setlist: songs('Airbag')});
    await syncAll(phone, tablet);
    return {phone, id};
  }

  test('is on the show', async () => {
    const {phone, id} = await corrected();

    expect(await phone.show(id)).toMatchObject({
      artist: 'Radiohead',
      setlist: songs('Airbag'),
      acts: [],
    });
  });

  test('counts for the corrected artist', async () => {
    const {phone} = await corrected();

    expect(await readKnownSongs(phone.diary.db, 'Radiohead')).toEqual([
      'Airbag',
    ]);
  });

  test('can have a song retitled', async () => {
    const {phone, id} = await corrected();

    await rename(phone.diary, {
      kind: 'song',
      id: songIdOf(artistIdOf('Radiohead'), 'Airbag'),
      name: 'Lucky',
    });

    expect((await phone.show(id)).setlist).toEqual(songs('Lucky'));
  });
});

describe('an act given songs while the other device took it off the bill', () => {
  async function contested() {
    const {phone, tablet, id} = await twoDevices([{acts: [support('Lo')]}]);
    await phone.edit(id, {acts: [support('Lo', songs('Words'))]});
    await tablet.edit(id, {acts: []});
    await syncAll(phone, tablet);
    return {phone, id};
  }

  test('stays, with its songs', async () => {
    const {phone, id} = await contested();

    expect((await phone.show(id)).acts).toEqual([
      support('Lo', songs('Words')),
    ]);
  });

  test('can be renamed', async () => {
    const {phone, id} = await contested();

    await renameArtist(phone, 'Lo', 'Low');

    expect((await phone.show(id)).acts).toEqual([
      support('Low', songs('Words')),
    ]);
  });

  test('takes its songs along when it is removed again', async () => {
    const {phone, id} = await contested();

    await phone.edit(id, {acts: []});

    expect(await readKnownSongs(phone.diary.db, 'Lo')).toEqual([]);
  });
});

test('another version of a setlist follows its acts through a rename', async () => {
  const {phone, tablet, id} = await twoDevices([
    {artist: 'Radiohed', acts: [support('Lo')]},
  ]);
  await phone.edit(id, {
    setlist: songs('Airbag'),
    acts: [support('Lo', songs('Words'))],
  });
  await tablet.edit(id, {setlist: songs('Lucky')});
  await syncAll(phone, tablet);
  await renameArtist(phone, 'Radiohed', 'Radiohead');
  await renameArtist(phone, 'Lo', 'Low');

  const [version] = await readOtherVersions(phone.diary, id);
  await resolveVersion(phone.diary, id, version.id, 'use');

  expect(await phone.show(id)).toMatchObject({
    setlist: songs('Airbag'),
    acts: [support('Low', songs('Words'))],
  });
});
