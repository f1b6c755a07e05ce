import sql from 'sql-template-tag';
import {momentOf} from '../../src/domain/dates';
import {artistIdOf} from '../../src/domain/ids';
import {venueNamed} from '../../src/domain/venue';
import {
  stageArtist,
  stageNewConcert,
} from '../../src/storage/concerts/stageConcert';
import {readRecords} from '../../src/storage/records/readRecords';
import {openDevice, syncAll, twoDevices} from '../devices';
import {addShows, aDraft, songs, support} from '../diary';

test('edits to different fields of one show both survive', async () => {
  const {phone, tablet, id} = await twoDevices();
  await phone.edit(id, {rating: 5});
  await tablet.edit(id, {moodNote: 'Loud'});

  await syncAll(phone, tablet);

  expect(await phone.show(id)).toMatchObject({rating: 5, moodNote: 'Loud'});
  expect(await tablet.show(id)).toEqual(await phone.show(id));
});

test('of two edits to one field the later wins, whichever is pushed first', async () => {
  const {phone, tablet, id} = await twoDevices();
  await phone.edit(id, {rating: 2});
  await tablet.edit(id, {rating: 5});

  await syncAll(tablet, phone);

  expect((await phone.show(id)).rating).toBe(5);
});

test('a device whose clock is years behind can still change what it has seen', async () => {
  const {phone, tablet, id} = await twoDevices([{rating: 3}]);
  tablet.services.clock.set(momentOf('2001-01-01'));

  await tablet.edit(id, {rating: 5});
  await syncAll(tablet, phone);

  expect((await phone.show(id)).rating).toBe(5);
});

test('a default tier does not overwrite a chosen one', async () => {
  const {phone, tablet} = await twoDevices([]);
  await addShows(phone.diary, [
    {venue: venueNamed('Paradiso', {pickedTier: 'hall'})},
  ]);
  const [id] = await addShows(tablet.diary, [{venue: venueNamed('Paradiso')}]);

  await syncAll(phone, tablet);

  expect((await tablet.show(id)).venue.tier).toBe('hall');
});

test('companions, acts and photos added on two devices all survive', async () => {
  const {phone, tablet, id} = await twoDevices();
  await phone.edit(id, {companions: ['Ana'], acts: [support('Bo')]});
  await phone.addPhoto(id, 'file:///a.jpg');
  await tablet.edit(id, {companions: ['Cy'], acts: [support('Di')]});
  await tablet.addPhoto(id, 'file:///b.jpg');

  await syncAll(phone, tablet);

  expect(await phone.show(id)).toMatchObject({
    companions: ['Ana', 'Cy'],
    acts: [{name: 'Bo'}, {name: 'Di'}],
    photos: [{}, {}],
  });
});

test('“Radiohead” made on both devices is one artist', async () => {
  const {phone, tablet} = await twoDevices([]);
  await addShows(phone.diary, [{artist: 'radiohead'}]);
  await addShows(tablet.diary, [{artist: 'Radiohead'}]);

  await syncAll(phone, tablet);

  expect(await phone.artists()).toEqual(['Radiohead', 'Radiohead']);
  expect(await phone.diary.db.query(sql`SELECT id FROM artists`)).toHaveLength(
    1,
  );
});

test('a rename reaches the other device, beside an edit made there', async () => {
  const {phone, tablet, id} = await twoDevices([
    {artist: 'Wolf Alise', setlist: songs('Bros')},
  ]);
  await phone.diary.write(change => {
    const artistId = stageArtist(change, 'Wolf Alice');
    change.set('concert', id, {
      artistId,
      setlist: [{...songs('Bros')[0], artistId}],
    });
  });
  await tablet.edit(id, {rating: 4});

  await syncAll(phone, tablet);

  expect(await tablet.show(id)).toMatchObject({
    artist: 'Wolf Alice',
    rating: 4,
    setlist: songs('Bros'),
  });
  expect(await tablet.versions(id)).toEqual([]);
});

test('a set marked as seen on both devices is one show', async () => {
  const {phone, tablet} = await twoDevices([]);
  for (const {diary} of [phone, tablet]) {
    await diary.write(change =>
      stageNewConcert(
        change,
        'show-of-set-1',
        aDraft({type: 'festivalSet'}),
        new Date(),
      ),
    );
  }

  await syncAll(phone, tablet);

  expect(await phone.artists()).toEqual(['Wolf Alice']);
});

test('a show that arrives before its artist is readable, and takes the name later', async () => {
  const {phone, tablet, id} = await twoDevices();
  await phone.diary.write(change =>
    change.set('concert', id, {artistId: artistIdOf('Björk')}),
  );
  await syncAll(phone, tablet);
  expect(await tablet.artists()).toEqual(['bjork']);

  await phone.diary.write(change => stageArtist(change, 'Björk'));
  await syncAll(phone, tablet);

  expect(await tablet.artists()).toEqual(['Björk']);
});

test('matches played on both devices can be replayed in one order', async () => {
  const {phone, tablet} = await twoDevices([]);
  const play = ({diary}, id, playedAt) =>
    diary.write(change =>
      change.set('matchResult', id, {
        pool: 'bucket',
        winnerId: 'a',
        loserId: 'b',
        playedAt,
      }),
    );
  const order = ({diary}) =>
    diary.db.query(sql`SELECT id FROM matchResults ORDER BY playedAt`);
  await play(phone, 'second', '2027-01-02T00:00:00Z');
  await play(tablet, 'first', '2027-01-01T00:00:00Z');

  await syncAll(phone, tablet);

  expect(await order(phone)).toEqual([{id: 'first'}, {id: 'second'}]);
  expect(await order(tablet)).toEqual(await order(phone));
});

test('undoing an import reaches the other device, and spares an edit made there', async () => {
  const {phone, tablet, id} = await twoDevices([
    {doorsTime: '19:00'},
    {artist: 'Imported'},
  ]);
  await tablet.edit(id, {rating: 5});

  await phone.diary.write(change => {
    change.remove('concert', phone.ids[1]);
    change.set('concert', id, {doorsTime: null});
  });
  await syncAll(phone, tablet);

  expect(await tablet.artists()).toEqual(['Wolf Alice']);
  expect(await tablet.show(id)).toMatchObject({doorsTime: null, rating: 5});
});

test('an older app passes on fields and kinds that it does not know', async () => {
  const {server, phone, tablet, id} = await twoDevices();
  const restoreServer = server.backUp();
  await phone.diary.write(change => {
    change.set('concert', id, {weather: 'rain'});
    change.set('merch', 'shirt', {size: 'M'});
  });
  await syncAll(phone, tablet);
  restoreServer();
  await tablet.edit(id, {rating: 4});
  const laptop = await openDevice(server);
  await laptop.sync.join(await tablet.sync.recoveryCode());

  await syncAll(tablet, laptop);

  const fieldsOf = async recordId =>
    (await readRecords(laptop.diary.db, [recordId]))[0].fields;
  expect(await fieldsOf(id)).toMatchObject({weather: 'rain', rating: 4});
  expect(await fieldsOf('shirt')).toEqual({size: 'M'});
});
