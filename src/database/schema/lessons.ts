import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { EVENT_STATUSES } from '../../domain/calendarEvent';
import { LESSON_STATUSES } from '../../domain/lessonStatus';
import { createBooleanColumn, createIdColumn } from './columns';
import { packages } from './money';
import { students } from './students';

export const lessons = sqliteTable(
  'lessons',
  {
    id: createIdColumn(),
    studentId: text()
      .notNull()
      .references(() => students.id, { onDelete: 'cascade' }),
    startTimeMs: integer().notNull(),
    endTimeMs: integer().notNull(),
    /** The local start date. It does not change after confirmation. */
    localDate: text().notNull(),
    status: text({ enum: LESSON_STATUSES }).notNull().default('scheduled'),
    /** Set when the tutor chooses the status. null for a cancellation that came from the calendar. */
    confirmedAtMs: integer(),
    /** True once a note is saved or skipped. Stored so that the lessons that need a note have an index. */
    isNoteResolved: createBooleanColumn(false),

    source: text({ enum: ['calendar', 'app'] }).notNull(),
    /** Shared by the lessons of a weekly series that was created in the app. */
    seriesId: text(),
    calendarId: text(),
    calendarEventId: text(),
    eventSeriesId: text(),
    /** With eventSeriesId, identifies one occurrence of a recurring event. */
    originalStartTimeMs: integer(),
    eventTitle: text(),
    /** null while the event starts at startTimeMs. A confirmed lesson does not follow its event. */
    eventStartTimeMs: integer(),
    eventStatus: text({ enum: EVENT_STATUSES }).notNull().default('active'),
    isLinkedByRule: createBooleanColumn(false),

    /** Always false while the status is scheduled. */
    isCharged: createBooleanColumn(false),
    paidAtMs: integer(),
    packageId: text().references(() => packages.id),
    packageShareMinorUnits: integer(),
    isTrial: createBooleanColumn(false),
    overridePriceMinorUnits: integer(),
    overrideCurrencyCode: text(),
    overrideCommissionBasisPoints: integer(),
  },
  (table) => [
    index('lessons_by_date').on(table.localDate, table.startTimeMs),
    index('lessons_by_start_time').on(table.startTimeMs),
    index('lessons_by_student').on(table.studentId, table.startTimeMs),
    index('lessons_by_student_status').on(table.studentId, table.status, table.startTimeMs),
    index('lessons_by_package').on(table.packageId),
    index('lessons_by_event').on(table.calendarEventId),
    index('lessons_by_event_start')
      .on(table.eventStartTimeMs)
      .where(sql`event_start_time_ms is not null`),
    index('lessons_needing_note')
      .on(table.endTimeMs)
      .where(sql`is_note_resolved = 0 and status in ('scheduled', 'held')`),
    // A query uses a partial index only when it repeats the condition with the same literals.
    index('lessons_scheduled')
      .on(table.startTimeMs)
      .where(sql`status = 'scheduled'`),
    index('lessons_unpaid')
      .on(table.studentId, table.localDate)
      .where(sql`is_charged = 1 and paid_at_ms is null and package_id is null`),
  ],
);

export type Lesson = typeof lessons.$inferSelect;
