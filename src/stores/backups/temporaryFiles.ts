import type { DatabaseFiles } from '../../services/DatabaseFiles';
import { deleteFilesIn, LOCAL_BACKUP_DIRECTORY } from './backupFiles';

/** Runs `operation` with an empty directory, which is emptied again afterwards. Calls must not overlap per `name`. */
export async function withTemporaryDirectory<Result>(
  databaseFiles: DatabaseFiles,
  name: 'snapshot' | 'restore',
  operation: (directoryPath: string) => Promise<Result>,
): Promise<Result> {
  const directoryPath = await createEmptyDirectory(databaseFiles, name);
  try {
    return await operation(directoryPath);
  } finally {
    await deleteFilesIn(databaseFiles, directoryPath).catch(console.warn);
  }
}

/** Also removes what a killed process left there. */
export async function createEmptyDirectory(databaseFiles: DatabaseFiles, name: string): Promise<string> {
  const directoryPath = `${LOCAL_BACKUP_DIRECTORY}/${name}`;
  await databaseFiles.createDirectory(directoryPath);
  await deleteFilesIn(databaseFiles, directoryPath);
  return directoryPath;
}
