import {NativeModules} from 'react-native';
import sql from 'sql-template-tag';
import {AndroidSqlite} from '../../test/fakes/AndroidSqlite';

/** The library's own JavaScript, over a native module that answers as its SQLitePlugin.java does. */
function onAndroid({canOpen = true} = {}) {
  const sqlite = new AndroidSqlite();
  const answer = ({sql: text, params}) => {
    try {
      return {
        type: 'success',
        result: {rows: sqlite.execute({sql: text, values: params})},
      };
    } catch ({message}) {
      if (message.includes('full')) {
        sqlite.execute(sql`ROLLBACK`);
      }
      return {type: 'error', result: {message}};
    }
  };

  jest.resetModules();
  jest.doMock('react-native', () => ({NativeModules}));
  NativeModules.SQLite = {
    open: (_, succeed, fail) => setImmediate(canOpen ? succeed : fail),
    backgroundExecuteSqlBatch: ({executes}, succeed) =>
      setImmediate(() => succeed(executes.map(answer))),
  };
  return {sqlite, file: require('./sqliteFile').sqliteFile};
}

async function openNotes() {
  const {sqlite, file} = onAndroid();
  const db = await file.open();
  await db.batch([sql`CREATE TABLE notes (stars INTEGER NOT NULL)`]);
  return {
    sqlite,
    file,
    db,
    notes: () => db.query(sql`SELECT stars FROM notes`),
  };
}

const insert = stars => sql`INSERT INTO notes VALUES (${stars})`;

test('every statement of a batch is committed', async () => {
  const {db, notes} = await openNotes();

  await db.batch([insert(1), insert(2)]);

  expect(await notes()).toEqual([{stars: 1}, {stars: 2}]);
});

test('a failed statement undoes its batch', async () => {
  const {db, notes} = await openNotes();

  await expect(db.batch([insert(1), insert(null)])).rejects.toThrow('NOT NULL');

  expect(await notes()).toEqual([]);
});

test('nothing runs after a full disk has ended the transaction', async () => {
  const {sqlite, db, notes} = await openNotes();
  sqlite.failOn = /UPDATE/;

  await expect(
    db.batch([sql`UPDATE notes SET stars = 0`, insert(2)]),
  ).rejects.toThrow('disk is full');

  expect(await notes()).toEqual([]);
});

test('a failed query rejects with its cause', async () => {
  const {db} = await openNotes();

  await expect(db.query(sql`SELECT * FROM nowhere`)).rejects.toThrow(
    'no such table',
  );
});

test('a database that cannot be opened rejects instead of hanging', async () => {
  await expect(onAndroid({canOpen: false}).file.open()).rejects.toThrow(
    'Could not open',
  );
});

test('a batch whose next statement cannot be made is undone', async () => {
  const {db, notes} = await openNotes();
  function* statements() {
    yield insert(1);
    throw new Error('Out of memory');
  }

  await expect(db.batch(statements())).rejects.toThrow('Out of memory');

  expect(await notes()).toEqual([]);
});

test('a query never sees half of a batch', async () => {
  const {db, notes} = await openNotes();

  const [, seen] = await Promise.all([
    db.batch([insert(1), insert(2)]),
    notes(),
  ]);

  expect(seen).toEqual([{stars: 1}, {stars: 2}]);
});

test('a database that is opened again waits for a batch that is under way', async () => {
  const {file, db} = await openNotes();
  const reopened = await file.open();

  const [, seen] = await Promise.all([
    db.batch([insert(1), insert(2)]),
    reopened.query(sql`SELECT stars FROM notes`),
  ]);

  expect(seen).toHaveLength(2);
});

test('a database that fails every read rejects instead of hanging', async () => {
  const {sqlite, notes} = await openNotes();
  sqlite.execute = () => {
    throw new Error('Out of memory');
  };

  await expect(notes()).rejects.toThrow('Out of memory');
});
