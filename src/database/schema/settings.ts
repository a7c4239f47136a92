import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { COLOR_SCHEME_PREFERENCES, THEME_NAMES } from '../../domain/appearance';
import { LANGUAGES } from '../../domain/language';
import { createBooleanColumn, createIdColumn, createTextColumn } from './columns';

/** A singleton row with id 1. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  isOnboardingComplete: createBooleanColumn(false),
  tutorName: createTextColumn(),
  currencyCode: text().notNull(),
  trackingStartDate: text().notNull(),
  /** null follows the device. */
  interfaceLanguage: text({ enum: LANGUAGES }),
  /** null follows the interface language. */
  dictationLanguage: text({ enum: LANGUAGES }),
  themeName: text({ enum: THEME_NAMES }).notNull().default('forest'),
  colorScheme: text({ enum: COLOR_SCHEME_PREFERENCES }).notNull().default('system'),
  isLessonReminderEnabled: createBooleanColumn(true),
  reminderLeadMinutes: integer().notNull().default(15),
  isNotePromptEnabled: createBooleanColumn(true),
  isEveningSummaryEnabled: createBooleanColumn(true),
  eveningSummaryMinuteOfDay: integer()
    .notNull()
    .default(20 * 60),
  isMorningSummaryEnabled: createBooleanColumn(false),
  morningSummaryMinuteOfDay: integer()
    .notNull()
    .default(8 * 60),
  atRiskThresholdDays: integer().notNull().default(21),
});

/** At most one row. It is separate from settings, which are read after every commit. */
export const coverPhotos = sqliteTable('cover_photos', {
  id: createIdColumn(),
  dataUri: text().notNull(),
});

export type Settings = typeof settings.$inferSelect;
