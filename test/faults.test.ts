import {deleteConcert, saveConcert} from '../src/storage/concerts/saveConcert';
import {saveImport} from '../src/storage/imports/saveImport';
import {exported, filledTables, restore} from './backups';
import {aDraft, manyShows, openDiary, songs, support} from './diary';

const SHOW = aDraft({
  acts: [support('Sorry')],
  setlist: songs('Bros'),
  companions: ['Ana'],
});

const JOBS = {
  save: ({diary}) =>
    saveConcert(diary, {id: 'new', draft: {...SHOW, artist: 'Squid'}}),
  deletion: ({diary, ids}) => deleteConcert(diary, ids[0]),
  'spreadsheet import': ({diary}) =>
    saveImport(diary, {
      name: 'gigs.csv',
      source: 'history',
      familiarity: 'fan',
      add: manyShows(3),
      merge: [{...SHOW, rating: 5}],
      eventKeys: [],
    }),
  restore: async phone =>
    restore(
      phone,
      await exported(await openDiary({shows: manyShows(3)}), 'json'),
    ),
};

/** Lets so many writing statements through, and fails every later one. */
function fillDiskAfter(allowed, database) {
  const execute = database.execute.bind(database);
  let written = 0;
  database.execute = statement => {
    if (/^(INSERT|UPDATE|DELETE)/.test(statement.sql) && ++written > allowed) {
      throw new Error('database or disk is full');
    }
    return execute(statement);
  };
  return () => written;
}

test.each(Object.keys(JOBS))(
  'a %s that is cut off at any statement changes nothing',
  async name => {
    const rehearsal = await openDiary({shows: [SHOW]});
    const countWritten = fillDiskAfter(
      Infinity,
      rehearsal.services.databaseFile,
    );
    await JOBS[name](rehearsal);
    expect(countWritten()).toBeGreaterThan(1);

    for (let allowed = 0; allowed < countWritten(); allowed += 1) {
      const phone = await openDiary({shows: [SHOW]});
      const before = await filledTables(phone);
      fillDiskAfter(allowed, phone.services.databaseFile);

      await expect(JOBS[name](phone)).rejects.toThrow('full');

      expect(await filledTables(phone)).toEqual(before);
    }
  },
);
