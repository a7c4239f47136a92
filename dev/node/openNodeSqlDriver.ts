import Sqlite from 'better-sqlite3';
import type { SqlDriver, SqlValue } from '../../src/services/SqlDriver';

export function openNodeSqlDriver(filePath: string): SqlDriver {
  const connection = new Sqlite(filePath);
  // better-sqlite3 enables foreign keys by default, and op-sqlite does not.
  connection.pragma('foreign_keys = OFF');

  return {
    async executeStatement(statementText, parameters = []) {
      const statement = connection.prepare(statementText);
      if (statement.reader) return statement.raw().all(parameters) as SqlValue[][];
      statement.run(parameters);
      return [];
    },
    async close() {
      connection.close();
    },
  };
}
