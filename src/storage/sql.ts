import {chunk} from 'es-toolkit/array';
import sql, {join, raw, type Sql} from 'sql-template-tag';
import type {Day} from '../domain/dates';
import type {Database, Statement} from '../services/database';

// All SQL is written for SQLite 3.28, as Android 11 ships it. docs/storage.md lists what that rules out.

const MAX_VARIABLES = 999;
/** Leaves a statement room for variables besides its list of ids. */
const IDS_PER_STATEMENT = 900;

/** As SQLite writes it. */
export const NO_LIMIT = -1;

/** Undefined is stored as NULL, and a boolean as 1 or 0. */
export type TableRow = Record<
  string,
  string | number | boolean | null | undefined
>;

/** True for the rows of `table` whose show is attended by `today`. See `attendedAfter` in the domain. */
export function attended(table: string, today: Day): Sql {
  return sql`${raw(table)}.attendedAfter < ${today}`;
}

/** Joins the conditions that apply with AND. */
export function allOf(conditions: (Sql | false | null | undefined)[]): Sql {
  return join([sql`1`, ...conditions.filter(Boolean)], ' AND ');
}

/** A LIMIT clause. Given a bare variable, a recent SQLite would prepare the whole statement a second time. */
export function limitTo(limit: number, offset: number = 0): Sql {
  return sql`LIMIT CAST(${limit} AS INTEGER) OFFSET ${offset}`;
}

/** One statement for each batch of ids, which `build` receives as a bracketed list for IN. */
function forIds(ids: string[], build: (list: Sql) => Sql): Sql[] {
  return chunk(ids, IDS_PER_STATEMENT).map(batch =>
    build(join(batch, ',', '(', ')')),
  );
}

export function deleteRows(
  table: string,
  ids: string[],
  column = 'id',
): Statement[] {
  return forIds(
    ids,
    list => sql`DELETE FROM ${raw(table)} WHERE ${raw(column)} IN ${list}`,
  );
}

export async function queryByIds<Row>(
  db: Database,
  ids: string[],
  build: (list: Sql) => Sql,
): Promise<Row[]> {
  const batches = await Promise.all(
    forIds(ids, build).map(statement => db.query<Row>(statement)),
  );
  return batches.flat();
}

/** Runs a query that selects one number as `count`. */
export async function queryCount(
  db: Database,
  statement: Statement,
): Promise<number> {
  const [row] = await db.query<{count: number}>(statement);
  return row?.count ?? 0;
}

/** Writes rows that share their columns in as few statements as possible, replacing any with the same key. */
export function putRows(table: string, rows: TableRow[]): Statement[] {
  return insertRows(`INSERT OR REPLACE INTO ${table}`, rows);
}

/** Like `putRows`, but it never replaces a row. */
export function addRows(table: string, rows: TableRow[]): Statement[] {
  return insertRows(`INSERT OR IGNORE INTO ${table}`, rows);
}

function insertRows(insertInto: string, rows: TableRow[]): Statement[] {
  const columns = Object.keys(rows[0] ?? {});
  if (columns.length === 0) {
    return [];
  }
  const placeholders = `(${columns.map(() => '?').join(',')})`;
  return chunk(rows, Math.floor(MAX_VARIABLES / columns.length)).map(batch => ({
    sql: `${insertInto} ("${columns.join('","')}") VALUES ${batch.map(() => placeholders).join(',')}`,
    values: storedValues(batch, columns),
  }));
}

function storedValues(rows: TableRow[], columns: string[]): unknown[] {
  const values: unknown[] = [];
  for (const row of rows) {
    for (const column of columns) {
      const value = row[column] ?? null;
      values.push(typeof value === 'boolean' ? Number(value) : value);
    }
  }
  return values;
}
