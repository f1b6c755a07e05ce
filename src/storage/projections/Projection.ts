import type {Fields, RecordKind} from '../../domain/records';
import type {TableRow} from '../sql';

export type RowsByTable = Record<string, TableRow[]>;

/** How one kind of record appears in the tables that queries read. It depends on that record alone. */
export interface Projection<Kind extends RecordKind> {
  table: string;
  /** The record's row in `table`, without its id. Null hides a record that lacks an essential field. */
  row(fields: Fields<Kind>, id: string): TableRow | null;
  otherRows?(fields: Fields<Kind>, id: string): RowsByTable;
}
