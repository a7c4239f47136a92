export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqlDriver {
  /** Runs a single statement and returns each row as an array of column values. */
  executeStatement(statement: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
