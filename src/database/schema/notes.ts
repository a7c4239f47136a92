import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { NoteDraft } from '../../domain/noteContent';
import { createBooleanColumn, createIdColumn, createTextColumn } from './columns';
import { lessons } from './lessons';
import { students } from './students';

export const notes = sqliteTable('notes', {
  /** An explicit rowid for the search index, because VACUUM can renumber an implicit one. */
  id: integer().primaryKey(),
  lessonId: text()
    .notNull()
    .unique()
    .references(() => lessons.id, { onDelete: 'cascade' }),
  coveredText: createTextColumn(),
  errorsText: createTextColumn(),
  homeworkText: createTextColumn(),
  planText: createTextColumn(),
  otherNotesText: createTextColumn(),
  /** formatCharacterTokens of the five texts, for the search index. SQL cannot derive it in linear time. */
  characterTokens: createTextColumn(),
  updatedAtMs: integer().notNull(),
});

export const noteDrafts = sqliteTable('note_drafts', {
  lessonId: text()
    .primaryKey()
    .references(() => lessons.id, { onDelete: 'cascade' }),
  content: text({ mode: 'json' }).$type<NoteDraft>().notNull(),
  updatedAtMs: integer().notNull(),
});

export const errorTags = sqliteTable('error_tags', {
  id: createIdColumn(),
  customLabel: text(),
  isArchived: createBooleanColumn(false),
});

export const noteErrorTags = sqliteTable(
  'note_error_tags',
  {
    lessonId: text()
      .notNull()
      .references(() => notes.lessonId, { onDelete: 'cascade' }),
    errorTagId: text()
      .notNull()
      .references(() => errorTags.id),
  },
  (table) => [
    primaryKey({ columns: [table.lessonId, table.errorTagId] }),
    index('note_error_tags_by_tag').on(table.errorTagId),
  ],
);

/** One row per note with homework text. Open and to-review are derived from later lessons and the time. */
export const homework = sqliteTable(
  'homework',
  {
    lessonId: text()
      .primaryKey()
      .references(() => notes.lessonId, { onDelete: 'cascade' }),
    studentId: text()
      .notNull()
      .references(() => students.id, { onDelete: 'cascade' }),
    doneAtMs: integer(),
  },
  (table) => [index('homework_by_student').on(table.studentId, table.doneAtMs)],
);
