import {once} from 'es-toolkit/function';
import {get, set} from 'idb-keyval';
import loadSqlite, {type SqlValue} from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type {
  Database,
  DatabaseFile,
  Statement,
} from '../../src/services/database';

const FILE_KEY = 'diary.db';

/** SQLite in WebAssembly, with its file kept in IndexedDB. */
async function open(): Promise<Database> {
  const {Database: Sqlite} = await loadSqlite({locateFile: () => wasmUrl});
  const sqlite = new Sqlite(await get<Uint8Array>(FILE_KEY));

  const execute = <Row>({sql, values}: Statement): Row[] => {
    const rows: Row[] = [];
    sqlite.each(
      sql,
      values as SqlValue[],
      row => rows.push(row as Row),
      () => {},
    );
    return rows;
  };

  const save = (): Promise<void> => {
    const file = sqlite.export();
    // Exporting reopens the database, which switches foreign keys off.
    sqlite.run('PRAGMA foreign_keys = ON');
    return set(FILE_KEY, file);
  };

  return {
    async query<Row>(statement: Statement) {
      const rows = execute<Row>(statement);
      // The one write that cannot be part of a batch.
      if (statement.sql === 'VACUUM') {
        await save();
      }
      return rows;
    },
    async batch(statements) {
      sqlite.run('BEGIN');
      try {
        for (const statement of statements) {
          execute(statement);
        }
        sqlite.run('COMMIT');
      } catch (error) {
        sqlite.run('ROLLBACK');
        throw error;
      }
      await save();
    },
  };
}

export const browserDatabaseFile: DatabaseFile = {open: once(open)};
