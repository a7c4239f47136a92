import { getEarnings, listEarningsLessons } from '../../../src/database/earnings';
import { listHomework } from '../../../src/database/homework';
import { listPackageBalances } from '../../../src/database/packageBalances';
import { homework, notes } from '../../../src/database/schema/notes';
import { students } from '../../../src/database/schema/students';
import { listUnpaidBalances, listUnpaidItems } from '../../../src/database/unpaid';
import { listRows } from '../../builders';
import type { ActionContext } from './ActionContext';
import { EMPTY_RECORD } from './TutorModel';

const ALL_DATES = { startDate: '2000-01-01', endDate: '2099-12-31' };

function mapByKey(items, getEntry) {
  return Object.fromEntries(items.map(getEntry));
}

function sumByKey(entries) {
  const sums = {};
  for (const [key, value] of entries) if (value) sums[key] = (sums[key] ?? 0) + value;
  return sums;
}

/** Nothing that the tutor recorded is lost, changed or moved, and nothing else is recorded. */
async function checkRecords({ app, model }: ActionContext, lessons) {
  const notesByLesson = mapByKey(await listRows(app.database, notes), (note) => [note.lessonId, note]);
  const homeworkByLesson = mapByKey(await listRows(app.database, homework), (item) => [item.lessonId, item]);

  function readRecord({ id, studentId, status, isCharged, startTimeMs, localDate, ...lesson }) {
    const note = notesByLesson[id];
    return {
      studentId,
      confirmation:
        lesson.confirmedAtMs !== null || isCharged ? { status, isCharged, startTimeMs, localDate } : null,
      override: lesson.overrideCurrencyCode && {
        priceMinorUnits: lesson.overridePriceMinorUnits,
        currencyCode: lesson.overrideCurrencyCode,
        commissionBasisPoints: lesson.overrideCommissionBasisPoints,
        isTrial: lesson.isTrial,
      },
      isPaid: lesson.paidAtMs !== null,
      packageId: lesson.packageId,
      note: note ? { coveredText: note.coveredText, homeworkText: note.homeworkText } : null,
      isHomeworkDone: !!homeworkByLesson[id]?.doneAtMs,
    };
  }

  expect(mapByKey(lessons, (lesson) => [lesson.id, readRecord(lesson)])).toEqual({
    ...mapByKey(lessons, ({ id, studentId }) => [id, { ...EMPTY_RECORD, studentId }]),
    ...model.state.records,
  });
}

async function checkPackages(context: ActionContext, lessons) {
  const { students: modelStudents, packages } = context.model.state;
  for (const { id, studentId, lessonCount, initialUsedCount, priceMinorUnits } of packages) {
    const linkedLessons = lessons.filter((lesson) => lesson.packageId === id);
    const shares = linkedLessons.map((lesson) => lesson.packageShareMinorUnits);
    expect(linkedLessons.filter((lesson) => !lesson.isCharged || lesson.studentId !== studentId)).toEqual([]);
    expect(initialUsedCount + shares.length).toBeLessThanOrEqual(lessonCount);
    expect(shares.filter((share) => Math.abs(share - priceMinorUnits / lessonCount) >= 1)).toEqual([]);

    // At most one credit is initially used, and it takes the first share.
    const initialShare = initialUsedCount * Math.ceil(priceMinorUnits / lessonCount);
    if (initialUsedCount + shares.length === lessonCount)
      expect(shares.reduce((sum, share) => sum + share, initialShare)).toBe(priceMinorUnits);
  }

  const balances = await context.readDatabase(listPackageBalances, {
    studentIds: modelStudents.map(({ id }) => id),
  });
  expect(sumByKey(balances.map((balance) => [balance.studentId, balance.remainingLessonCount]))).toEqual(
    sumByKey(modelStudents.map(({ id }) => [id, context.model.countStudentCredits(id)])),
  );
}

async function checkReminders({ app, model }: ActionContext) {
  expect(
    mapByKey(await listRows(app.database, students), (row) => [row.name, row.renewalReminderTimeMs]),
  ).toEqual(mapByKey(model.state.students, (student) => [student.name, student.reminderTimeMs]));
}

function getCategory({ status, isCharged, startTimeMs, endTimeMs }, nowMs) {
  if (status === 'scheduled') return endTimeMs > nowMs ? 'upcoming' : 'toConfirm';
  if (!isCharged) return undefined;
  return (status === 'held' ? startTimeMs : endTimeMs) > nowMs ? 'upcoming' : 'earned';
}

