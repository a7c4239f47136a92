import type { DatabaseFiles } from '../../src/services/DatabaseFiles';
import { interceptStatements } from './interceptStatements';

/** Returns a function that gives the time since the last SQL statement, or 0 while one is running. */
export function trackDatabaseActivity(databaseFiles: DatabaseFiles): () => number {
  let runningStatementCount = 0;
  let lastStatementTimeMs = performance.now();

  interceptStatements(databaseFiles, (_statement, execute) => {
    runningStatementCount += 1;
    return execute().finally(() => {
      runningStatementCount -= 1;
      lastStatementTimeMs = performance.now();
    });
  });
  return () => (runningStatementCount > 0 ? 0 : performance.now() - lastStatementTimeMs);
}
