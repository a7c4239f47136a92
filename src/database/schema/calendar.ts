import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { RULE_SCOPES } from '../../domain/eventRules';
import { createBooleanColumn, createIdColumn } from './columns';
import { students } from './students';

/** Calendar occurrences that are linked to no student. */
export const unmatchedEvents = sqliteTable(
  'unmatched_events',
  {
    id: createIdColumn(),
    calendarId: text().notNull(),
    calendarEventId: text().notNull(),
    eventSeriesId: text(),
    originalStartTimeMs: integer(),
    title: text().notNull(),
    startTimeMs: integer().notNull(),
    endTimeMs: integer().notNull(),
    localDate: text().notNull(),
    /** An ignored event is stored so that undoing the choice restores it after the phone has dropped it. */
    isIgnored: createBooleanColumn(false),
  },
  (table) => [
    index('unmatched_events_by_date').on(table.localDate),
    index('unmatched_events_by_event').on(table.calendarEventId),
  ],
);

/** The tutor's manual Link and Ignore choices. */
export const eventRules = sqliteTable(
  'event_rules',
  {
    id: createIdColumn(),
    scope: text({ enum: RULE_SCOPES }).notNull(),
    key: text().notNull(),
    title: text().notNull(),
    startTimeMs: integer().notNull(),
    /** null ignores the event. */
    studentId: text().references(() => students.id, { onDelete: 'cascade' }),
    createdAtMs: integer().notNull(),
  },
  (table) => [index('event_rules_by_key').on(table.scope, table.key)],
);

/** Empty until the tutor chooses which calendars to read. */
export const calendarChoices = sqliteTable('calendar_choices', {
  calendarId: text().notNull(),
  title: text().notNull(),
  sourceName: text().notNull(),
  isSelected: createBooleanColumn(true),
});

/** A singleton row with id 1, which the first sync creates. */
export const calendarSyncStates = sqliteTable('calendar_sync_states', {
  id: integer().primaryKey(),
  /** The date, tracking start date and calendars of the last successful read. */
  lastReadDate: text(),
  trackingStartDate: text(),
  calendarIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  /** The students, rules and tutor name that the stored events were last matched against. */
  matchingSignature: text().notNull(),
  /** Increments with each sync that writes, so a restored database has a different value. */
  revision: integer().notNull(),
});

export type UnmatchedEvent = typeof unmatchedEvents.$inferSelect;
