import type { DatabaseFiles } from '../services/DatabaseFiles';
import type { SqlDriver } from '../services/SqlDriver';
import { APPLICATION_ID, applyMigrations, NewerSchemaError, SCHEMA_VERSION } from './applyMigrations';
import { prepareConnection } from './openDatabase';
import { selectNumber } from './sqlStatements';

export type InvalidBackupReason = 'empty' | 'tooLarge' | 'foreign' | 'damaged' | 'newer' | 'schemaMismatch';

export class InvalidBackupError extends Error {
  constructor(
    readonly reason: InvalidBackupReason,
    detail: string,
  ) {
    super(`backup is invalid (${reason}): ${detail}`);
  }
}

export interface BackupContents {
  studentCount: number;
  noteCount: number;
}

const SCHEMA_STATEMENT = `
  SELECT object.type, object.name, field.name, field.type, field."notnull", field.pk
  FROM sqlite_schema AS object LEFT JOIN pragma_table_info(object.name) AS field
  WHERE object.name NOT GLOB 'sqlite_*' ORDER BY object.name, field.name`;

/** Returns null when `error` says nothing about the file's contents, as with a full disk. */
export function getInvalidBackupReason(error: unknown): InvalidBackupReason | null {
  if (error instanceof InvalidBackupError) return error.reason;
  if (error instanceof NewerSchemaError) return 'newer';
  // The three SQLite drivers share these messages and no error code.
  if (/not a database/.test(String(error))) return 'foreign';
  return /malformed|unsupported file format/.test(String(error)) ? 'damaged' : null;
}

async function withDriver<Result>(
  databaseFiles: DatabaseFiles,
  path: string,
  operation: (driver: SqlDriver) => Promise<Result>,
): Promise<Result> {
  const driver = await databaseFiles.openDriver(path);
  try {
    return await operation(driver);
  } finally {
    await driver.close();
  }
}

async function describeSchema(driver: SqlDriver): Promise<string> {
  return JSON.stringify(await driver.executeStatement(SCHEMA_STATEMENT));
}

async function verifyHeader(driver: SqlDriver, sizeBytes: number): Promise<void> {
  const applicationId = await selectNumber(driver, 'PRAGMA application_id');
  const schemaVersion = await selectNumber(driver, 'PRAGMA user_version');
  if (applicationId !== APPLICATION_ID || schemaVersion < 1) {
    throw new InvalidBackupError('foreign', `applicationId ${applicationId}, schemaVersion ${schemaVersion}`);
  }
  if (schemaVersion > SCHEMA_VERSION) throw new NewerSchemaError(schemaVersion, SCHEMA_VERSION);

  // SQLite reads the missing end of a truncated last page as zeros.
  const expectedSizeBytes =
    (await selectNumber(driver, 'PRAGMA page_count')) * (await selectNumber(driver, 'PRAGMA page_size'));
  if (sizeBytes < expectedSizeBytes) {
    throw new InvalidBackupError('damaged', `sizeBytes ${sizeBytes} is below ${expectedSizeBytes}`);
  }
}

async function verifyRows(driver: SqlDriver): Promise<void> {
  const integrityResult = (await driver.executeStatement('PRAGMA integrity_check(1)'))[0]?.[0];
  if (integrityResult !== 'ok')
    throw new InvalidBackupError('damaged', `integrity_check: ${integrityResult}`);

  const violationCount = await selectNumber(driver, 'SELECT count(*) FROM pragma_foreign_key_check');
  if (violationCount > 0) throw new InvalidBackupError('damaged', `${violationCount} foreign key violations`);

  const settingsRowCount = await selectNumber(driver, 'SELECT count(*) FROM settings');
  if (settingsRowCount !== 1) throw new InvalidBackupError('damaged', `${settingsRowCount} settings rows`);
}

/**
 * Checks the temporary file at `path`, migrates it to the current schema and flushes it to disk. The expected
 * schema comes from applying the migrations to an empty file beside it, which the caller deletes.
 */
export async function verifyBackup(databaseFiles: DatabaseFiles, path: string): Promise<BackupContents> {
  // A zero-byte file passes integrity_check.
  const sizeBytes = await databaseFiles.getFileSize(path);
  if (!sizeBytes) throw new InvalidBackupError('empty', `sizeBytes is ${sizeBytes}`);

  const expectedSchema = await withDriver(databaseFiles, `${path}.reference`, async (driver) => {
    await driver.executeStatement('PRAGMA synchronous = OFF');
    await applyMigrations(driver);
    return describeSchema(driver);
  });

  return withDriver(databaseFiles, path, async (driver) => {
    await verifyHeader(driver, sizeBytes);
    await prepareConnection(driver);
    if ((await describeSchema(driver)) !== expectedSchema) {
      throw new InvalidBackupError('schemaMismatch', `schema differs from version ${SCHEMA_VERSION}`);
    }
    await verifyRows(driver);
    // A file copy does not call fsync. This commit does, for the whole file.
    await driver.executeStatement(`PRAGMA user_version = ${SCHEMA_VERSION}`);
    return {
      studentCount: await selectNumber(driver, 'SELECT count(*) FROM students'),
      noteCount: await selectNumber(driver, 'SELECT count(*) FROM notes'),
    };
  });
}
