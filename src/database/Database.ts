import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { observable, runInAction } from 'mobx';
import type { SqlDriver } from '../services/SqlDriver';
import { runInTransaction, selectNumber } from './sqlStatements';

/** The first parameter of every query function. It is valid only inside the callback that received it. */
export type DatabaseHandle = SqliteRemoteDatabase;

export type DatabaseOperation<Result> = (handle: DatabaseHandle) => Promise<Result>;

/**
 * Serializes all access to one connection. An operation must not call back into this class, which would
 * deadlock, and must not await a device service, which would block every screen.
 */
export class Database {
  private readonly mutex = new Mutex();
  private readonly revision = observable.box(0);
  private readonly handle: DatabaseHandle;
  private connectionState: 'open' | 'reopening' | 'closed' = 'open';

  constructor(
    private driver: SqlDriver,
    private readonly reopenDriver: () => Promise<SqlDriver>,
  ) {
    this.handle = drizzle(
      async (statement, parameters, method) => {
        const rows = await this.driver.executeStatement(statement, parameters);
        // For "get", drizzle expects the row itself, or undefined when there is none.
        return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
      },
      undefined,
      { casing: 'snake_case' },
    );
  }

  /** Observable. Increments after each `write` that changed a row, and after `replaceFile`. */
  get databaseRevision(): number {
    return this.revision.get();
  }

  /** True once `close` has run. A job that was still running then fails, which is not a fault. */
  get isClosed(): boolean {
    return this.connectionState === 'closed';
  }

  read<Result>(query: DatabaseOperation<Result>): Promise<Result> {
    return this.runExclusive(() => query(this.handle));
  }

  /** Runs `mutation` as one transaction. */
  write<Result>(mutation: DatabaseOperation<Result>): Promise<Result> {
    return this.runExclusive(async () => {
      const { result, hasChanges } = await runInTransaction(this.driver, async () => {
        const initialChangeCount = await this.countChanges();
        return {
          result: await mutation(this.handle),
          hasChanges: (await this.countChanges()) > initialChangeCount,
        };
      });
      if (hasChanges) this.incrementRevision();
      return result;
    });
  }

  /** Runs `mutation` as one transaction without refreshing live queries, for drafts and bookkeeping. */
  writeWithoutRevision<Result>(mutation: DatabaseOperation<Result>): Promise<Result> {
    return this.runExclusive(() => runInTransaction(this.driver, () => mutation(this.handle)));
  }

  /** Writes a consistent copy that holds every committed write. `absolutePath` must not exist. */
  async writeSnapshot(absolutePath: string): Promise<void> {
    await this.runExclusive(() => this.driver.executeStatement('VACUUM INTO ?', [absolutePath]));
  }

  /**
   * Runs `commitReplacement` and closes the connection. The next operation reopens it, and a failure to reopen
   * fails only that operation, so no write can reach the replaced file.
   */
  replaceFile(commitReplacement: () => Promise<void>): Promise<void> {
    return this.runExclusive(async () => {
      await commitReplacement();
      this.connectionState = 'reopening';
      this.incrementRevision();
      await this.driver.close();
    });
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const isOpen = this.connectionState === 'open';
      this.connectionState = 'closed';
      if (isOpen) await this.driver.close();
    });
  }

  private async runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      return await this.mutex.runExclusive(async () => {
        if (this.connectionState === 'reopening') {
          this.driver = await this.reopenDriver();
          this.connectionState = 'open';
        }
        return operation();
      });
    } catch (error) {
      // drizzle's wrapper lists the bound parameters, which would copy note text into the device log.
      throw error instanceof DrizzleQueryError ? error.cause : error;
    }
  }

  private incrementRevision(): void {
    runInAction(() => this.revision.set(this.revision.get() + 1));
  }

  private countChanges(): Promise<number> {
    return selectNumber(this.driver, 'SELECT total_changes()');
  }
}
