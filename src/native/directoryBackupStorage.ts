import { requireNativeModule } from 'expo';
import { Directory, File } from 'expo-file-system';
import { BackupStoreError, type BackupStorage } from '../services/BackupStore';
import { getDatabaseFile } from './nativeDatabaseFiles';
import { nativeDeviceStorage } from './nativeDeviceStorage';

const DIRECTORY_URI_KEY = 'backupDirectoryUri';

interface DirectoryDocument {
  fileName: string;
  sizeBytes: number | null;
  uri: string;
}

/**
 * modules/cloud-backup/android. expo-file-system derives a name from the URI, which is opaque for most providers,
 * and lists a directory whose grant is revoked as empty.
 */
interface BackupDirectoryModule {
  listDocuments(treeUri: string): Promise<DirectoryDocument[]>;
}

function getDirectoryUri(): string {
  const directoryUri = nativeDeviceStorage.getValue(DIRECTORY_URI_KEY);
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

export const directoryBackupStorage: BackupStorage = {
  location: 'directory',
  listBackups: async () =>
    (await listDocuments()).map(({ fileName, sizeBytes }) => ({ fileName, sizeBytes })),
  saveBackup: async (sourcePath) => getDatabaseFile(sourcePath).copy(new Directory(getDirectoryUri())),
  restoreBackup: async (fileName, targetPath) =>
    (await getDocumentFile(fileName)).copy(getDatabaseFile(targetPath)),
  deleteBackup: async (fileName) => (await getDocumentFile(fileName)).delete(),

  async chooseDirectory() {
    try {
      // The picker takes a persistable grant, so the URI stays valid across launches.
      await nativeDeviceStorage.setValue(DIRECTORY_URI_KEY, (await Directory.pickDirectoryAsync()).uri);
      return true;
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return false;
      throw error;
    }
  },
};
