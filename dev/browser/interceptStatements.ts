import type { DatabaseFiles } from '../../src/services/DatabaseFiles';
import type { SqlDriver } from '../../src/services/SqlDriver';

type StatementResult = ReturnType<SqlDriver['executeStatement']>;

/** Passes every statement of each driver that is opened later through `interceptor`. */
export function interceptStatements(
  databaseFiles: DatabaseFiles,
  interceptor: (statement: string, execute: () => StatementResult) => StatementResult,
): void {
  const openDriver = databaseFiles.openDriver.bind(databaseFiles);
  databaseFiles.openDriver = async (fileName) => {
    const driver = await openDriver(fileName);
    return {
      ...driver,
      executeStatement: (statement, parameters) =>
        interceptor(statement, () => driver.executeStatement(statement, parameters)),
    };
  };
}
