export type SqlValue = string | number | null;
export type Statement = readonly [sql: string, params?: readonly SqlValue[]];

/**
 * SQLite with foreign keys on. Statements must run on SQLite 3.9 with at most 999 variables.
 * There is no open-ended transaction, because the phone's library commits half of one that awaits.
 */
export interface Database {
  /** Reads rows. Parameters are text, because Android binds nothing else in a SELECT. */
  query<Row>(sql: string, params?: readonly string[]): Promise<Row[]>;
  /** Runs all of the statements or none. */
  batch(statements: readonly Statement[]): Promise<void>;
}
