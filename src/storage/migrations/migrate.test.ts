import sql from 'sql-template-tag';
import {AndroidSqlite} from '../../../test/fakes/AndroidSqlite';
import {migrate} from './migrate';

const FIRST = [
  'CREATE TABLE notes (text TEXT)',
  "INSERT INTO notes VALUES ('kept')",
];
const SECOND = ['ALTER TABLE notes ADD COLUMN stars INTEGER'];

test('only the migrations that a database lacks are run', async () => {
  const db = new AndroidSqlite();
  await migrate(db, [FIRST]);

  await migrate(db, [FIRST, SECOND]);

  expect(await db.query(sql`SELECT * FROM notes`)).toEqual([
    {text: 'kept', stars: null},
  ]);
});

test('a migration that fails leaves the database as it was', async () => {
  const db = new AndroidSqlite();
  await migrate(db, [FIRST]);

  await expect(
    migrate(db, [FIRST, [...SECOND, 'NOT SQL']]),
  ).rejects.toBeDefined();

  expect(await db.query(sql`SELECT * FROM notes`)).toEqual([{text: 'kept'}]);
  expect(await db.query(sql`PRAGMA user_version`)).toEqual([{user_version: 1}]);
});

test('a database from a newer app is refused', async () => {
  const db = new AndroidSqlite();
  await migrate(db, [FIRST, SECOND]);

  await expect(migrate(db, [FIRST])).rejects.toMatchObject({
    code: 'newerFormat',
  });
});
