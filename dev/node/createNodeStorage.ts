import fs from 'node:fs';
import { join } from 'node:path';
import { FakeBackupStore, type FakeDatabaseFiles } from '../fakes/FakeBackupStore';
import { openNodeSqlDriver } from './openNodeSqlDriver';

export interface NodeStorage {
  databaseFiles: FakeDatabaseFiles;
  backupStore: FakeBackupStore;
}

/** Real SQLite files in `rootDirectory`, for tests and benchmarks. */
export function createNodeStorage(rootDirectory: string): NodeStorage {
  const getAbsolutePath = (path: string): string => join(rootDirectory, path);
  const getFileSize = (path: string): number | null =>
    fs.statSync(getAbsolutePath(path), { throwIfNoEntry: false })?.size ?? null;

  const databaseFiles: FakeDatabaseFiles = {
    getAbsolutePath,
    openDriver: async (path) => openNodeSqlDriver(getAbsolutePath(path)),
    getFileSize: async (path) => getFileSize(path),
    async listFiles(directoryPath) {
      if (!fs.existsSync(getAbsolutePath(directoryPath))) return [];
      return fs
        .readdirSync(getAbsolutePath(directoryPath), { withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map(({ name }) => ({ fileName: name, sizeBytes: getFileSize(join(directoryPath, name)) }));
    },
    async createDirectory(directoryPath) {
      fs.mkdirSync(getAbsolutePath(directoryPath), { recursive: true });
    },
    copyFile: async (sourcePath, targetPath) =>
      fs.copyFileSync(getAbsolutePath(sourcePath), getAbsolutePath(targetPath), fs.constants.COPYFILE_EXCL),
    async moveFile(sourcePath, targetPath) {
      if (getFileSize(targetPath) !== null) throw new Error(`targetPath ${targetPath} already exists`);
      fs.renameSync(getAbsolutePath(sourcePath), getAbsolutePath(targetPath));
    },
    deleteFile: async (path) => fs.rmSync(getAbsolutePath(path), { force: true }),
    readBytes: async (path) => fs.readFileSync(getAbsolutePath(path)),
    writeBytes: async (path, bytes) => fs.writeFileSync(getAbsolutePath(path), bytes),
  };
  return { databaseFiles, backupStore: new FakeBackupStore(databaseFiles) };
}
