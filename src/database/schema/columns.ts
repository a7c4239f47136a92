import { sql } from 'drizzle-orm';
import { integer, text } from 'drizzle-orm/sqlite-core';

/** 128 random bits in hexadecimal. */
export const RANDOM_ID = sql`lower(hex(randomblob(16)))`;

/* eslint-disable @typescript-eslint/explicit-function-return-type -- drizzle infers row types from the builder types. */

/** A primary key that SQLite generates on insert. */
export function createIdColumn() {
  return text()
    .primaryKey()
    .$defaultFn(() => RANDOM_ID);
}

export function createBooleanColumn(defaultValue: boolean) {
  return integer({ mode: 'boolean' }).notNull().default(defaultValue);
}

export function createTextColumn() {
  return text().notNull().default('');
}
