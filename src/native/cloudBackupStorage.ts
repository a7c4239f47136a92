import { requireNativeModule } from 'expo';
import {
  BackupStoreError,
  type BackupStorage,
  type BackupStoreErrorCode,
  type UploadState,
} from '../services/BackupStore';
import { getDatabaseFile } from './nativeDatabaseFiles';

/** modules/cloud-backup/ios */
interface CloudBackupModule {
  listFiles(): Promise<{ fileName: string; sizeBytes?: number | null; uploadState: UploadState }[]>;
  saveFile(sourceUri: string): Promise<void>;
  copyFile(fileName: string, targetUri: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

const ERROR_CODES: Record<string, BackupStoreErrorCode> = {
  ERR_CLOUD_SIGNED_OUT: 'signedOut',
  ERR_CLOUD_DOWNLOAD_FAILED: 'downloadFailed',
};

async function callModule<Result>(
  operation: (module: CloudBackupModule) => Promise<Result>,
): Promise<Result> {
  try {
    return await operation(requireNativeModule<CloudBackupModule>('CloudBackup'));
  } catch (error) {
    const code = ERROR_CODES[(error as { code?: string }).code ?? ''];
    throw code ? new BackupStoreError(code, error) : error;
  }
}

export const cloudBackupStorage: BackupStorage = {
  location: 'cloud',
  async listBackups() {
    const files = await callModule((module) => module.listFiles());
    return files.map((file) => ({ ...file, sizeBytes: file.sizeBytes ?? null }));
  },
  saveBackup: (sourcePath) => callModule((module) => module.saveFile(getDatabaseFile(sourcePath).uri)),
  restoreBackup: (fileName, targetPath) =>
    callModule((module) => module.copyFile(fileName, getDatabaseFile(targetPath).uri)),
  deleteBackup: (fileName) => callModule((module) => module.deleteFile(fileName)),
};
