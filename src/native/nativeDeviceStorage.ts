import { Directory, File, Paths } from 'expo-file-system';
import type { DeviceStorage } from '../services/DeviceStorage';

// One file per key, so that an interrupted write cannot damage another value.
function getValueFile(key: string): File {
  return new File(new Directory(Paths.document, 'device-storage'), key);
}

export const nativeDeviceStorage: DeviceStorage = {
  getValue(key) {
    const file = getValueFile(key);
    return file.exists ? file.textSync() : null;
  },
  async setValue(key, value) {
    const file = getValueFile(key);
    if (!file.exists) file.create({ intermediates: true });
    file.write(value);
  },
};
