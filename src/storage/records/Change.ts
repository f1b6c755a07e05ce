import {compact, partition} from 'es-toolkit/array';
import {omitBy} from 'es-toolkit/object';
import {isNil} from 'es-toolkit/predicate';
import {mapInSlices} from '../../domain/mapInSlices';
import type {
  AnyFields,
  DiaryRecord,
  Fields,
  RecordKind,
} from '../../domain/records';
import type {StampSource} from '../../domain/stamps';
import type {Database, Statement} from '../../services/database';
import {readLink} from '../sync/link';
import {applyEdit, fieldsAfter, liveFields, type Edit} from './applyEdit';
import {readRecordsAndTombstones} from './readRecords';
import {isTombstone} from './tombstones';

/** A record on each side of a change. Null means that it does not exist on that side. */
export interface Transition<Kind extends RecordKind> {
  id: string;
  before: Fields<Kind> | null;
  after: Fields<Kind> | null;
}

export interface RecordsOutcome {
  /** Tombstones too. */
  saved: DiaryRecord[];
  /** Erased without a trace. */
  removed: DiaryRecord[];
  now: number;
}

export interface Outcome extends RecordsOutcome {
  /** Saved records that were in no table before. */
  newIds: Set<string>;
  localStatements: Statement[];
}

/** Collects the edits of one transaction. Nothing reaches the database until `Diary.write` commits it. */
export class Change {
  /** For queries, which see the diary as it was before this change. */
  readonly db: Database;
  /** Set along with any write to the settings, so that the diary can announce it. */
  touchesSettings = false;
  private readonly edits = new Map<string, Edit>();
  private readonly stored = new Map<string, DiaryRecord | null>();
  private readonly wholeRecords = new Map<string, DiaryRecord>();
  private readonly idsPutAsNew = new Set<string>();
  private readonly localStatements: Statement[] = [];

  constructor(db: Database) {
    this.db = db;
  }

  /** Sets these fields, creating the record if need be. Null clears a field. */
  set<Kind extends RecordKind>(
    kind: Kind,
    id: string,
    fields: Fields<Kind>,
  ): void {
    Object.assign(this.editOf(kind, id).values, fields);
  }

  /** Like `set`, but leaves alone each field that already has a value. */
  fill<Kind extends RecordKind>(
    kind: Kind,
    id: string,
    fields: Fields<Kind>,
  ): void {
    const edit = this.editOf(kind, id);
    edit.fillers = {...omitBy(fields, isNil), ...edit.fillers};
  }

  /** In later changes the record reads as missing, and setting its id makes a new one. */
  remove(kind: RecordKind, id: string): void {
    this.editOf(kind, id).isRemoval = true;
  }

  /**
   * Brings a removed record back from its tombstone, with the values that it had. On a record that is being
   * made, it outranks an earlier removal that this device has yet to hear of.
   */
  restore(kind: RecordKind, id: string): void {
    this.editOf(kind, id).isRestoration = true;
  }

  /** Stores a record with the stamps that it already has, as a merge does. Other edits apply on top of it. */
  put(record: DiaryRecord): void {
    this.stored.set(record.id, record);
    this.wholeRecords.set(record.id, record);
  }

  /** `put` for a record that is known to be neither in the diary nor a tombstone. */
  putNew(record: DiaryRecord): void {
    this.put(record);
    this.idsPutAsNew.add(record.id);
  }

  /** Adds writes to this device's own tables, such as settings, to the same transaction. */
  runLocally(statements: Statement[]): void {
    this.localStatements.push(...statements);
  }

  /** Those of the records that will exist, with the edits made so far. */
  async read<Kind extends RecordKind>(
    kind: Kind,
    ids: string[],
  ): Promise<Map<string, Fields<Kind>>> {
    await this.load(ids);
    const found = new Map<string, Fields<Kind>>();
    for (const id of ids) {
      const fields = this.editedFields(id);
      if (
        fields &&
        (this.edits.get(id) ?? this.stored.get(id))?.kind === kind
      ) {
        found.set(id, fields as Fields<Kind>);
      }
    }
    return found;
  }

  /** Every record of one kind that has been edited so far. */
  async transitions<Kind extends RecordKind>(
    kind: Kind,
  ): Promise<Transition<Kind>[]> {
    await this.load([...this.edits.keys()]);
    return mapInSlices(
      [...this.edits.values()].filter(edit => edit.kind === kind),
      ({id}) =>
        ({
          id,
          before: liveFields(this.stored.get(id) ?? null),
          after: this.editedFields(id),
        }) as Transition<Kind>,
    );
  }

  /** What there is to write. Only the fields that really changed get a new stamp. */
  async outcome(source: StampSource): Promise<Outcome> {
    await this.load([...this.edits.keys()]);
    const changed = new Map(this.wholeRecords);
    const edited = await mapInSlices([...this.edits.values()], edit =>
      applyEdit(edit, this.stored.get(edit.id) ?? null, source),
    );
    compact(edited).forEach(record => changed.set(record.id, record));

    const records = [...changed.values()];
    const [tombstones, live] = partition(records, isTombstone);
    // A device with no recovery code has nobody to tell of a deletion.
    const isErasing = tombstones.length > 0 && !(await readLink(this.db));
    return {
      saved: isErasing ? live : records,
      removed: isErasing ? tombstones : [],
      newIds: new Set(
        [...changed.keys()].filter(
          id => this.idsPutAsNew.has(id) || !this.stored.get(id),
        ),
      ),
      localStatements: this.localStatements,
      now: source.now,
    };
  }

  private editOf(kind: RecordKind, id: string): Edit {
    const edit = this.edits.get(id) ?? {
      id,
      kind,
      fillers: {},
      values: {},
      isRemoval: false,
      isRestoration: false,
    };
    this.edits.set(id, edit);
    return edit;
  }

  private editedFields(id: string): AnyFields | null {
    const stored = this.stored.get(id) ?? null;
    const edit = this.edits.get(id);
    return edit ? fieldsAfter(edit, stored) : liveFields(stored);
  }

  private async load(ids: string[]): Promise<void> {
    const unread = ids.filter(id => !this.stored.has(id));
    const records = await readRecordsAndTombstones(this.db, unread);
    unread.forEach(id => this.stored.set(id, null));
    records.forEach(record => this.stored.set(record.id, record));
  }
}
