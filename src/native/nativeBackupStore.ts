import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { BACKUP_MIME_TYPE, type BackupStore } from '../services/BackupStore';
import { cloudBackupStorage } from './cloudBackupStorage';
import { createDirectoryBackupStorage } from './createDirectoryBackupStorage';
import { getDatabaseFile } from './nativeDatabaseFiles';
import { nativeDeviceStorage } from './nativeDeviceStorage';

export const nativeBackupStore: BackupStore = {
  ...(Platform.OS === 'ios' ? cloudBackupStorage : createDirectoryBackupStorage(nativeDeviceStorage)),

  shareFile: (path) => shareAsync(getDatabaseFile(path).uri, { mimeType: BACKUP_MIME_TYPE }),

  async pickFile() {
    // Android grants a content URI, so an oversized file is refused before any copy. iOS always hands over a copy.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'ios' })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      sizeBytes: asset.size ?? file.size,
      saveTo: (targetPath) =>
        Platform.OS === 'ios'
          ? file.move(getDatabaseFile(targetPath))
          : file.copy(getDatabaseFile(targetPath)),
    };
  },
};
