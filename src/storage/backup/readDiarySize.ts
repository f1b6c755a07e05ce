import sql from 'sql-template-tag';
import type {Database} from '../../services/database';
import {queryCount} from '../sql';

export interface DiarySize {
  showCount: number;
  photoCount: number;
}

export async function readDiarySize(db: Database): Promise<DiarySize> {
  return {
    showCount: await queryCount(
      db,
      sql`SELECT count(*) AS count FROM concerts`,
    ),
    photoCount: await queryCount(
      db,
      sql`SELECT count(DISTINCT id) AS count FROM photos`,
    ),
  };
}
