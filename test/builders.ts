import { eq } from 'drizzle-orm';
import type { Database } from '../src/database/Database';
import { insertRows } from '../src/database/insertRows';
import { lessons } from '../src/database/schema/lessons';
import { packages, priceRecords } from '../src/database/schema/money';
import { homework, noteErrorTags, notes } from '../src/database/schema/notes';
import { students } from '../src/database/schema/students';
import { MINUTE_MS, toLocalDate } from '../src/domain/localDate';
import { formatCharacterTokens } from '../src/domain/searchTerms';

// Builders write rows directly, so that a test's arrangement does not depend on the code under test.

function insertRow(database: Database, table, values) {
  return database.write((handle) => handle.insert(table).values(values).returning().get());
}

export function insertStudent(database: Database, overrides = {}) {
  return insertRow(database, students, {
    name: 'Lucía Ortega',
    language: 'en',
    createdAtMs: 0,
    ...overrides,
  });
}

/** Defaults to 30.00 EUR, private, from the first lesson. */
export function insertPriceRecord(database: Database, overrides) {
  const defaults = {
    platform: 'private',
    priceMinorUnits: 3000,
    currencyCode: 'EUR',
    commissionBasisPoints: 0,
  };
  return insertRow(database, priceRecords, { ...defaults, ...overrides });
}

export function insertPackage(database: Database, overrides) {
  const defaults = {
    lessonCount: 10,
    priceMinorUnits: 25_000,
    currencyCode: 'EUR',
    purchaseDate: '2026-01-01',
  };
  return insertRow(database, packages, { ...defaults, createdAtMs: 0, ...overrides });
}

/** `start` is a local time in ISO 8601. A status other than scheduled is confirmed, and held is charged. */
export function insertLesson(
  database: Database,
  { start, durationMinutes = 50, status = 'scheduled', ...overrides },
) {
  const startTimeMs = Date.parse(start);
  return insertRow(database, lessons, {
    startTimeMs,
    endTimeMs: startTimeMs + durationMinutes * MINUTE_MS,
    localDate: toLocalDate(startTimeMs),
    source: 'app',
    status,
    confirmedAtMs: status === 'scheduled' ? null : startTimeMs,
    isCharged: status === 'held',
    ...overrides,
  });
}

export function insertNote(database: Database, lesson, { errorTagIds = [], ...noteTexts } = {}) {
  const { id: lessonId, studentId } = lesson;
  return database.write(async (handle) => {
    const characterTokens = formatCharacterTokens(Object.values(noteTexts).join(' '));
    await handle
      .insert(notes)
      .values({ lessonId, characterTokens, updatedAtMs: lesson.endTimeMs, ...noteTexts });
    await insertRows(
      handle,
      noteErrorTags,
      errorTagIds.map((errorTagId) => ({ lessonId, errorTagId })),
    );
    if (noteTexts.homeworkText) await handle.insert(homework).values({ lessonId, studentId });
    await handle.update(lessons).set({ isNoteResolved: true }).where(eq(lessons.id, lessonId));
  });
}

export function listRows(database: Database, table) {
  return database.read((handle) => handle.select().from(table));
}
