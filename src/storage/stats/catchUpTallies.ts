import sql from 'sql-template-tag';
import type {Day} from '../../domain/dates';
import type {Database, Statement} from '../../services/database';
import type {Diary} from '../Diary';
import {readRecords} from '../records/readRecords';
import {addRowsOf} from '../records/statementsFor';
import {attended, deleteRows} from '../sql';
import {COUNT_KINDS, countedAfresh} from './countsSql';

/** With no day, the triggers leave the tallies alone and queries count from the shows. */
export const SUSPEND_TALLIES: Statement = sql`DELETE FROM tallyDay`;

/** Moves the tallies to today. From then on, triggers keep them in step with every write. */
export function catchUpTallies(diary: Diary): Promise<void> {
  return diary.write(async change => {
    const today = diary.today();
    const [last] = await diary.db.query<{day: Day}>(
      sql`SELECT day FROM tallyDay`,
    );
    if (last?.day === today) {
      return;
    }
    change.runLocally(
      last
        ? await moveTallies(diary.db, last.day, today)
        : recountTallies(today),
    );
  });
}

/**
 * Takes out the shows that count on only one of the two days, and puts them back once the day has changed, so the
 * triggers do the counting. Either day can be the later one, since a flight west turns the date back.
 */
async function moveTallies(
  db: Database,
  lastDay: Day,
  today: Day,
): Promise<Statement[]> {
  const shows = await db.query<{id: string}>(
    sql`SELECT id FROM concerts WHERE (${attended('concerts', lastDay)}) <> (${attended('concerts', today)})`,
  );
  const ids = shows.map(({id}) => id);
  return [
    ...deleteRows('concerts', ids),
    ...dateTallies(today),
    ...addRowsOf(await readRecords(db, ids)),
  ];
}

function dateTallies(today: Day): Statement[] {
  return [
    sql`DELETE FROM tallyDay`,
    sql`INSERT INTO tallyDay VALUES (${today})`,
  ];
}

export function recountTallies(today: Day): Statement[] {
  return [
    sql`DELETE FROM tallies`,
    ...COUNT_KINDS.map(
      kind =>
        sql`INSERT INTO tallies SELECT ${kind}, subjectId, count, amount FROM (${countedAfresh(kind, {}, today)})`,
    ),
    ...dateTallies(today),
  ];
}
