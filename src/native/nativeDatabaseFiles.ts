import { open } from '@op-engineering/op-sqlite';
import type { DatabaseFiles } from '../services/DatabaseFiles';
import type { SqlValue } from '../services/SqlDriver';

export const nativeDatabaseFiles: DatabaseFiles = {
  async openDriver(fileName) {
    const connection = open({ name: fileName });
    return {
      executeStatement: async (statement, parameters) =>
        (await connection.executeRaw(statement, parameters)).rawRows as SqlValue[][],
      close: async () => connection.close(),
    };
  },
};
