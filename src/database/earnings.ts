import { and, asc, between, eq, inArray, lte, type SQL } from 'drizzle-orm';
import { calculateEarnings, type Earnings, type EarningsLesson } from '../domain/calculateEarnings';
import { calculateLessonAmount, type LessonPricing } from '../domain/lessonAmount';
import { canUsePackageCredit, getEarningsCategory } from '../domain/lessonCharge';
import type { DateRange } from '../domain/localDate';
import { allocateCredits, countRemainingCredits, type CreditAllocation } from '../domain/packageCredit';
import type { DatabaseHandle } from './Database';
import { matchEffectivePrice } from './effectivePrice';
import { LESSON_PLATFORM, LESSON_PRICING_COLUMNS } from './lessonPricing';
import { listPackageUsages } from './packageBalances';
import { CREDIT_CANDIDATE } from './packageCredits';
import { packColumns } from './packColumns';
import { lessons } from './schema/lessons';
import { priceRecords } from './schema/money';
import { students } from './schema/students';

export interface EarningsParameters extends DateRange {
  nowMs: number;
}

type LessonRow = Omit<EarningsLesson, 'category' | 'amount'> & LessonPricing & { isCharged: boolean };

const PRICED_LESSON = packColumns<LessonRow>({
  id: lessons.id,
  studentId: lessons.studentId,
  studentName: students.name,
  platform: LESSON_PLATFORM,
  startTimeMs: lessons.startTimeMs,
  endTimeMs: lessons.endTimeMs,
  localDate: lessons.localDate,
  status: lessons.status,
  isCharged: lessons.isCharged,
  ...LESSON_PRICING_COLUMNS,
});

/** Projects the remaining credit onto each student's scheduled lessons, including those before the period. */
async function estimateCredits(
  handle: DatabaseHandle,
  scheduledLessons: { studentId: string; startTimeMs: number }[],
): Promise<Map<string, CreditAllocation>> {
  const usages = await listPackageUsages(handle, {
    studentIds: scheduledLessons.map((lesson) => lesson.studentId),
  });
  const openUsages = usages.filter((usage) => countRemainingCredits(usage) > 0);
  const lastStartTimeMs = scheduledLessons.reduce(
    (timeMs, lesson) => Math.max(timeMs, lesson.startTimeMs),
    0,
  );
  const candidates = await handle
    .select({ lesson: CREDIT_CANDIDATE })
    .from(lessons)
    .where(
      and(
        inArray(
          lessons.studentId,
          openUsages.map((usage) => usage.studentId),
        ),
        eq(lessons.status, 'scheduled'),
        lte(lessons.startTimeMs, lastStartTimeMs),
      ),
    )
    .orderBy(asc(lessons.startTimeMs));
  return allocateCredits(openUsages, candidates.map((row) => row.lesson).filter(canUsePackageCredit));
}

/** The scheduled and charged lessons that match `condition`, in chronological order. */
export async function selectEarningsLessons(
  handle: DatabaseHandle,
  { condition, nowMs }: { condition: SQL | undefined; nowMs: number },
): Promise<EarningsLesson[]> {
  const rows = await handle
    .select({ lesson: PRICED_LESSON })
    .from(lessons)
    .innerJoin(students, eq(students.id, lessons.studentId))
    .leftJoin(priceRecords, matchEffectivePrice(lessons.studentId, lessons.localDate))
    .where(condition)
    .orderBy(asc(lessons.localDate), asc(lessons.startTimeMs));
  const estimates = await estimateCredits(
    handle,
    rows.map((row) => row.lesson).filter((lesson) => lesson.status === 'scheduled'),
  );

  return rows.flatMap(({ lesson }) => {
    const category = getEarningsCategory(lesson, nowMs);
    if (category === null) return [];
    const estimate = estimates.get(lesson.id);
    const amount = calculateLessonAmount(
      estimate
        ? {
            ...lesson,
            packageShareMinorUnits: estimate.shareMinorUnits,
            packageCurrencyCode: estimate.currencyCode,
          }
        : lesson,
    );
    const { id, studentId, studentName, platform, startTimeMs, endTimeMs, localDate, status } = lesson;
    return {
      id,
      studentId,
      studentName,
      platform,
      startTimeMs,
      endTimeMs,
      localDate,
      status,
      category,
      amount,
    };
  });
}

export function listEarningsLessons(
  handle: DatabaseHandle,
  { startDate, endDate, nowMs }: EarningsParameters,
): Promise<EarningsLesson[]> {
  return selectEarningsLessons(handle, { condition: between(lessons.localDate, startDate, endDate), nowMs });
}

/** The net earned in a period is `currencies[index].earned.netMinorUnits`. */
export async function getEarnings(handle: DatabaseHandle, parameters: EarningsParameters): Promise<Earnings> {
  return calculateEarnings(await listEarningsLessons(handle, parameters));
}
