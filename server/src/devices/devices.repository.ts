import {Inject, Injectable} from '@nestjs/common';
import {Database} from '../database';
import type {Device} from './access';
import {hashOf} from './hashOf';

@Injectable()
export class DevicesRepository {
  constructor(@Inject(Database) private readonly database: Database) {}

  /** False if no identity has the join secret. */
  async add(joinSecret: string, token: string): Promise<boolean> {
    const added = await this.database.query(
      `INSERT INTO devices (identity_id, token_hash)
       SELECT id, $2 FROM identities WHERE join_secret_hash = $1 FOR KEY SHARE
       RETURNING id`,
      [hashOf(joinSecret), hashOf(token)],
    );
    return added.length > 0;
  }

  async findByToken(token: string): Promise<Device | undefined> {
    const [device] = await this.database.query<Device>(
      `SELECT id, identity_id AS "identityId" FROM devices WHERE token_hash = $1`,
      [hashOf(token)],
    );
    return device;
  }

  async remove(id: string): Promise<void> {
    await this.database.query(`DELETE FROM devices WHERE id = $1`, [id]);
  }
}
