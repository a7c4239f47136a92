import { wrap } from 'comlink';
import type { Services } from '../../src/services/Services';
import type { SqliteWorker } from './sqliteWorker';

export interface BrowserStorage extends Pick<Services, 'databaseFiles' | 'backupStore'> {
  deleteAllFiles(): Promise<void>;
}

/** SQLite files in the browser's origin private file system. */
export function createBrowserStorage(): BrowserStorage {
  const worker = wrap<SqliteWorker>(
    new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' }),
  );

  return {
    databaseFiles: {
      async openDriver(fileName) {
        const connectionId = await worker.openConnection(`/${fileName}`);
        return {
          executeStatement: (statement, parameters = []) =>
            worker.executeStatement(connectionId, statement, parameters),
          close: () => worker.closeConnection(connectionId),
        };
      },
    },
    backupStore: {}, // SKELETON
    deleteAllFiles: () => worker.deleteAllFiles(),
  };
}
