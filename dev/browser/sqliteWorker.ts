import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlValue } from '../../src/services/SqlDriver';

const POOL_FILE_CAPACITY = 48;

// Synchronous access handles of the origin private file system exist only in workers.
const openingPool = initializeSqlite().then((sqlite) =>
  sqlite.installOpfsSAHPoolVfs({ initialCapacity: POOL_FILE_CAPACITY }),
);
const connections = new Map<number, Database>();
let nextConnectionId = 0;

function getConnection(connectionId: number): Database {
  const connection = connections.get(connectionId);
  if (!connection) throw new Error(`connectionId ${connectionId} is not open`);
  return connection;
}

const sqliteWorker = {
  async openConnection(filePath: string): Promise<number> {
    const { OpfsSAHPoolDb } = await openingPool;
    const connection = new OpfsSAHPoolDb(filePath);
    connections.set(nextConnectionId, connection);
    return nextConnectionId++;
  },
  executeStatement(connectionId: number, statement: string, parameters: SqlValue[]): SqlValue[][] {
    const bind = parameters.length > 0 ? parameters : undefined;
    return getConnection(connectionId).selectArrays(statement, bind) as SqlValue[][];
  },
  closeConnection(connectionId: number): void {
    getConnection(connectionId).close();
    connections.delete(connectionId);
  },
  async deleteAllFiles(): Promise<void> {
    await (await openingPool).wipeFiles();
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
