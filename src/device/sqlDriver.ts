export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlDriver {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(statement: string, parameters: SqlValue[]): Promise<unknown[][]>;
}
