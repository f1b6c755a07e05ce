import {execFile} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {Client, escapeIdentifier, type QueryResultRow} from 'pg';

export const SERVER_FOLDER = join(__dirname, '../../server');

/** On localhost as the current user, unless PGHOST, PGPORT, PGUSER or PGPASSWORD say otherwise. */
function localUrl(name: string): string {
  const user = process.env.PGUSER ?? userInfo().username;
  return `postgresql:///${name}?user=${encodeURIComponent(user)}`;
}

export async function queryOnce(
  url: string,
  text: string,
  values: unknown[] = [],
): Promise<QueryResultRow[]> {
  const client = new Client(url);
  try {
    await client.connect();
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function migrate(url: string): Promise<void> {
  await promisify(execFile)('npm', ['run', 'migrate'], {
    cwd: SERVER_FOLDER,
    env: {...process.env, DATABASE_URL: url},
  });
}

/** Creates the database unless it exists, and gives its address. */
export async function ensureLocalDatabase(name: string): Promise<string> {
  const admin = localUrl('postgres');
  const found = await queryOnce(
    admin,
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [name],
  );
  if (found.length === 0) {
    await queryOnce(
      admin,
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  return localUrl(name);
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<unknown>;
}

/** A migrated database for one test file or benchmark. */
export async function makeScratchDatabase(): Promise<ScratchDatabase> {
  const name = `loud_years_scratch_${randomBytes(6).toString('hex')}`;
  const url = await ensureLocalDatabase(name);
  const drop = (): Promise<unknown> =>
    queryOnce(localUrl('postgres'), `DROP DATABASE ${name} WITH (FORCE)`);
  try {
    await migrate(url);
  } catch (error) {
    await drop();
    throw error;
  }
  return {url, drop};
}
