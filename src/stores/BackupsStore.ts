import { Mutex } from 'async-mutex';
import { makeObservable, observable, observableRef, reaction, runInAction } from 'mobx';
import { hasStudents } from '../database/hasStudents';
import { DATABASE_FILE_NAME } from '../database/openDatabase';
import { getSettings } from '../database/settings';
import { BYTES_PER_MEGABYTE, type BackupKind } from '../domain/backupFile';
import { toLocalDate } from '../domain/localDate';
import type { BackupStoreErrorCode } from '../services/BackupStore';
import type { Unsubscribe } from '../services/Unsubscribe';
import { deleteBackup, listBackups, type Backup } from './backups/backupFiles';
import type { BackupStepListener } from './backups/backupProgress';
import { createBackup, createExportFile, findInstallationId } from './backups/createBackup';
import { restoreBackup, type RestoreRequest, type RestoreResult } from './backups/restoreBackup';
import { isStorageFullError } from './isStorageFullError';
import type { RootStore } from './RootStore';

/** Android's Auto Backup stops at 25 MB. */
const AUTO_BACKUP_WARNING_SIZE_BYTES = 20 * BYTES_PER_MEGABYTE;
const SAVE_PROBLEM_KEY = 'backupSaveProblem';

export type BackupWarning =
  | 'signedOut'
  | 'cloudFull'
  | 'cloudUnreachable'
  | 'directoryUnreachable'
  | 'autoBackupLimit'
  | 'storageFull'
  | 'failed';

export class BackupsStore {
  /** Newest first, from every installation. */
  backups: Backup[] = [];
  listStatus: 'loading' | 'ready' | 'failed' = 'loading';
  /** Increments once the settings hold the data of a restore. */
  restoreCount = 0;
  storeProblem: BackupStoreErrorCode | null = null;
  private dailyBackupFailure: 'storageFull' | 'failed' | null = null;
  private databaseSizeBytes = 0;
  private readonly operationMutex = new Mutex();
  private readonly refreshMutex = new Mutex();

  constructor(private readonly stores: Pick<RootStore, 'services' | 'database' | 'clock'>) {
    makeObservable<this, 'dailyBackupFailure' | 'databaseSizeBytes'>(this, {
      backups: observableRef,
      listStatus: observable,
      restoreCount: observable,
      storeProblem: observable,
      dailyBackupFailure: observable,
      databaseSizeBytes: observable,
    });
  }

  /** This installation's newest daily or manual backup. */
  get latestBackup(): Backup | undefined {
    return this.backups.find((backup) => backup.kind !== 'safety' && this.isOwnBackup(backup));
  }

  get warning(): BackupWarning | null {
    const { storeProblem, dailyBackupFailure, databaseSizeBytes } = this;
    if (dailyBackupFailure || !storeProblem) return dailyBackupFailure;
    if (storeProblem === 'noDirectory') {
      return databaseSizeBytes >= AUTO_BACKUP_WARNING_SIZE_BYTES ? 'autoBackupLimit' : null;
    }
    if (this.stores.services.backupStore.location === 'directory') return 'directoryUnreachable';
    if (storeProblem === 'full') return 'cloudFull';
    return storeProblem === 'signedOut' ? 'signedOut' : 'cloudUnreachable';
  }

  isOwnBackup(backup: Backup): boolean {
    return backup.installationId === findInstallationId(this.stores.services.deviceStorage);
  }

  start(): Unsubscribe {
    const { clock } = this.stores;
    return reaction(
      () => (clock.isInForeground ? clock.todayDate : null),
      (foregroundDate) => {
        if (foregroundDate) void this.runDailyBackup();
      },
      { fireImmediately: true },
    );
  }

  /** Never rejects. A failure sets `listStatus`. */
  refreshBackups(): Promise<void> {
    const { services } = this.stores;
    return this.refreshMutex.runExclusive(async () => {
      try {
        const { backups, storeProblem } = await listBackups(services);
        const databaseSizeBytes = (await services.databaseFiles.getFileSize(DATABASE_FILE_NAME)) ?? 0;
        const saveProblem = services.deviceStorage.getValue(SAVE_PROBLEM_KEY) as
          BackupStoreErrorCode | '' | null;
        runInAction(() => {
          this.backups = backups;
          this.storeProblem = storeProblem ?? (saveProblem || null);
          this.databaseSizeBytes = databaseSizeBytes;
          this.listStatus = 'ready';
        });
      } catch (error) {
        console.warn(error);
        runInAction(() => (this.listStatus = 'failed'));
      }
    });
  }

  /** Backs up once per local date, unless the database is empty. Never rejects; a failure sets `warning`. */
  async runDailyBackup(): Promise<void> {
    const { database, services } = this.stores;
    try {
      await this.runOperation(async () => {
        await this.refreshBackups();
        const todayDate = toLocalDate(services.clock.getNowMs());
        const hasBackupToday = this.backups.some(
          (backup) =>
            backup.kind === 'automatic' &&
            toLocalDate(backup.createdAtMs) === todayDate &&
            this.isOwnBackup(backup),
        );
        if (!hasBackupToday && (await database.read(hasStudents))) await this.publishBackup('automatic');
      });
    } catch (error) {
      if (database.isClosed) return;
      console.warn(error);
      runInAction(() => (this.dailyBackupFailure = isStorageFullError(error) ? 'storageFull' : 'failed'));
    }
  }

  createManualBackup(onStep?: BackupStepListener): Promise<Backup> {
    return this.runOperation(() => this.publishBackup('manual', onStep));
  }

  /** Call it before a destructive change, and abandon the change when it rejects. */
  async createSafetyBackup(): Promise<void> {
    await this.runOperation(() => createBackup(this.stores.services, this.stores.database, 'safety'));
  }

  /** Resolves to null when the tutor cancels. */
  restoreBackup(request: RestoreRequest): Promise<RestoreResult | null> {
    const { services, database } = this.stores;
    return this.runOperation(async () => {
      const result = await restoreBackup(services, database, request);
      if (result) {
        // Reads run in order, so this one completes after the live queries that the restore triggered.
        await database.read(getSettings);
        runInAction(() => (this.restoreCount += 1));
      }
      return result;
    });
  }

  /** Returns the path of a copy to share. */
  createExportFile(onStep?: BackupStepListener): Promise<string> {
    return this.runOperation(() => createExportFile(this.stores.services, this.stores.database, onStep));
  }

  deleteBackup(backup: Backup): Promise<void> {
    return this.runOperation(() => deleteBackup(this.stores.services, backup));
  }

  private async publishBackup(kind: BackupKind, onStep?: BackupStepListener): Promise<Backup> {
    const { services, database } = this.stores;
    const { backup, saveProblem } = await createBackup(services, database, kind, onStep);
    await services.deviceStorage.setValue(SAVE_PROBLEM_KEY, saveProblem ?? '');
    runInAction(() => (this.dailyBackupFailure = null));
    return backup;
  }

  private runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.operationMutex.runExclusive(() => operation().finally(() => this.refreshBackups()));
  }
}
