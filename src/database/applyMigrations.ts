import type { SqlDriver } from '../services/SqlDriver';
import bundledMigrations from './migrations/statements.json';
import { runInTransaction, selectNumber } from './sqlStatements';

/** "TLN1" in ASCII. */
export const APPLICATION_ID = 0x544c4e31;
export const SCHEMA_VERSION = bundledMigrations.length;

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, maxSchemaVersion: number) {
    super(`schemaVersion ${schemaVersion} exceeds supported version ${maxSchemaVersion}`);
  }
}

/** Applies the pending `migrations` in one transaction, and leaves foreign keys enabled. */
export async function applyMigrations(
  driver: SqlDriver,
  migrations: string[][] = bundledMigrations,
): Promise<void> {
  const schemaVersion = await selectNumber(driver, 'PRAGMA user_version');
  if (schemaVersion > migrations.length) throw new NewerSchemaError(schemaVersion, migrations.length);

  if (schemaVersion < migrations.length) {
    // With foreign keys enabled, rebuilding a table would cascade-delete its child rows.
    await driver.executeStatement('PRAGMA foreign_keys = OFF');
    await runInTransaction(driver, async () => {
      for (const statement of migrations.slice(schemaVersion).flat())
        await driver.executeStatement(statement);

      const violations = await driver.executeStatement('PRAGMA foreign_key_check');
      if (violations.length > 0) {
        throw new Error(
          `migration to version ${migrations.length} left ${violations.length} foreign key violations`,
        );
      }
      await driver.executeStatement(`PRAGMA application_id = ${APPLICATION_ID}`);
      await driver.executeStatement(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  await driver.executeStatement('PRAGMA foreign_keys = ON');
}
