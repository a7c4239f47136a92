import type { Database } from '../../database/Database';
import { verifyBackup } from '../../database/verifyBackup';
import { formatBackupFileName, type BackupKind } from '../../domain/backupFile';
import { toLocalDate } from '../../domain/localDate';
import type { BackupStoreErrorCode } from '../../services/BackupStore';
import type { DeviceStorage } from '../../services/DeviceStorage';
import {
  getStoreErrorCode,
  listBackups,
  LOCAL_BACKUP_DIRECTORY,
  pruneBackups,
  type Backup,
  type BackupServices,
} from './backupFiles';
import type { BackupStepListener } from './backupProgress';
import { createEmptyDirectory, withTemporaryDirectory } from './temporaryFiles';

const INSTALLATION_ID_KEY = 'installationId';

export interface BackupResult {
  backup: Backup;
  /** Set when the backup store listed its files but then refused the copy. */
  saveProblem: BackupStoreErrorCode | null;
}

/** null until this installation makes its first backup. */
export function findInstallationId(deviceStorage: DeviceStorage): string | null {
  return deviceStorage.getValue(INSTALLATION_ID_KEY) || null;
}

async function createInstallationId(deviceStorage: DeviceStorage): Promise<string> {
  const installationId = Math.floor(Math.random() * 36 ** 8).toString(36);
  await deviceStorage.setValue(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

function withVerifiedSnapshot<Result>(
  { databaseFiles }: BackupServices,
  database: Database,
  onStep: BackupStepListener | undefined,
  operation: (snapshotPath: string, directoryPath: string) => Promise<Result>,
): Promise<Result> {
  return withTemporaryDirectory(databaseFiles, 'snapshot', async (directoryPath) => {
    const snapshotPath = `${directoryPath}/snapshot.sqlite`;
    onStep?.('copying');
    await database.writeSnapshot(databaseFiles.getAbsolutePath(snapshotPath));
    onStep?.('checking');
    await verifyBackup(databaseFiles, snapshotPath);
    onStep?.('saving');
    return operation(snapshotPath, directoryPath);
  });
}

/** Snapshots, verifies, publishes and only then prunes. A safety backup stays on the phone. */
export async function createBackup(
  services: BackupServices,
  database: Database,
  kind: BackupKind,
  onStep?: BackupStepListener,
): Promise<BackupResult> {
  const { databaseFiles, backupStore, deviceStorage, clock } = services;
  const installationId = findInstallationId(deviceStorage) ?? (await createInstallationId(deviceStorage));
  const listing = await listBackups(services);

  // File names are unique and immutable, also for two backups within one clock reading.
  const usedTimesMs = new Set(
    [...listing.backups, ...listing.incompleteBackups].map((backup) => backup.createdAtMs),
  );
  let createdAtMs = clock.getNowMs();
  while (usedTimesMs.has(createdAtMs)) createdAtMs += 1;

  const result = await withVerifiedSnapshot<BackupResult>(
    services,
    database,
    onStep,
    async (snapshotPath, directoryPath) => {
      const sizeBytes = (await databaseFiles.getFileSize(snapshotPath)) ?? 0;
      const backupFile = { createdAtMs, kind, installationId, sizeBytes };
      const fileName = formatBackupFileName(backupFile);
      const namedPath = `${directoryPath}/${fileName}`;
      await databaseFiles.moveFile(snapshotPath, namedPath);

      let saveProblem: BackupStoreErrorCode | null = null;
      if (kind !== 'safety' && !listing.storeProblem) {
        saveProblem = await backupStore.saveBackup(namedPath).then(() => null, getStoreErrorCode);
        if (!saveProblem)
          return { backup: { ...backupFile, fileName, location: backupStore.location }, saveProblem };
      }
      await databaseFiles.moveFile(namedPath, `${LOCAL_BACKUP_DIRECTORY}/${fileName}`);
      return { backup: { ...backupFile, fileName, location: 'local' }, saveProblem };
    },
  );

  // The backup exists whether or not pruning succeeds, and the next backup prunes again.
  await pruneBackups(services, result.backup, listing).catch(console.warn);
  return result;
}

/** Returns the path of a verified copy. It stays until the next export, because the receiving app reads it later. */
export function createExportFile(
  services: BackupServices,
  database: Database,
  onStep?: BackupStepListener,
): Promise<string> {
  const { databaseFiles, clock } = services;
  return withVerifiedSnapshot(services, database, onStep, async (snapshotPath) => {
    const directoryPath = await createEmptyDirectory(databaseFiles, 'export');
    const exportPath = `${directoryPath}/lesson-notes-${toLocalDate(clock.getNowMs())}.sqlite`;
    await databaseFiles.moveFile(snapshotPath, exportPath);
    return exportPath;
  });
}
