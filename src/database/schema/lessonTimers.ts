import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { lessons } from './lessons';

export const lessonTimers = sqliteTable('lesson_timers', {
  lessonId: text()
    .primaryKey()
    .references(() => lessons.id, { onDelete: 'cascade' }),
  durationMs: integer().notNull(),
  /** When the countdown reaches zero. Resuming moves it later by the length of the pause. */
  endTimeMs: integer().notNull(),
  pausedAtMs: integer(),
});
