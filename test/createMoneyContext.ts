import { confirmLesson } from '../src/database/confirmLessons';
import { getEarnings } from '../src/database/earnings';
import { listPackageBalances } from '../src/database/packageBalances';
import { savePackage } from '../src/database/packages';
import { lessons } from '../src/database/schema/lessons';
import { students } from '../src/database/schema/students';
import { insertLesson, insertPriceRecord, insertStudent, listRows } from './builders';
import { createTestContext, TEST_TIME } from './createTestContext';

export const NOW_MS = Date.parse(TEST_TIME);
export const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };
export const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

export const PACKAGE_TERMS = {
  lessonCount: 10,
  initialUsedCount: 0,
  priceMinorUnits: 25_000,
  currencyCode: 'EUR',
  purchaseDate: '2026-12-01',
  paidAtMs: 0,
  renewalThreshold: 1,
};

/** One student, by default private at 30.00 EUR, with shorthands for the money queries. A null `price` adds none. */
export async function createMoneyContext(price: object | null = {}) {
  const { database } = await createTestContext();
  const { id: studentId } = await insertStudent(database);
  if (price) await insertPriceRecord(database, { studentId, ...price });

  const read = (query, parameters = {}) =>
    database.read((handle) => query(handle, { studentId, nowMs: NOW_MS, ...parameters }));
  const write = (mutation, parameters = {}) =>
    database.write((handle) => mutation(handle, { studentId, nowMs: NOW_MS, ...parameters }));
  const addLesson = async (start, overrides = {}) =>
    (await insertLesson(database, { studentId, start, ...overrides })).id;
  const setStatus = (lessonId, status, isCharged = status === 'held') =>
    write(confirmLesson, { lessonId, status, isCharged });

  return {
    database,
    studentId,
    read,
    write,
    addLesson,
    setStatus,
    async holdLesson(start) {
      const lessonId = await addLesson(start);
      await setStatus(lessonId, 'held');
      return lessonId;
    },
    buyPackage: (terms = {}, options = {}) =>
      write(savePackage, { terms: { ...PACKAGE_TERMS, ...terms }, shouldCoverUnpaid: false, ...options }),
    getTotals: async (range = JANUARY) => (await read(getEarnings, range)).currencies[0],
    getCreditCount: async () =>
      (await read(listPackageBalances, { studentIds: [studentId] }))[0]?.remainingLessonCount,
    getReminderTime: async () => (await listRows(database, students))[0].renewalReminderTimeMs,
    listLessons: async () =>
      (await listRows(database, lessons)).sort((first, second) => first.startTimeMs - second.startTimeMs),
  };
}
