import SQLite, {
  type SQLError,
  type SQLiteDatabase,
  type Transaction,
} from 'react-native-sqlite-storage';
import type {Database, DatabaseFile, Statement} from '../services/database';

// The library's callbacks are used, because its promise for `openDatabase` resolves even when the open fails.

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
    query: ({sql, values}) =>
      new Promise((resolve, reject) => {
        // Outside a transaction each callback gets one argument, whatever the published types say.
        connection.executeSql(
          sql,
          values,
          result => resolve((result as unknown as SQLite.ResultSet).rows.raw()),
          error => reject(asError(error as unknown as SQLError)),
        );
      }),
    batch: statements =>
      new Promise((resolve, reject) => {
        // When SQLite has already rolled back, the library reports its own failed ROLLBACK in place of the cause.
        let cause: SQLError | undefined;
        connection.transaction(
          transaction =>
            runInTurn(transaction, statements, 0, error => (cause = error)),
          error => reject(asError(cause ?? error)),
          () => resolve(),
        );
      }),
  };
}

/**
 * Sends each statement once the one before has succeeded. Sent together, the rest would still run after a full
 * disk had rolled the transaction back, and each of them would then be committed on its own.
 */
function runInTurn(
  transaction: Transaction,
  statements: Statement[],
  index: number,
  onError: (error: SQLError) => void,
): void {
  const statement = statements[index];
  if (statement) {
    transaction.executeSql(
      statement.sql,
      statement.values,
      () => runInTurn(transaction, statements, index + 1, onError),
      error => onError(error as unknown as SQLError),
    );
  }
}

function asError({message}: SQLError): Error {
  return new Error(message);
}
