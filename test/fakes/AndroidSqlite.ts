import type {
  Database,
  DatabaseFile,
  Statement,
} from '../../src/services/database';

const BINDS_TYPED_VALUES = /^\s*(insert|update|delete)\s/i;

/** The oldest phone's database: SQLite 3.28, with values bound as react-native-sqlite-storage binds them on Android. */
export class AndroidSqlite implements DatabaseFile, Database {
  private readonly sqlite = new globalThis.oldestSqlite.Database();
  /** How many times the app has crossed to the database. */
  callCount = 0;
  /** While set, a statement that matches fails as on a full disk. */
  failOn: RegExp | null = null;

  async open() {
    return this;
  }

  async query(statement: Statement) {
    this.callCount += 1;
    return this.execute(statement);
  }

  async batch(statements: Iterable<Statement>) {
    this.callCount += 1;
    this.sqlite.run('BEGIN');
    try {
      for (const statement of statements) {
        this.execute(statement);
      }
      this.sqlite.run('COMMIT');
    } catch (error) {
      this.sqlite.run('ROLLBACK');
      throw error;
    }
  }

  execute({sql, values}: Statement) {
    if (this.failOn?.test(sql)) {
      throw new Error('database or disk is full');
    }
    const sent = values.map(value =>
      typeof value === 'boolean' ? Number(value) : (value ?? null),
    );
    const bound = BINDS_TYPED_VALUES.test(sql)
      ? sent
      : sent.map(value => String(value ?? ''));

    const prepared = this.sqlite.prepare(sql, bound);
    try {
      const rows = [];
      while (prepared.step()) {
        rows.push({...prepared.getAsObject()});
      }
      return rows;
    } finally {
      prepared.free();
    }
  }
}
