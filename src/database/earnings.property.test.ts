import fc from 'fast-check';
import { PACKAGE_TERMS } from '../../test/createMoneyContext';
import { createTestContext } from '../../test/createTestContext';
import { getEarningsPeriod, listChartBars } from '../domain/earningsPeriod';
import { addLocalDays, HOUR_MS } from '../domain/localDate';
import { calculateRemainingValue } from '../domain/packageCredit';
import { TEACHING_PLATFORMS } from '../domain/platform';
import { confirmLesson } from './confirmLessons';
import { getEarnings, listEarningsLessons } from './earnings';
import { listPackageUsages } from './packageBalances';
import { savePackage } from './packages';
import { savePriceRecord } from './prices';
import { lessons } from './schema/lessons';
import { students } from './schema/students';

const YEAR = getEarningsPeriod('year', '2027-01-01', 1);
const TODAY_DATE = '2027-03-10';
const nowMs = Date.parse(`${TODAY_DATE}T10:20`);
const CATEGORIES = ['earned', 'toConfirm', 'upcoming'];

const dateArbitrary = fc
  .integer({ min: 0, max: 119 })
  .map((dayCount) => addLocalDays(YEAR.startDate, dayCount));
const amountArbitrary = fc.integer({ min: 0, max: 99_999 });
const currencyArbitrary = fc.constantFrom('EUR', 'USD', 'JPY');
const termsArbitrary = fc.record({
  platform: fc.constantFrom(...TEACHING_PLATFORMS),
  priceMinorUnits: amountArbitrary,
  currencyCode: currencyArbitrary,
  commissionBasisPoints: fc.integer({ min: 0, max: 10_000 }),
});
const studentArbitrary = fc.record({
  prices: fc.array(fc.tuple(termsArbitrary, fc.option(dateArbitrary, { freq: 2 })), { maxLength: 3 }),
  packages: fc.array(
    fc.record({
      lessonCount: fc.integer({ min: 2, max: 5 }),
      initialUsedCount: fc.nat(2),
      priceMinorUnits: amountArbitrary,
      currencyCode: currencyArbitrary,
      purchaseDate: dateArbitrary,
    }),
    { maxLength: 2 },
  ),
  lessonDates: fc.array(dateArbitrary, { minLength: 6, maxLength: 10 }),
  confirmations: fc.array(fc.tuple(fc.nat(5), fc.constantFrom('held', 'cancelled', 'noShow'), fc.boolean()), {
    minLength: 4,
    maxLength: 16,
  }),
});

async function insertScheduledLesson(handle, studentId, localDate) {
  const startTimeMs = Date.parse(`${localDate}T10:00`);
  const values = { studentId, localDate, startTimeMs, endTimeMs: startTimeMs + HOUR_MS, source: 'app' };
  return (await handle.insert(lessons).values(values).returning().get()).id;
}

async function seedStudent(handle, { prices, packages, lessonDates, confirmations }) {
  const student = { name: 'Lucía Ortega', language: 'en', createdAtMs: 0 };
  const { id: studentId } = await handle.insert(students).values(student).returning().get();
  for (const [terms, effectiveFromDate] of prices)
    await savePriceRecord(handle, { studentId, price: { ...terms, effectiveFromDate } });
  for (const terms of packages)
    await savePackage(handle, { studentId, terms: { ...PACKAGE_TERMS, ...terms }, nowMs });
  const lessonIds = [];
  for (const date of lessonDates) lessonIds.push(await insertScheduledLesson(handle, studentId, date));
  for (const [lessonIndex, status, isCharged] of confirmations)
    await confirmLesson(handle, { lessonId: lessonIds[lessonIndex], status, isCharged, nowMs });
  return studentId;
}

