import { open } from '@op-engineering/op-sqlite';
import { nativeDatabaseFiles } from './nativeDatabaseFiles';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('expo-file-system', () => require('../../test/mockExpoFileSystem'));

const { sizesByUri, DOCUMENT_URI } = require('expo-file-system');

test('opens a database in the decoded document directory', async () => {
  await nativeDatabaseFiles.openDriver('backups/restore/restore.sqlite');

  expect(open).toHaveBeenCalledWith({ name: 'backups/restore/restore.sqlite', location: '/data/App Files/' });
});

test('returns the raw rows of a statement', async () => {
  open.mockReturnValueOnce({ executeRaw: async () => ({ rawRows: [[1, 'Ana']] }) });

  const driver = await nativeDatabaseFiles.openDriver('data.sqlite');

  expect(await driver.executeStatement('SELECT id, name FROM students')).toEqual([[1, 'Ana']]);
});

test('gives SQLite a path and not a URI', () => {
  expect(nativeDatabaseFiles.getAbsolutePath('backups/a.sqlite')).toBe('/data/App Files/backups/a.sqlite');
});

test('reports no size for a missing file', async () => {
  expect(await nativeDatabaseFiles.getFileSize('missing.sqlite')).toBeNull();
});

test('accepts deleting a missing file', async () => {
  await expect(nativeDatabaseFiles.deleteFile('missing.sqlite')).resolves.toBeUndefined();
});

test('lists a missing directory as empty', async () => {
  expect(await nativeDatabaseFiles.listFiles('missing')).toEqual([]);
});

test('lists files without subdirectories', async () => {
  sizesByUri.set(`${DOCUMENT_URI}backups/a.sqlite`, 4096).set(`${DOCUMENT_URI}backups/export/b.sqlite`, 8192);

  expect(await nativeDatabaseFiles.listFiles('backups')).toEqual([{ fileName: 'a.sqlite', sizeBytes: 4096 }]);
});

test('refuses to move over an existing file', async () => {
  sizesByUri.set(`${DOCUMENT_URI}a.sqlite`, 1).set(`${DOCUMENT_URI}b.sqlite`, 2);

  await expect(nativeDatabaseFiles.moveFile('a.sqlite', 'b.sqlite')).rejects.toThrow('exists');
});
