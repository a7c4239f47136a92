import { requireNativeModule } from 'expo';
import { Directory, File } from 'expo-file-system';
import { BackupStoreError, type BackupStorage } from '../services/BackupStore';
import type { DeviceStorage } from '../services/DeviceStorage';
import { getDatabaseFile } from './nativeDatabaseFiles';

const DIRECTORY_URI_KEY = 'backupDirectoryUri';

interface DirectoryDocument {
  fileName: string;
  sizeBytes: number | null;
  uri: string;
}

/**
 * modules/cloud-backup/android. expo-file-system derives a name from the URI, which is opaque for some providers,
 * and lists a directory whose grant is revoked as empty.
 */
interface BackupDirectoryModule {
  listDocuments(treeUri: string): Promise<DirectoryDocument[]>;
}

export function createDirectoryBackupStorage(deviceStorage: DeviceStorage): BackupStorage {
  function getDirectoryUri(): string {
    const directoryUri = deviceStorage.getValue(DIRECTORY_URI_KEY);
    if (!directoryUri) throw new BackupStoreError('noDirectory');
    return directoryUri;
  }

  async function listDocuments(): Promise<DirectoryDocument[]> {
    const directoryUri = getDirectoryUri();
    try {
      return await requireNativeModule<BackupDirectoryModule>('BackupDirectory').listDocuments(directoryUri);
    } catch (error) {
      throw new BackupStoreError('unreachable', error);
    }
  }

  async function getDocumentFile(fileName: string): Promise<File> {
    const match = (await listDocuments()).find((entry) => entry.fileName === fileName);
    if (!match) throw new Error(`fileName ${fileName} is not in the backup directory`);
    return new File(match.uri);
  }

  return {
    location: 'directory',
    listBackups: listDocuments,
    saveBackup: async (sourcePath) => getDatabaseFile(sourcePath).copy(new Directory(getDirectoryUri())),
    restoreBackup: async (fileName, targetPath) =>
      (await getDocumentFile(fileName)).copy(getDatabaseFile(targetPath)),
    deleteBackup: async (fileName) => (await getDocumentFile(fileName)).delete(),

    async chooseDirectory() {
      try {
        // The picker takes a persistable grant, so the URI stays valid across launches.
        await deviceStorage.setValue(DIRECTORY_URI_KEY, (await Directory.pickDirectoryAsync()).uri);
        return true;
      } catch (error) {
        if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return false;
        throw error;
      }
    },
  };
}
