import {Inject, Injectable} from '@nestjs/common';
import {Database, type Query} from '../database';
import {ROW_OVERHEAD_BYTES} from '../identities/identities.repository';

@Injectable()
export class MediaRepository {
  constructor(@Inject(Database) private readonly database: Database) {}

  async listKeys(identityId: string): Promise<string[]> {
    const rows = await this.database.query<{key: string}>(
      `SELECT key FROM media WHERE identity_id = $1`,
      [identityId],
    );
    return rows.map(({key}) => key);
  }

  async read(identityId: string, key: string): Promise<Buffer | undefined> {
    const [row] = await this.database.query<{sealed: Buffer}>(
      `SELECT sealed FROM media WHERE identity_id = $1 AND key = $2`,
      [identityId, key],
    );
    return row?.sealed;
  }

  /** Gives the bytes taken. */
  async add(
    query: Query,
    identityId: string,
    key: string,
    sealed: Buffer,
  ): Promise<number> {
    await query(
      `INSERT INTO media (identity_id, key, sealed) VALUES ($1, $2, $3)`,
      [identityId, key, sealed],
    );
    return sealed.length + ROW_OVERHEAD_BYTES;
  }

  /** Gives the bytes freed. */
  async remove(query: Query, identityId: string, key: string): Promise<number> {
    const [row] = await query<{size: number}>(
      `DELETE FROM media WHERE identity_id = $1 AND key = $2 RETURNING length(sealed) AS size`,
      [identityId, key],
    );
    return row ? row.size + ROW_OVERHEAD_BYTES : 0;
  }
}
