import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { DatabaseHandle } from './Database';

// Keeps the widest table below SQLite's limit of 32,766 parameters per statement.
const BATCH_ROW_COUNT = 500;

/** Inserts any number of rows, including none. */
export async function insertRows<Table extends SQLiteTable>(
  handle: DatabaseHandle,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): Promise<void> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_ROW_COUNT) {
    await handle.insert(table).values(rows.slice(startIndex, startIndex + BATCH_ROW_COUNT));
  }
}
