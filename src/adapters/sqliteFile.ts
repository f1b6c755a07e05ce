import {Mutex} from 'async-mutex';
import {noop} from 'es-toolkit/function';
import SQLite, {
  type SQLError,
  type SQLiteDatabase,
} from 'react-native-sqlite-storage';
import sql from 'sql-template-tag';
import type {Database, DatabaseFile, Statement} from '../services/database';

// The library's callbacks are used, because its promise for `openDatabase` resolves even when the open fails.

/** Opening again, as after a launch that failed, gives the same native connection. So all share one queue. */
const turn = new Mutex();

export const sqliteFile: DatabaseFile = {
  open: () =>
    new Promise((resolve, reject) => {
      const connection: SQLiteDatabase = SQLite.openDatabase(
        // The default location is left out of the iPhone's own backups.
        {name: 'diary.db', location: 'Library'},
        () => resolve(databaseOn(connection)),
        error => reject(asError(error)),
      );
    }),
};

function databaseOn(connection: SQLiteDatabase): Database {
  return {
    query: statement => turn.runExclusive(() => execute(connection, statement)),
    batch: statements =>
      turn.runExclusive(() => commit(connection, statements)),
  };
}

/**
 * The library's own transactions can commit half of a batch. `sqlBatch` carries on after a full disk has rolled
 * the transaction back, and `transaction` commits after a callback has thrown.
 */
async function commit(
  connection: SQLiteDatabase,
  statements: Iterable<Statement>,
): Promise<void> {
  await execute(connection, sql`BEGIN`);
  try {
    for (const statement of statements) {
      await execute(connection, statement);
    }
    await execute(connection, sql`COMMIT`);
  } catch (error) {
    // This fails if SQLite has already rolled back by itself.
    await execute(connection, sql`ROLLBACK`).catch(noop);
    throw error;
  }
}

function execute<Row>(
  connection: SQLiteDatabase,
  statement: Statement,
): Promise<Row[]> {
  return new Promise((resolve, reject) => {
    // Each callback gets one argument, whatever the published types say.
    connection.executeSql(
      statement.sql,
      statement.values,
      result => resolve((result as unknown as SQLite.ResultSet).rows.raw()),
      error => reject(asError(error as unknown as SQLError)),
    );
  });
}

function asError({message}: SQLError): Error {
  return new Error(message);
}
