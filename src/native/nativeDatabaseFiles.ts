import { open } from '@op-engineering/op-sqlite';
import { Directory, File, Paths } from 'expo-file-system';
import type { DatabaseFiles } from '../services/DatabaseFiles';
import type { SqlValue } from '../services/SqlDriver';

// op-sqlite's default directory on Android is outside the directories that expo-file-system may write to.
export function getDatabaseFile(path: string): File {
  return new File(Paths.document, path);
}

function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export const nativeDatabaseFiles: DatabaseFiles = {
  async openDriver(path) {
    const connection = open({ name: path, location: convertUriToPath(Paths.document.uri) });
    return {
      executeStatement: async (statement, parameters) =>
        (await connection.executeRaw(statement, parameters)).rawRows as SqlValue[][],
      close: async () => connection.close(),
    };
  },
  getAbsolutePath: (path) => convertUriToPath(getDatabaseFile(path).uri),
  async getFileSize(path) {
    const file = getDatabaseFile(path);
    return file.exists ? file.size : null;
  },
  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    const files = directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
    return files.map((file) => ({ fileName: file.name, sizeBytes: file.size }));
  },
  async createDirectory(directoryPath) {
    new Directory(Paths.document, directoryPath).create({ intermediates: true, idempotent: true });
  },
  copyFile: (sourcePath, targetPath) => getDatabaseFile(sourcePath).copy(getDatabaseFile(targetPath)),
  moveFile: (sourcePath, targetPath) => getDatabaseFile(sourcePath).move(getDatabaseFile(targetPath)),
  async deleteFile(path) {
    const file = getDatabaseFile(path);
    if (file.exists) file.delete();
  },
};
