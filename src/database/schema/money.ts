import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { TEACHING_PLATFORMS } from '../../domain/platform';
import { createIdColumn } from './columns';
import { students } from './students';

export const priceRecords = sqliteTable(
  'price_records',
  {
    id: createIdColumn(),
    studentId: text()
      .notNull()
      .references(() => students.id, { onDelete: 'cascade' }),
    /** null applies the record from the student's first lesson. */
    effectiveFromDate: text(),
    platform: text({ enum: TEACHING_PLATFORMS }).notNull(),
    /** null when the platform is known and the price is not. */
    priceMinorUnits: integer(),
    currencyCode: text().notNull(),
    commissionBasisPoints: integer().notNull(),
  },
  (table) => [index('price_records_by_student').on(table.studentId, table.effectiveFromDate)],
);

export const packages = sqliteTable(
  'packages',
  {
    id: createIdColumn(),
    studentId: text()
      .notNull()
      .references(() => students.id, { onDelete: 'cascade' }),
    lessonCount: integer().notNull(),
    /** Credits consumed before the package was entered. No lesson row refers to them. */
    initialUsedCount: integer().notNull().default(0),
    priceMinorUnits: integer().notNull(),
    currencyCode: text().notNull(),
    purchaseDate: text().notNull(),
    paidAtMs: integer(),
    renewalThreshold: integer().notNull().default(1),
    createdAtMs: integer().notNull(),
  },
  (table) => [index('packages_by_student').on(table.studentId, table.purchaseDate)],
);

export type PriceRecord = typeof priceRecords.$inferSelect;
export type LessonPackage = typeof packages.$inferSelect;
