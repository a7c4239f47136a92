import type { DatabaseFiles } from '../../src/services/DatabaseFiles';

/** Returns a function that gives the time since the last SQL statement, or 0 while one is running. */
export function trackDatabaseActivity(databaseFiles: DatabaseFiles): () => number {
  const openDriver = databaseFiles.openDriver.bind(databaseFiles);
  let runningStatementCount = 0;
  let lastStatementTimeMs = performance.now();

  databaseFiles.openDriver = async (fileName) => {
    const driver = await openDriver(fileName);
    return {
      ...driver,
      executeStatement(statement, parameters) {
        runningStatementCount += 1;
        return driver.executeStatement(statement, parameters).finally(() => {
          runningStatementCount -= 1;
          lastStatementTimeMs = performance.now();
        });
      },
    };
  };
  return () => (runningStatementCount > 0 ? 0 : performance.now() - lastStatementTimeMs);
}
