import sql, {join, raw} from 'sql-template-tag';
import type {Settings} from '../domain/settings';
import type {Database} from '../services/database';

/** Without these, erasing would grant a second trial, or lock a subscriber out until the store can be reached. */
const KEPT_SETTINGS: (keyof Settings)[] = ['isSubscriber', 'trialEndsAt'];

export async function eraseDatabase(db: Database): Promise<void> {
  // Newest first, so that a table is emptied before any that it refers to. Android adds a table of its own.
  const tables = await db.query<{name: string}>(
    sql`SELECT name FROM sqlite_master
      WHERE type = 'table' AND name NOT IN ('settings', 'android_metadata') ORDER BY rowid DESC`,
  );
  await db.batch([
    ...tables.map(({name}) => sql`DELETE FROM "${raw(name)}"`),
    sql`DELETE FROM settings WHERE name NOT IN (${join(KEPT_SETTINGS)})`,
  ]);
  // Deleted rows stay readable in the file's free pages and in its log until both are rewritten.
  await db.query(sql`VACUUM`);
  await db.query(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
