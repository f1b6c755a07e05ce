import sql, {raw} from 'sql-template-tag';
import {Refusal} from '../../domain/Refusal';
import type {Database} from '../../services/database';
import {diaryTables} from './001-diary';
import {planTables} from './002-plans';
import {importTables} from './003-imports';
import {syncTables} from './004-sync';
import {cardTables} from './005-cards';
import {reminderIndexes} from './006-reminders';
import {tallyTables} from './007-tallies';

/** A database's version is how many of these it has run. A released one is never edited. */
const MIGRATIONS: string[][] = [
  diaryTables,
  planTables,
  importTables,
  syncTables,
  cardTables,
  reminderIndexes,
  tallyTables,
];

export async function migrate(
  db: Database,
  migrations: string[][] = MIGRATIONS,
): Promise<void> {
  const [row] = await db.query<{user_version: number}>(
    sql`PRAGMA user_version`,
  );
  const version = row?.user_version ?? 0;

  if (version > migrations.length) {
    throw new Refusal(
      'newerFormat',
      'This diary was saved by a newer version of Loud Years. Update the app to open it.',
    );
  }
  if (version < migrations.length) {
    const statements = [
      ...migrations.slice(version).flat(),
      `PRAGMA user_version = ${migrations.length}`,
    ];
    await db.batch(statements.map(raw));
  }
}
