/** One SQL statement with a `?` for each value. */
export interface Statement {
  readonly sql: string;
  readonly values: unknown[];
}

export interface Database {
  query<Row>(statement: Statement): Promise<Row[]>;
  /**
   * Runs the statements in one transaction: all of them take effect, or none. Each is taken from `statements`
   * only when its turn comes, and queries wait until the end.
   */
  batch(statements: Iterable<Statement>): Promise<void>;
}

export interface DatabaseFile {
  open(): Promise<Database>;
}
