import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { FakeDeviceStorage } from '../../dev/fakes/FakeDeviceStorage';
import { cloudBackupStorage } from './cloudBackupStorage';
import { createDirectoryBackupStorage } from './createDirectoryBackupStorage';
import { nativeBackupStore } from './nativeBackupStore';

const mockModule = {
  listFiles: jest.fn(),
  saveFile: jest.fn(),
  copyFile: jest.fn(),
  listDocuments: jest.fn(),
};

jest.mock('expo', () => ({ requireNativeModule: () => mockModule }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('expo-file-system', () => require('../../test/mockExpoFileSystem'));

const { Directory, sizesByUri, DOCUMENT_URI } = require('expo-file-system');

function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

afterEach(() => {
  sizesByUri.clear();
  jest.restoreAllMocks();
});

describe('iCloud', () => {
  test('lists a placeholder without a size', async () => {
    mockModule.listFiles.mockResolvedValueOnce([{ fileName: 'a.sqlite', uploadState: 'uploaded' }]);

    expect(await cloudBackupStorage.listBackups()).toEqual([
      { fileName: 'a.sqlite', sizeBytes: null, uploadState: 'uploaded' },
    ]);
  });

  test('passes the source as a file URI', async () => {
    await cloudBackupStorage.saveBackup('backups/snapshot/a.sqlite');

    expect(mockModule.saveFile).toHaveBeenCalledWith(`${DOCUMENT_URI}backups/snapshot/a.sqlite`);
  });

  test.each([
    ['ERR_CLOUD_SIGNED_OUT', 'signedOut'],
    ['ERR_CLOUD_DOWNLOAD_FAILED', 'downloadFailed'],
    ['ERR_UNEXPECTED', 'ERR_UNEXPECTED'],
  ])('reports %s as %s', async (nativeCode, expectedCode) => {
    mockModule.copyFile.mockRejectedValueOnce(createCodedError(nativeCode));

    await expect(cloudBackupStorage.restoreBackup('a.sqlite', 'b.sqlite')).rejects.toMatchObject({
      code: expectedCode,
    });
  });
});

describe('Android directory', () => {
  const TREE_URI = 'content://provider/tree/42/';

  async function createChosenStorage() {
    const storage = createDirectoryBackupStorage(new FakeDeviceStorage());
    Directory.pickDirectoryAsync.mockResolvedValueOnce({ uri: TREE_URI });
    await storage.chooseDirectory();
    return storage;
  }

  test('reports that no directory is chosen', async () => {
    const storage = createDirectoryBackupStorage(new FakeDeviceStorage());

    await expect(storage.listBackups()).rejects.toMatchObject({ code: 'noDirectory' });
  });

  test('resolves to false when the picker is cancelled', async () => {
    Directory.pickDirectoryAsync.mockRejectedValueOnce(createCodedError('ERR_PICKER_CANCELLED'));

    expect(await createDirectoryBackupStorage(new FakeDeviceStorage()).chooseDirectory()).toBe(false);
  });

  test('reports a revoked grant as unreachable', async () => {
    const storage = await createChosenStorage();
    mockModule.listDocuments.mockRejectedValueOnce(new Error('SecurityException'));

    await expect(storage.listBackups()).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('copies a backup into the chosen directory', async () => {
    sizesByUri.set(`${DOCUMENT_URI}a.sqlite`, 4096);

    await (await createChosenStorage()).saveBackup('a.sqlite');

    expect(sizesByUri.get(`${TREE_URI}a.sqlite`)).toBe(4096);
  });

  test('finds a backup by its display name behind an opaque URI', async () => {
    const uri = `${TREE_URI}document/7`;
    sizesByUri.set(uri, 4096);
    mockModule.listDocuments.mockResolvedValueOnce([{ fileName: 'a.sqlite', sizeBytes: 4096, uri }]);

    await (await createChosenStorage()).restoreBackup('a.sqlite', 'restore.sqlite');

    expect(sizesByUri.get(`${DOCUMENT_URI}restore.sqlite`)).toBe(4096);
  });
});

describe('export and import', () => {
  test('shares the file by its URI', async () => {
    await nativeBackupStore.shareFile('backups/export/a.sqlite');

    expect(shareAsync).toHaveBeenCalledWith(`${DOCUMENT_URI}backups/export/a.sqlite`, {
      mimeType: 'application/vnd.sqlite3',
    });
  });

  test('resolves to null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await nativeBackupStore.pickFile()).toBeNull();
  });

  test('leaves the tutor’s original in place on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const uri = 'content://provider/document/7';
    sizesByUri.set(uri, 4096);
    getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri, size: 4096 }] });

    await (await nativeBackupStore.pickFile()).saveTo('restore.sqlite');

    expect([...sizesByUri.keys()]).toEqual([uri, `${DOCUMENT_URI}restore.sqlite`]);
  });
});
