import sql from 'sql-template-tag';
import {AndroidSqlite} from '../../test/fakes/AndroidSqlite';
import {putRows, queryByIds} from './sql';

test('the tests run on the SQLite of Android 11', async () => {
  expect(
    await new AndroidSqlite().query(sql`SELECT sqlite_version() AS version`),
  ).toEqual([{version: '3.28.0'}]);
});

test('a bare number in a query is text, as on Android', async () => {
  expect(
    await new AndroidSqlite().query(sql`SELECT 1 + 1 = ${2} AS isEqual`),
  ).toEqual([{isEqual: 0}]);
});

test('a cast makes it a number again', async () => {
  expect(
    await new AndroidSqlite().query(
      sql`SELECT 1 + 1 = CAST(${2} AS INTEGER) AS isEqual`,
    ),
  ).toEqual([{isEqual: 1}]);
});

test('rows are written and read past the limit of 999 variables', async () => {
  const db = new AndroidSqlite();
  const ids = Array.from({length: 2500}, (_, index) => `id${index}`);

  await db.batch([
    sql`CREATE TABLE things (id TEXT, size INTEGER)`,
    ...putRows(
      'things',
      ids.map(id => ({id, size: 1})),
    ),
  ]);

  expect(
    await queryByIds(
      db,
      ids,
      list => sql`SELECT id FROM things WHERE id IN ${list}`,
    ),
  ).toHaveLength(2500);
});