/** `estimate` is the app's amount for a scheduled lesson that it expects a package to pay for. */
function getExpectedAmount({ state }, price, lesson, estimate) {
  const { override, packageId } = state.records[lesson.id] ?? EMPTY_RECORD;
  const share = packageId
    ? {
        priceMinorUnits: lesson.packageShareMinorUnits,
        currencyCode: state.packages.find(({ id }) => id === packageId).currencyCode,
      }
    : estimate && { priceMinorUnits: estimate.grossMinorUnits, currencyCode: estimate.currencyCode };
  const {
    priceMinorUnits = null,
    currencyCode,
    commissionBasisPoints = 0,
  } = { ...price, ...share, ...override };
  if (priceMinorUnits === null) return null;
  const netMinorUnits = Math.round((priceMinorUnits * (10_000 - commissionBasisPoints)) / 10_000);
  const commissionMinorUnits = priceMinorUnits - netMinorUnits;
  return { currencyCode, grossMinorUnits: priceMinorUnits, netMinorUnits, commissionMinorUnits };
}

async function checkEarnings(context: ActionContext, lessons) {
  const { model, nowMs } = context;
  const actualLessons = await context.readDatabase(listEarningsLessons, ALL_DATES);
  const estimatedLessons = actualLessons.filter(
    ({ status, amount }) => status === 'scheduled' && amount?.source === 'package',
  );
  for (const [studentId, estimateCount] of Object.entries(
    sumByKey(estimatedLessons.map((lesson) => [lesson.studentId, 1])),
  ))
    expect(estimateCount).toBeLessThanOrEqual(model.countStudentCredits(studentId));

  const expectedLessons = lessons
    .filter((lesson) => getCategory(lesson, nowMs))
    .map((lesson) => {
      const price = model.findPrice(lesson.studentId, lesson.localDate);
      const estimate = estimatedLessons.find(({ id }) => id === lesson.id)?.amount;
      return {
        id: lesson.id,
        category: getCategory(lesson, nowMs),
        amount: getExpectedAmount(model, price, lesson, estimate),
      };
    });
  const compareIds = (first, second) => first.id.localeCompare(second.id);
  expect(actualLessons.sort(compareIds)).toMatchObject(expectedLessons.sort(compareIds));

  const { currencies } = await context.readDatabase(getEarnings, ALL_DATES);
  const actualTotals = currencies.flatMap((totals) =>
    ['earned', 'toConfirm', 'upcoming'].map((name) => [
      `${totals.currencyCode} ${name}`,
      totals[name].netMinorUnits,
    ]),
  );
  expect(sumByKey(actualTotals)).toEqual(
    sumByKey(
      expectedLessons.map(({ category, amount }) => [
        `${amount?.currencyCode} ${category}`,
        amount?.netMinorUnits,
      ]),
    ),
  );
}

async function checkUnpaid(context: ActionContext) {
  const expectedItems = [
    ...context.model
      .listUnpaidLessons()
      .map(({ record, ...item }) => ({ ...item, studentId: record.studentId })),
    ...context.model.listUnpaidPackages().map((item) => ({ ...item, gross: item.priceMinorUnits })),
  ];
  const actualItems = await context.readDatabase(listUnpaidItems);
  expect(actualItems.map(({ id, amount }) => `${id} ${amount?.amountMinorUnits}`).sort()).toEqual(
    expectedItems.map(({ id, gross }) => `${id} ${gross}`).sort(),
  );

  const getKey = ({ studentId, currencyCode }) => `${studentId} ${currencyCode}`;
  const balances = await context.readDatabase(listUnpaidBalances);
  expect(mapByKey(balances, (balance) => [getKey(balance), balance.amountMinorUnits])).toEqual(
    sumByKey(expectedItems.map((item) => [getKey(item), item.gross])),
  );
}

async function checkHomework(context: ActionContext, allLessons) {
  const { students: modelStudents, records } = context.model.state;
  for (const { id: studentId } of modelStudents) {
    const lessons = allLessons.filter((lesson) => lesson.studentId === studentId);
    const endedHeldLessons = lessons.filter(
      ({ status, endTimeMs }) => status === 'held' && endTimeMs <= context.nowMs,
    );
    const expectedItems = lessons
      .filter(({ id }) => records[id]?.note?.homeworkText)
      .map(({ id, startTimeMs }) => {
        const pendingState = endedHeldLessons.some((later) => later.startTimeMs > startTimeMs)
          ? 'toReview'
          : 'open';
        return [id, records[id].note.homeworkText, records[id].isHomeworkDone ? 'done' : pendingState];
      });
    const actualItems = await context.readDatabase(listHomework, { studentId });
    expect(actualItems.map(({ lessonId, text, state }) => [lessonId, text, state]).sort()).toEqual(
      expectedItems.sort(),
    );
  }
}

export async function checkInvariants(context: ActionContext) {
  const lessons = await context.listLessons();
  expect(context.app.stores.calendar.hasSyncFailed).toBe(false);
  for (const check of [
    checkRecords,
    checkPackages,
    checkReminders,
    checkEarnings,
    checkUnpaid,
    checkHomework,
  ])
    await check(context, lessons);
}
