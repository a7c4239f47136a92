import { makeObservable, observable, runInAction } from 'mobx';
import {
  BACKUP_MIME_TYPE,
  BackupStoreError,
  type BackupStore,
  type BackupStoreFile,
  type PickedBackupFile,
} from '../../src/services/BackupStore';
import type { DatabaseFiles } from '../../src/services/DatabaseFiles';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeSharing } from './FakeSharing';

export interface FakeDatabaseFiles extends DatabaseFiles {
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
}

export const FAKE_STORE_DIRECTORY = 'backup-store';

export const BACKUP_STORE_CONDITIONS = {
  cloud: ['available', 'signedOut', 'full', 'offline'],
  directory: ['noDirectory', 'available', 'unreachable'],
} as const;

type Location = BackupStore['location'];
type Condition = (typeof BACKUP_STORE_CONDITIONS)[Location][number];

/** iCloud or an Android directory, kept in a subdirectory of `files`. */
export class FakeBackupStore implements BackupStore {
  readonly state = {
    location: 'cloud' as Location,
    condition: 'available' as Condition,
    /** Copies that iCloud accepted while it was full or offline. */
    pendingFileNames: [] as string[],
  };
  readonly filePicker = new FakeFilePicker();
  readonly sharing = new FakeSharing();

  constructor(private readonly files: FakeDatabaseFiles) {
    makeObservable(this, { state: observable });
  }

  get location(): Location {
    return this.state.location;
  }

  setCondition(condition: Condition, location: Location = this.location): void {
    runInAction(() => {
      Object.assign(this.state, { condition, location });
      if (condition === 'available') this.state.pendingFileNames = [];
    });
  }

  async listBackups(): Promise<BackupStoreFile[]> {
    this.assertIsReachable();
    const files = await this.files.listFiles(FAKE_STORE_DIRECTORY);
    if (this.location === 'directory') return files;
    const pendingState = this.state.condition === 'full' ? 'quotaExceeded' : 'pending';
    return files.map((file) => ({
      ...file,
      uploadState: this.state.pendingFileNames.includes(file.fileName) ? pendingState : 'uploaded',
    }));
  }

  async saveBackup(sourcePath: string): Promise<void> {
    this.assertIsReachable();
    const fileName = getFileName(sourcePath);
    await this.files.createDirectory(FAKE_STORE_DIRECTORY);
    await this.files.copyFile(sourcePath, `${FAKE_STORE_DIRECTORY}/${fileName}`);
    if (this.state.condition !== 'available') runInAction(() => this.state.pendingFileNames.push(fileName));
  }

  async restoreBackup(fileName: string, targetPath: string): Promise<void> {
    this.assertIsReachable();
    if (this.state.condition === 'offline' && !this.state.pendingFileNames.includes(fileName)) {
      throw new BackupStoreError('downloadFailed');
    }
    await this.files.copyFile(`${FAKE_STORE_DIRECTORY}/${fileName}`, targetPath);
  }

  async deleteBackup(fileName: string): Promise<void> {
    this.assertIsReachable();
    await this.files.deleteFile(`${FAKE_STORE_DIRECTORY}/${fileName}`);
  }

  async chooseDirectory(): Promise<boolean> {
    this.setCondition('available');
    return true;
  }

  async shareFile(path: string): Promise<void> {
    const contents = await this.files.readBytes(path);
    await this.sharing.shareFile({ fileName: getFileName(path), mimeType: BACKUP_MIME_TYPE, contents });
  }

  async pickFile(): Promise<PickedBackupFile | null> {
    const file = await this.filePicker.pickFile();
    if (!file) return null;
    return {
      sizeBytes: file.sizeBytes,
      saveTo: async (targetPath) => this.files.writeBytes(targetPath, await file.readBytes()),
    };
  }

  private assertIsReachable(): void {
    const { condition } = this.state;
    if (condition === 'signedOut' || condition === 'noDirectory' || condition === 'unreachable') {
      throw new BackupStoreError(condition);
    }
  }
}

function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
