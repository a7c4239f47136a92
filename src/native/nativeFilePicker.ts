import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from '../services/FilePicker';

export const nativeFilePicker: FilePicker = {
  async pickFile() {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { fileName: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
