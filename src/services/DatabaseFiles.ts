import type { SqlDriver } from './SqlDriver';

/** The app's private directory of SQLite files. */
export interface DatabaseFiles {
  /** Creates the file when it does not exist. */
  openDriver(fileName: string): Promise<SqlDriver>;
}
