import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createIdColumn } from './columns';
import { students } from './students';

/** Calendar occurrences that are linked to no student. */
export const unmatchedEvents = sqliteTable(
  'unmatched_events',
  {
    id: createIdColumn(),
    calendarId: text().notNull(),
    calendarEventId: text().notNull(),
    originalStartTimeMs: integer().notNull(),
    title: text().notNull(),
    startTimeMs: integer().notNull(),
    endTimeMs: integer().notNull(),
    localDate: text().notNull(),
  },
  (table) => [index('unmatched_events_by_date').on(table.localDate)],
);

/** The tutor's manual Link and Ignore choices. */
export const eventRules = sqliteTable(
  'event_rules',
  {
    scope: text({ enum: ['occurrence', 'series', 'title'] }).notNull(),
    key: text().notNull(),
    title: text().notNull(),
    /** null ignores the event. */
    studentId: text().references(() => students.id, { onDelete: 'cascade' }),
    createdAtMs: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.scope, table.key] })],
);

export type UnmatchedEvent = typeof unmatchedEvents.$inferSelect;
