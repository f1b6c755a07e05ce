import {sortBy} from 'es-toolkit/array';
import sql, {raw} from 'sql-template-tag';
import type {Day} from '../../domain/dates';
import type {Database, Statement} from '../../services/database';
import {queryCount} from '../sql';
import {recountTallies, SUSPEND_TALLIES} from '../stats/catchUpTallies';
import type {Outcome} from './Change';
import {outboxStatements} from './recordStatements';
import {statementsFor} from './statementsFor';

// From about here on, building the indexes and tallies afresh is quicker than adjusting them for each row.
export const MIN_BULK_RECORDS = 1000;
const MIN_BULK_SHARE_OF_DIARY = 0.5;

interface Index {
  name: string;
  definition: string;
}

/** Stores a change in one transaction. */
export async function commit(
  db: Database,
  outcome: Outcome,
  today: Day,
): Promise<void> {
  const recordCount = outcome.saved.length + outcome.removed.length;
  if (await isBulk(db, recordCount)) {
    await db.batch(bulkStatementsFor(outcome, await readIndexes(db), today));
  } else if (recordCount > 0 || outcome.localStatements.length > 0) {
    await db.batch(usualStatementsFor(outcome));
  }
}

async function isBulk(db: Database, recordCount: number): Promise<boolean> {
  if (recordCount < MIN_BULK_RECORDS) {
    return false;
  }
  const held = await queryCount(db, sql`SELECT count(*) AS count FROM records`);
  return recordCount >= held * MIN_BULK_SHARE_OF_DIARY;
}

/** An index that SQLite made for a key has no definition, and stays. */
function readIndexes(db: Database): Promise<Index[]> {
  return db.query(
    sql`SELECT name, sql AS definition FROM sqlite_master WHERE type = 'index' AND sql IS NOT NULL ORDER BY rowid`,
  );
}

function* usualStatementsFor(outcome: Outcome): Generator<Statement> {
  yield* statementsFor(outcome);
  yield* deviceStatementsFor(outcome);
}

function* bulkStatementsFor(
  outcome: Outcome,
  indexes: Index[],
  today: Day,
): Generator<Statement> {
  // Without the indexes, the tallies' triggers would read a whole table for each row.
  yield SUSPEND_TALLIES;
  yield* indexes.map(({name}) => sql`DROP INDEX "${raw(name)}"`);
  // The tables are kept in order of id, so each is then written from start to end.
  yield* statementsFor({...outcome, saved: sortBy(outcome.saved, ['id'])});
  yield* indexes.map(({definition}) => raw(definition));
  yield* recountTallies(today);
  yield* deviceStatementsFor(outcome);
}

function deviceStatementsFor(outcome: Outcome): Statement[] {
  return [...outboxStatements(outcome), ...outcome.localStatements];
}