/** All runs share one transaction, because a commit waits for the disk. */
async function assertProperty(assertion) {
  const { database } = await createTestContext();
  const studentsArbitrary = fc.array(studentArbitrary, { minLength: 1, maxLength: 3 });
  await database.write((handle) =>
    fc.assert(
      fc.asyncProperty(studentsArbitrary, termsArbitrary, async (specifications, terms) => {
        await handle.delete(students);
        const studentIds = [];
        for (const specification of specifications) studentIds.push(await seedStudent(handle, specification));
        await assertion({ handle, studentIds, terms });
      }),
      { seed: 20_270_112, numRuns: 20 },
    ),
  );
}

function sumNet(groups, category) {
  return groups.reduce((sum, group) => sum + group[category].netMinorUnits, 0);
}

test('days, students and platforms each sum to the period total', () =>
  assertProperty(async ({ handle }) => {
    for (const totals of (await getEarnings(handle, { ...YEAR, nowMs })).currencies) {
      for (const category of CATEGORIES) {
        const sums = [totals.days, totals.students, totals.platforms].map((groups) =>
          sumNet(groups, category),
        );
        expect(sums).toEqual(Array(3).fill(totals[category].netMinorUnits));
      }
    }
  }));

test('months sum to the year', () =>
  assertProperty(async ({ handle }) => {
    const months = [];
    for (const range of listChartBars(YEAR, []))
      months.push(...(await getEarnings(handle, { ...range, nowMs })).currencies);

    for (const year of (await getEarnings(handle, { ...YEAR, nowMs })).currencies) {
      const currencyMonths = months.filter((month) => month.currencyCode === year.currencyCode);
      for (const category of CATEGORIES)
        expect(sumNet(currencyMonths, category)).toBe(year[category].netMinorUnits);
    }
  }));

test('net plus commission is gross', () =>
  assertProperty(async ({ handle }) => {
    const amounts = (await listEarningsLessons(handle, { ...YEAR, nowMs })).flatMap(
      (lesson) => lesson.amount ?? [],
    );

    for (const amount of amounts)
      expect(amount.netMinorUnits + amount.commissionMinorUnits).toBe(amount.grossMinorUnits);
  }));

test('every scheduled or charged lesson is counted exactly once', () =>
  assertProperty(async ({ handle }) => {
    const { currencies, unpricedLessonCount } = await getEarnings(handle, { ...YEAR, nowMs });
    const counts = currencies.flatMap((totals) => CATEGORIES.map((category) => totals[category].lessonCount));
    const expectedLessons = (await handle.select().from(lessons)).filter(
      (lesson) => lesson.status === 'scheduled' || lesson.isCharged,
    );

    expect(counts.reduce((sum, count) => sum + count, unpricedLessonCount)).toBe(expectedLessons.length);
  }));

test('a price effective today changes no earlier day', () =>
  assertProperty(async ({ handle, studentIds, terms }) => {
    const parameters = { startDate: YEAR.startDate, endDate: addLocalDays(TODAY_DATE, -1), nowMs };
    const previousEarnings = await getEarnings(handle, parameters);

    await savePriceRecord(handle, {
      studentId: studentIds[0],
      price: { ...terms, effectiveFromDate: TODAY_DATE },
    });

    expect(await getEarnings(handle, parameters)).toEqual(previousEarnings);
  }));

test('credit is never negative', () =>
  assertProperty(async ({ handle, studentIds }) => {
    for (const usage of await listPackageUsages(handle, { studentIds }))
      expect(usage.initialUsedCount + usage.linkedLessonCount).toBeLessThanOrEqual(usage.lessonCount);
  }));

test('the shares of a package sum to its price once it is used up', () =>
  assertProperty(async ({ handle, studentIds }) => {
    const [studentId] = studentIds;
    for (let count = 0; count < 10; count += 1) {
      const lessonId = await insertScheduledLesson(handle, studentId, '2027-06-01');
      await confirmLesson(handle, { lessonId, status: 'held', isCharged: true, nowMs });
    }

    for (const usage of await listPackageUsages(handle, { studentIds: [studentId] }))
      expect(calculateRemainingValue(usage)).toBe(0);
  }));
