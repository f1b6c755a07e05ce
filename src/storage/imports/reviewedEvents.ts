import sql from 'sql-template-tag';
import type {Database, Statement} from '../../services/database';
import type {Diary} from '../Diary';
import {deleteRows, putRows} from '../sql';

/** The calendar events that the user has imported or skipped. Only their dates and ids are kept. */
export async function readReviewedEvents(db: Database): Promise<Set<string>> {
  const rows = await db.query<{eventKey: string}>(
    sql`SELECT eventKey FROM reviewedEvents`,
  );
  return new Set(rows.map(row => row.eventKey));
}

/** Undoing the import, if one is named, offers its events again. */
export function markReviewed(
  eventKeys: string[],
  importId: string | null,
): Statement[] {
  return putRows(
    'reviewedEvents',
    eventKeys.map(eventKey => ({eventKey, importId})),
  );
}

export function setEventsSkipped(
  diary: Diary,
  eventKeys: string[],
  isSkipped: boolean,
): Promise<void> {
  return diary.write(change =>
    change.runLocally(
      isSkipped
        ? markReviewed(eventKeys, null)
        : deleteRows('reviewedEvents', eventKeys, 'eventKey'),
    ),
  );
}
