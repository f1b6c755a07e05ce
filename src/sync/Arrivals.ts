import type {DiaryRecord} from '../domain/records';
import type {Diary} from '../storage/Diary';
import {mergePulled} from '../storage/sync/mergeRecords';

/** A batch is this many times what the pull has stored so far. */
const GROWTH = 3;
/** They wait in memory. */
const MAX_WAITING = 20_000;

/**
 * Stores the pages of one pull in ever bigger batches. The first shows appear at once, and a big diary still takes
 * only a few transactions, each of which rewrites much of the database file.
 */
export class Arrivals {
  private readonly diary: Diary;
  /** By id. A record that is edited during the pull comes again, and its later copy includes the earlier. */
  private readonly waiting = new Map<string, DiaryRecord>();
  private cursor = '';
  private storedCount = 0;

  constructor(diary: Diary) {
    this.diary = diary;
  }

  async add(records: DiaryRecord[], cursor: string): Promise<void> {
    records.forEach(record => this.waiting.set(record.id, record));
    this.cursor = cursor;
    // This is 0 at first, so the first page never waits.
    const batchSize = Math.min(this.storedCount * GROWTH, MAX_WAITING);
    if (this.waiting.size >= batchSize) {
      await this.store();
    }
  }

  async store(): Promise<void> {
    const records = [...this.waiting.values()];
    this.waiting.clear();
    if (records.length > 0) {
      await mergePulled(this.diary, records, this.cursor);
      this.storedCount += records.length;
    }
  }
}
