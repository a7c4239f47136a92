import type { DatabaseFiles } from '../../src/services/DatabaseFiles';
import { interceptStatements } from './interceptStatements';

/** Returns a function that makes every query fail. A write fails too, since it starts with a query. */
export function createDatabaseFailureSwitch(databaseFiles: DatabaseFiles): (shouldFail: boolean) => void {
  let shouldFailQueries = false;
  interceptStatements(databaseFiles, (statement, execute) =>
    shouldFailQueries && /^\s*(select|with)\b/i.test(statement)
      ? Promise.reject(new Error('SQLITE_IOERR: disk I/O error'))
      : execute(),
  );
  return (shouldFail) => {
    shouldFailQueries = shouldFail;
  };
}
