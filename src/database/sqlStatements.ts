import type { SqlDriver } from '../services/SqlDriver';

/** Returns the first column of the first row. */
export async function selectNumber(driver: SqlDriver, statement: string): Promise<number> {
  const rows = await driver.executeStatement(statement);
  return Number(rows[0]?.[0]);
}

export async function runInTransaction<Result>(
  driver: SqlDriver,
  operation: () => Promise<Result>,
): Promise<Result> {
  await driver.executeStatement('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await driver.executeStatement('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on SQLITE_FULL and SQLITE_IOERR. ROLLBACK then fails and would hide the cause.
    await driver.executeStatement('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
