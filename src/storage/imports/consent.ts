import sql from 'sql-template-tag';
import type {Diary} from '../Diary';
import {putRows, queryCount} from '../sql';

export async function hasTextRecognitionConsent({db}: Diary): Promise<boolean> {
  return (
    (await queryCount(
      db,
      sql`SELECT count(*) AS count FROM textRecognitionConsent`,
    )) > 0
  );
}

export function giveTextRecognitionConsent(diary: Diary): Promise<void> {
  return diary.write(change =>
    change.runLocally(
      putRows('textRecognitionConsent', [{givenOn: diary.today()}]),
    ),
  );
}
