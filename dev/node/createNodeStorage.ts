import { join } from 'node:path';
import type { Services } from '../../src/services/Services';
import { openNodeSqlDriver } from './openNodeSqlDriver';

/** Real SQLite files in `rootDirectory`, for tests and benchmarks. */
export function createNodeStorage(rootDirectory: string): Pick<Services, 'databaseFiles' | 'backupStore'> {
  return {
    databaseFiles: { openDriver: async (fileName) => openNodeSqlDriver(join(rootDirectory, fileName)) },
    backupStore: {}, // SKELETON
  };
}
