import {chunk} from 'es-toolkit/array';
import {omit} from 'es-toolkit/object';
import sql from 'sql-template-tag';
import {filledTables} from '../../../test/backups';
import {
  aDraft,
  manyShows,
  openDiary,
  songs,
  support,
} from '../../../test/diary';
import {venueNamed} from '../../domain/venue';
import {stageNewConcert} from '../concerts/stageConcert';
import {readSettings, stageSettings} from '../settings';
import {catchUpTallies} from '../stats/catchUpTallies';
import {MIN_BULK_RECORDS} from './commit';

// Two shows a day, so that the venue and the companion must count once for both.
const SHOWS = manyShows(MIN_BULK_RECORDS / 2).flatMap(({date}, index) =>
  ['Pulp', 'Squid'].map(artist => ({
    id: `${artist}-${index}`,
    ...aDraft({
      artist,
      date,
      venue: venueNamed('Troxy'),
      acts: [support('Sorry')],
      setlist: songs('Intro', `Song ${index % 7}`),
      companions: ['Ana'],
    }),
  })),
);

async function openTalliedDiary() {
  const phone = await openDiary();
  await catchUpTallies(phone.diary);
  return phone;
}

function save({diary, services}, shows, stageMore?) {
  return diary.write(change => {
    for (const show of shows) {
      stageNewConcert(change, show.id, show, services.clock.now());
    }
    stageMore?.(change);
  });
}

/** Stamps and the outbox's order differ from one run to the next. */
async function queriedTables(phone) {
  return omit(await filledTables(phone), [
    'records',
    'outbox',
    'sqlite_sequence',
  ]);
}

function schemaOf({diary}) {
  return diary.db.query(sql`SELECT name, sql FROM sqlite_master ORDER BY name`);
}

test('a bulk change fills every table as small changes do', async () => {
  const [inBulk, bitByBit] = [
    await openTalliedDiary(),
    await openTalliedDiary(),
  ];

  await save(inBulk, SHOWS);
  for (const shows of chunk(SHOWS, 100)) {
    await save(bitByBit, shows);
  }

  expect(await queriedTables(inBulk)).toEqual(await queriedTables(bitByBit));
});

test('a bulk change puts every index back', async () => {
  const phone = await openTalliedDiary();
  const before = await schemaOf(phone);

  await save(phone, SHOWS);

  expect(await schemaOf(phone)).toEqual(before);
});

test('a bulk removal leaves no row of its shows behind', async () => {
  const phone = await openTalliedDiary();
  await save(phone, SHOWS);

  await phone.diary.write(change =>
    SHOWS.forEach(({id}) => change.remove('concert', id)),
  );

  expect(Object.keys(await queriedTables(phone))).toEqual([
    'settings',
    'artists',
    'venues',
    'companions',
    'songs',
    'tallyDay',
  ]);
});

test('a disk that fills while the indexes are rebuilt changes nothing', async () => {
  const phone = await openTalliedDiary();
  const before = [await schemaOf(phone), await filledTables(phone)];
  phone.services.databaseFile.failOn = /CREATE INDEX setlistSongsBySong/;

  await expect(save(phone, SHOWS)).rejects.toThrow('full');

  expect([await schemaOf(phone), await filledTables(phone)]).toEqual(before);
});

test('a bulk change also writes to the device’s own tables', async () => {
  const phone = await openTalliedDiary();

  await save(phone, SHOWS, change => stageSettings(change, {theme: 'dark'}));

  expect((await readSettings(phone.diary)).theme).toBe('dark');
});

test('the tallies are left alone while the indexes are gone', async () => {
  const phone = await openTalliedDiary();
  const {databaseFile} = phone.services;
  const execute = databaseFile.execute.bind(databaseFile);
  let talliesMidway;
  databaseFile.execute = statement => {
    if (statement.sql.startsWith('CREATE INDEX')) {
      talliesMidway = execute(sql`SELECT * FROM tallies`);
    }
    return execute(statement);
  };

  await save(phone, SHOWS);

  expect(talliesMidway).toEqual([]);
});
