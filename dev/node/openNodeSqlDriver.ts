import Sqlite from 'better-sqlite3';
import type { SqlDriver, SqlValue } from '../../src/services/SqlDriver';

export function openNodeSqlDriver(filePath: string): SqlDriver {
  const connection = new Sqlite(filePath);
  // better-sqlite3 enables foreign keys by default, and op-sqlite does not.
  connection.pragma('foreign_keys = OFF');

  return {
    async executeStatement(statementText, parameters = []) {
      try {
        const statement = connection.prepare(statementText);
        if (statement.reader) return statement.raw().all(parameters) as SqlValue[][];
        statement.run(parameters);
        return [];
      } catch (error) {
        // The addon keeps the error class of the first Jest file that loaded it, which is not an Error in later files.
        throw new Error((error as Error).message, { cause: error });
      }
    },
    async close() {
      connection.close();
    },
  };
}
