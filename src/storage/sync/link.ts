import sql from 'sql-template-tag';
import {START_CURSOR} from '../../../protocol/cursor';
import type {Database} from '../../services/database';
import type {Change} from '../records/Change';

/** Where a device that has a recovery code stands with the server. */
export interface Link {
  cursor: string;
  lastSyncedAt: string | null;
}

export async function readLink(db: Database): Promise<Link | null> {
  const [link] = await db.query<Link>(
    sql`SELECT cursor, lastSyncedAt FROM syncLink`,
  );
  return link ?? null;
}

/** Links the device, believing nothing about what the server has. The next pull takes what it does have out of the outbox. */
export function stageFreshLink(change: Change): void {
  change.runLocally([
    sql`DELETE FROM syncLink`,
    sql`INSERT INTO syncLink (cursor) VALUES (${START_CURSOR})`,
    sql`INSERT OR IGNORE INTO outbox (id) SELECT id FROM recordsAndTombstones`,
    sql`DELETE FROM settledPhotos`,
  ]);
}

/** A device with no recovery code keeps nothing that was deleted. */
export function stageUnlink(change: Change): void {
  change.runLocally([
    sql`DELETE FROM syncLink`,
    sql`DELETE FROM settledPhotos`,
    sql`DELETE FROM hiddenPhotos WHERE concertId IN (SELECT id FROM tombstones)`,
    sql`DELETE FROM outbox WHERE id IN (SELECT id FROM tombstones)`,
    sql`DELETE FROM tombstones`,
  ]);
}

export function stageCursor(change: Change, cursor: string): void {
  change.runLocally([sql`UPDATE syncLink SET cursor = ${cursor}`]);
}

export function stageSyncedAt(change: Change, moment: Date): void {
  change.runLocally([
    sql`UPDATE syncLink SET lastSyncedAt = ${moment.toISOString()}`,
  ]);
}
