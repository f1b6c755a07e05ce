import sql, {join, raw} from 'sql-template-tag';
import type {Settings} from '../domain/settings';
import type {Database} from '../services/database';

/** Without these, erasing would grant a second trial, or lock a subscriber out until the store can be reached. */
const KEPT_SETTINGS: (keyof Settings)[] = ['isSubscriber', 'trialEndsAt'];

export async function eraseDatabase(db: Database): Promise<void> {
  // SQLite and Android each add a table of their own.
  const schema = await db.query<{type: string; name: string; sql: string}>(
    sql`SELECT type, name, sql FROM sqlite_master WHERE type <> 'view' AND sql IS NOT NULL
      AND tbl_name NOT IN ('settings', 'sqlite_sequence', 'android_metadata') ORDER BY rowid`,
  );
  const tables = schema.filter(({type}) => type === 'table');
  // Making a table anew is far quicker than deleting its rows. Each is dropped before any that it refers to.
  await db.batch([
    ...tables.reverse().map(({name}) => sql`DROP TABLE "${raw(name)}"`),
    ...schema.map(entry => raw(entry.sql)),
    sql`DELETE FROM settings WHERE name NOT IN (${join(KEPT_SETTINGS)})`,
  ]);
  // Deleted rows stay readable in the file's free pages and in its log until both are rewritten.
  await db.query(sql`VACUUM`);
  await db.query(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
