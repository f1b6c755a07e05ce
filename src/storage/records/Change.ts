import {omitBy} from 'es-toolkit/object';
import {isNil} from 'es-toolkit/predicate';
import type {
  AnyFields,
  DiaryRecord,
  Fields,
  RecordKind,
} from '../../domain/records';
import {
  changedFields,
  withStampedChanges,
  type StampSource,
} from '../../domain/stamps';
import type {Database, Statement} from '../../services/database';
import {readRecords} from './readRecords';

interface Edit {
  kind: RecordKind;
  /** Used only where the record is blank. */
  fillers: AnyFields;
  values: AnyFields;
  isRemoval: boolean;
}

/** A record on each side of a change. Null means that it does not exist on that side. */
export interface Transition<Kind extends RecordKind> {
  id: string;
  before: Fields<Kind> | null;
  after: Fields<Kind> | null;
}

export interface Outcome {
  saved: DiaryRecord[];
  removed: DiaryRecord[];
  localStatements: Statement[];
}

/** Collects the edits of one transaction. Nothing reaches the database until `Diary.write` commits it. */
export class Change {
  /** For queries, which see the diary as it was before this change. */
  readonly db: Database;
  private readonly edits = new Map<string, Edit>();
  private readonly stored = new Map<string, DiaryRecord | null>();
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

  remove(kind: RecordKind, id: string): void {
    this.editOf(kind, id).isRemoval = true;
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
    return [...this.edits]
      .filter(([, edit]) => edit.kind === kind)
      .map(
        ([id]) =>
          ({
            id,
            before: this.stored.get(id)?.fields ?? null,
            after: this.editedFields(id),
          }) as Transition<Kind>,
      );
  }

  /** What there is to write. Only the fields that really changed get a new stamp. */
  async outcome(source: StampSource): Promise<Outcome> {
    await this.load([...this.edits.keys()]);
    const saved: DiaryRecord[] = [];
    const removed: DiaryRecord[] = [];
    for (const [id, {kind}] of this.edits) {
      const stored = this.stored.get(id);
      const after = this.editedFields(id);
      if (after) {
        const record = stored ?? {id, kind, fields: {}, stamps: {}};
        const changes = changedFields(record.fields, after);
        if (Object.keys(changes).length > 0) {
          saved.push(withStampedChanges(record, changes, source));
        }
      } else if (stored) {
        removed.push(stored);
      }
    }
    return {saved, removed, localStatements: this.localStatements};
  }

  private editOf(kind: RecordKind, id: string): Edit {
    const edit = this.edits.get(id) ?? {
      kind,
      fillers: {},
      values: {},
      isRemoval: false,
    };
    this.edits.set(id, edit);
    return edit;
  }

  private editedFields(id: string): AnyFields | null {
    const fields = this.stored.get(id)?.fields ?? null;
    const edit = this.edits.get(id);
    if (!edit) {
      return fields;
    }
    return edit.isRemoval
      ? null
      : {...edit.fillers, ...omitBy(fields ?? {}, isNil), ...edit.values};
  }

  private async load(ids: string[]): Promise<void> {
    const unread = ids.filter(id => !this.stored.has(id));
    const records = await readRecords(this.db, unread);
    unread.forEach(id => this.stored.set(id, null));
    records.forEach(record => this.stored.set(record.id, record));
  }
}
