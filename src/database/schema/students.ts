import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { LANGUAGES } from '../../domain/language';
import { STUDENT_LEVELS } from '../../domain/studentLevel';
import { createIdColumn, createTextColumn } from './columns';

export const students = sqliteTable(
  'students',
  {
    id: createIdColumn(),
    name: text().notNull(),
    matchKeys: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    language: text({ enum: LANGUAGES }).notNull(),
    level: text({ enum: STUDENT_LEVELS }),
    goal: createTextColumn(),
    meetingUrl: createTextColumn(),
    notes: createTextColumn(),
    createdAtMs: integer().notNull(),
    /** null while the student is active. */
    archivedAtMs: integer(),
    snoozedUntilMs: integer(),
    messageOpenedAtMs: integer(),
    renewalReminderTimeMs: integer(),
  },
  (table) => [index('students_by_archived_time').on(table.archivedAtMs)],
);

export type Student = typeof students.$inferSelect;
