import {Inject, Injectable} from '@nestjs/common';
import {Database, type Query} from '../database';
import {hashOf} from '../devices/hashOf';

/** Roughly what a row and its index entries take. Without it, tiny rows would slip under the quota. */
export const ROW_OVERHEAD_BYTES = 200;

@Injectable()
export class IdentitiesRepository {
  constructor(@Inject(Database) private readonly database: Database) {}

  async addIfNew(joinSecret: string): Promise<void> {
    await this.database.query(
      `INSERT INTO identities (join_secret_hash) VALUES ($1) ON CONFLICT DO NOTHING`,
      [hashOf(joinSecret)],
    );
  }

  async remove(id: string): Promise<void> {
    await this.database.query(`DELETE FROM identities WHERE id = $1`, [id]);
  }

  /** Holds the row until the transaction ends. False if it is gone. */
  async lock(query: Query, id: string): Promise<boolean> {
    const rows = await query(
      `SELECT 1 FROM identities WHERE id = $1 FOR NO KEY UPDATE`,
      [id],
    );
    return rows.length > 0;
  }

  /** Gives the new total. */
  async addUsedBytes(query: Query, id: string, bytes: number): Promise<number> {
    const [row] = await query<{total: string}>(
      `UPDATE identities SET used_bytes = used_bytes + $2 WHERE id = $1 RETURNING used_bytes AS total`,
      [id, bytes],
    );
    return Number(row?.total);
  }
}
