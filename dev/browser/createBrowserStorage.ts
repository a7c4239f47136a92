import { wrap } from 'comlink';
import type { SharedFile } from '../../src/services/Sharing';
import { FakeBackupStore, type FakeDatabaseFiles } from '../fakes/FakeBackupStore';
import { selectBrowserFile } from './selectBrowserFile';
import type { SqliteWorker } from './sqliteWorker';

export interface BrowserStorage {
  databaseFiles: FakeDatabaseFiles;
  backupStore: FakeBackupStore;
  deleteAllFiles(): Promise<void>;
}

async function downloadFile({ fileName, mimeType, contents }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([contents as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** SQLite files in the browser's origin private file system. */
export function createBrowserStorage(): BrowserStorage {
  const worker = wrap<SqliteWorker>(
    new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' }),
  );
  const getAbsolutePath = (path: string): string => `/${path}`;

  const databaseFiles: FakeDatabaseFiles = {
    getAbsolutePath,
    async openDriver(path) {
      const connectionId = await worker.openConnection(getAbsolutePath(path));
      return {
        executeStatement: (statement, parameters = []) =>
          worker.executeStatement(connectionId, statement, parameters),
        close: () => worker.closeConnection(connectionId),
      };
    },
    getFileSize: (path) => worker.getFileSize(getAbsolutePath(path)),
    listFiles: (directoryPath) => worker.listFiles(getAbsolutePath(directoryPath)),
    // The pool is a flat map of paths, so a directory needs only free slots for its files.
    createDirectory: () => worker.reserveFileSlots(),
    copyFile: (sourcePath, targetPath) =>
      worker.copyFile(getAbsolutePath(sourcePath), getAbsolutePath(targetPath)),
    async moveFile(sourcePath, targetPath) {
      await databaseFiles.copyFile(sourcePath, targetPath);
      await databaseFiles.deleteFile(sourcePath);
    },
    deleteFile: (path) => worker.deleteFile(getAbsolutePath(path)),
    readBytes: (path) => worker.readBytes(getAbsolutePath(path)),
    writeBytes: (path, bytes) => worker.writeBytes(getAbsolutePath(path), bytes),
  };

  const backupStore = new FakeBackupStore(databaseFiles);
  backupStore.filePicker.selectFile = selectBrowserFile;
  backupStore.sharing.shareFile = downloadFile;
  return { databaseFiles, backupStore, deleteAllFiles: () => worker.deleteAllFiles() };
}
