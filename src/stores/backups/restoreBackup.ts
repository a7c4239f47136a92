import type { Database } from '../../database/Database';
import { hasStudents } from '../../database/hasStudents';
import {
  applyReplacement,
  commitReplacement,
  DATABASE_FILE_NAME,
  JOURNAL_FILE_NAME,
} from '../../database/openDatabase';
import {
  getInvalidBackupReason,
  InvalidBackupError,
  verifyBackup,
  type BackupContents,
} from '../../database/verifyBackup';
import { MAX_BACKUP_SIZE_BYTES } from '../../domain/backupFile';
import type { PickedBackupFile } from '../../services/BackupStore';
import { copyBackup, LOCAL_BACKUP_DIRECTORY, type Backup, type BackupServices } from './backupFiles';
import type { BackupStepListener } from './backupProgress';
import { createBackup } from './createBackup';
import { withTemporaryDirectory } from './temporaryFiles';

export interface RestoreRequest {
  source: Backup | PickedBackupFile;
  /** Called once the file is verified and before anything changes. Resolving to false cancels. */
  confirmRestore?: (contents: BackupContents) => Promise<boolean>;
  onStep?: BackupStepListener;
}

export interface RestoreResult {
  /** Restoring it undoes the restore. null when the replaced database was empty or unreadable. */
  safetyBackup: Backup | null;
}

function withConfirmedFile(
  services: BackupServices,
  { source, confirmRestore, onStep }: RestoreRequest,
  replaceData: (verifiedPath: string) => Promise<RestoreResult>,
): Promise<RestoreResult | null> {
  return withTemporaryDirectory(services.databaseFiles, 'restore', async (directoryPath) => {
    if (source.sizeBytes > MAX_BACKUP_SIZE_BYTES) {
      throw new InvalidBackupError(
        'tooLarge',
        `sizeBytes ${source.sizeBytes} exceeds ${MAX_BACKUP_SIZE_BYTES}`,
      );
    }
    const path = `${directoryPath}/restore.sqlite`;
    onStep?.('reading');
    await ('saveTo' in source ? source.saveTo(path) : copyBackup(services, source, path));
    onStep?.('checking');
    const contents = await verifyBackup(services.databaseFiles, path);
    if (confirmRestore && !(await confirmRestore(contents))) return null;
    onStep?.('safetyBackup');
    return replaceData(path);
  });
}

/** Takes the place of the safety backup when SQLite cannot read the database. */
async function preserveUnreadableDatabase({ databaseFiles, clock }: BackupServices): Promise<void> {
  const directoryPath = `${LOCAL_BACKUP_DIRECTORY}/unreadable`;
  await databaseFiles.createDirectory(directoryPath);
  const prefix = `${clock.getNowMs()}-${(await databaseFiles.listFiles(directoryPath)).length}`;
  for (const fileName of [DATABASE_FILE_NAME, JOURNAL_FILE_NAME]) {
    if ((await databaseFiles.getFileSize(fileName)) !== null) {
      await databaseFiles.copyFile(fileName, `${directoryPath}/${prefix}-${fileName}`);
    }
  }
}

async function preserveOpenDatabase(services: BackupServices, database: Database): Promise<Backup | null> {
  try {
    return (await database.read(hasStudents))
      ? (await createBackup(services, database, 'safety')).backup
      : null;
  } catch (error) {
    // A damaged database must not block the restore that repairs it. Any other failure does.
    if (!getInvalidBackupReason(error)) throw error;
    await preserveUnreadableDatabase(services);
    return null;
  }
}

/** Replaces the data of an open database. Resolves to null when the tutor cancels. */
export function restoreBackup(
  services: BackupServices,
  database: Database,
  request: RestoreRequest,
): Promise<RestoreResult | null> {
  return withConfirmedFile(services, request, async (verifiedPath) => {
    const safetyBackup = await preserveOpenDatabase(services, database);
    request.onStep?.('replacing');
    await database.replaceFile(() => commitReplacement(services.databaseFiles, verifiedPath));
    return { safetyBackup };
  });
}

/** Replaces a database that failed to open. Resolves to null when the tutor cancels. */
export function recoverDatabase(
  services: BackupServices,
  request: RestoreRequest,
): Promise<RestoreResult | null> {
  return withConfirmedFile(services, request, async (verifiedPath) => {
    await applyReplacement(services.databaseFiles);
    await preserveUnreadableDatabase(services);
    request.onStep?.('replacing');
    await commitReplacement(services.databaseFiles, verifiedPath);
    return { safetyBackup: null };
  });
}
