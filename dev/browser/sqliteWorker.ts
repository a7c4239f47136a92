import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { StoredFile } from '../../src/services/DatabaseFiles';
import type { SqlValue } from '../../src/services/SqlDriver';

const FREE_FILE_SLOT_COUNT = 12;
const SECTOR_SIZE_BYTES = 512;
const SQLITE_HEADER = 'SQLite format 3';

// Synchronous access handles of the origin private file system exist only in workers.
const openingPool = initializeSqlite().then((sqlite) =>
  sqlite.installOpfsSAHPoolVfs({ initialCapacity: FREE_FILE_SLOT_COUNT }),
);
const connections = new Map<number, Database>();
let nextConnectionId = 0;

function getConnection(connectionId: number): Database {
  const connection = connections.get(connectionId);
  if (!connection) throw new Error(`connectionId ${connectionId} is not open`);
  return connection;
}

async function hasFile(filePath: string): Promise<boolean> {
  return (await openingPool).getFileNames().includes(filePath);
}

async function readBytes(filePath: string): Promise<Uint8Array> {
  return (await openingPool).exportFile(filePath);
}

/** The pool stores only whole sectors that start with SQLite's header. An empty file stays absent. */
async function writeBytes(filePath: string, bytes: Uint8Array): Promise<void> {
  if (bytes.length === 0) return;
  if (new TextDecoder().decode(bytes.subarray(0, SQLITE_HEADER.length)) !== SQLITE_HEADER) {
    throw new Error('file is not a database');
  }
  if (bytes.length % SECTOR_SIZE_BYTES !== 0) throw new Error('database disk image is malformed');
  await (await openingPool).importDb(filePath, bytes);
}

const sqliteWorker = {
  readBytes,
  writeBytes,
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
  async getFileSize(filePath: string): Promise<number | null> {
    return (await hasFile(filePath)) ? (await readBytes(filePath)).length : null;
  },
  async listFiles(directoryPath: string): Promise<StoredFile[]> {
    const files = [];
    for (const filePath of (await openingPool).getFileNames()) {
      const fileName = filePath.slice(directoryPath.length + 1);
      if (filePath.startsWith(`${directoryPath}/`) && !fileName.includes('/')) {
        files.push({ fileName, sizeBytes: (await readBytes(filePath)).length });
      }
    }
    return files;
  },
  async reserveFileSlots(): Promise<void> {
    const pool = await openingPool;
    await pool.reserveMinimumCapacity(pool.getFileCount() + FREE_FILE_SLOT_COUNT);
  },
  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    if (await hasFile(targetPath)) throw new Error(`targetPath ${targetPath} already exists`);
    await writeBytes(targetPath, await readBytes(sourcePath));
  },
  async deleteFile(filePath: string): Promise<void> {
    (await openingPool).unlink(filePath);
  },
  async deleteAllFiles(): Promise<void> {
    await (await openingPool).wipeFiles();
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
