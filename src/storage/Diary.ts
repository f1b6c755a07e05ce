import {Mutex} from 'async-mutex';
import {uniq} from 'es-toolkit/array';
import sql from 'sql-template-tag';
import {dayOf, type Day} from '../domain/dates';
import {RECORD_KINDS, type RecordKind} from '../domain/records';
import type {Settings} from '../domain/settings';
import type {Database} from '../services/database';
import type {Unsubscribe} from '../services/device';
import type {Services} from '../services/Services';
import {eraseDatabase} from './eraseDatabase';
import {migrate} from './migrations/migrate';
import {Change} from './records/Change';
import {commit} from './records/commit';
import {isOfKnownKind} from './records/statementsFor';

export type DiaryServices = Pick<
  Services,
  'clock' | 'databaseFile' | 'locale' | 'photoFiles' | 'randomId'
>;

type ChangeListener = (kinds: RecordKind[]) => void;

const TIE_BREAK_LENGTH = 6;

/** The open database. Queries read `db` directly; every change goes through `write`. */
export class Diary {
  readonly db: Database;
  readonly services: DiaryServices;
  /** Rises whenever a record changes, so work that was done earlier can tell whether it still holds. */
  changeCount = 0;
  /** Nearly every job needs the settings, so `readSettings` keeps them here until one is written. */
  knownSettings: Promise<Settings> | null = null;
  private readonly writeLock = new Mutex();
  private readonly listeners = new Set<ChangeListener>();
  private readonly settingsListeners = new Set<() => void>();

  static async open(services: DiaryServices): Promise<Diary> {
    const db = await services.databaseFile.open();
    await migrate(db);
    // Neither phone turns this on, and a show's rows in other tables rely on its cascades.
    await db.query(sql`PRAGMA foreign_keys = ON`);
    return new Diary(db, services);
  }

  private constructor(db: Database, services: DiaryServices) {
    this.db = db;
    this.services = services;
  }

  today(): Day {
    return dayOf(this.services.clock.now());
  }

  /**
   * The one write path. `work` reads what it needs and describes its edits, which are then committed as one
   * batch. Writes take turns, so what `work` read is still true at the commit. It must not call `write` itself.
   */
  write<Result>(
    work: (change: Change) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.writeLock.runExclusive(async () => {
      const change = new Change(this.db);
      const result = await work(change);
      const outcome = await change.outcome({
        now: this.services.clock.now().getTime(),
        tieBreak: this.services.randomId().slice(-TIE_BREAK_LENGTH),
      });
      await commit(this.db, outcome, this.today());

      const kinds = uniq(
        [...outcome.saved, ...outcome.removed]
          .filter(isOfKnownKind)
          .map(record => record.kind),
      );
      this.announce(kinds, change.touchesSettings);
      return result;
    });
  }

  /** Empties the database for good, and records no deletion for sync to pass on. */
  erase(): Promise<void> {
    return this.writeLock.runExclusive(async () => {
      try {
        await eraseDatabase(this.db);
      } finally {
        this.announce([...RECORD_KINDS], true);
      }
    });
  }

  /** Calls back after each commit that changed a record, and after `erase`. */
  onChange(listener: ChangeListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Calls back after each commit that wrote a setting, and after `erase`. */
  onSettingsChange(listener: () => void): Unsubscribe {
    this.settingsListeners.add(listener);
    return () => this.settingsListeners.delete(listener);
  }

  private announce(kinds: RecordKind[], touchesSettings: boolean): void {
    if (touchesSettings) {
      this.knownSettings = null;
      this.settingsListeners.forEach(listener => listener());
    }
    if (kinds.length > 0) {
      this.changeCount += 1;
      this.listeners.forEach(listener => listener(kinds));
    }
  }
}
