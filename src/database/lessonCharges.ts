import { and, eq, inArray } from 'drizzle-orm';
import type { LessonPricing } from '../domain/lessonAmount';
import { canUsePackageCredit } from '../domain/lessonCharge';
import type { LocalDate } from '../domain/localDate';
import { allocateCredits, calculatePackageBalances } from '../domain/packageCredit';
import type { TeachingPlatform } from '../domain/platform';
import type { DatabaseHandle } from './Database';
import { matchEffectivePrice } from './effectivePrice';
import { LESSON_PLATFORM, LESSON_PRICING_COLUMNS } from './lessonPricing';
import { listPackageUsages } from './packageBalances';
import { assignPackageCredits, releasePackageCredits } from './packageCredits';
import { lessons } from './schema/lessons';
import { priceRecords } from './schema/money';
import { students } from './schema/students';

/** How a lesson is paid, or would be if it were charged. */
export interface LessonCharge extends LessonPricing {
  id: string;
  studentId: string;
  studentName: string;
  localDate: LocalDate;
  platform: TeachingPlatform;
  isCharged: boolean;
  isTrial: boolean;
  confirmedAtMs: number | null;
  paidAtMs: number | null;
  /** The student's credit once this lesson is charged. null when the lesson uses no package. */
  remainingCreditCount: number | null;
}

export interface PriceOverride {
  isTrial: boolean;
  priceMinorUnits: number;
  currencyCode: string;
  commissionBasisPoints: number;
}

export async function findLessonCharge(
  handle: DatabaseHandle,
  { lessonId }: { lessonId: string },
): Promise<LessonCharge | null> {
  const [lesson] = await handle
    .select({
      id: lessons.id,
      studentId: lessons.studentId,
      studentName: students.name,
      localDate: lessons.localDate,
      platform: LESSON_PLATFORM,
      isCharged: lessons.isCharged,
      isTrial: lessons.isTrial,
      confirmedAtMs: lessons.confirmedAtMs,
      paidAtMs: lessons.paidAtMs,
      ...LESSON_PRICING_COLUMNS,
    })
    .from(lessons)
    .innerJoin(students, eq(students.id, lessons.studentId))
    .leftJoin(priceRecords, matchEffectivePrice(lessons.studentId, lessons.localDate))
    .where(eq(lessons.id, lessonId));
  if (!lesson) return null;

  const usages = await listPackageUsages(handle, { studentIds: [lesson.studentId] });
  const creditCount = calculatePackageBalances(usages)[0]?.remainingLessonCount ?? 0;
  if (lesson.packageShareMinorUnits !== null) return { ...lesson, remainingCreditCount: creditCount };
  const wouldUseCredit =
    !lesson.isCharged && canUsePackageCredit(lesson) && allocateCredits(usages, [lesson]).size > 0;
  return { ...lesson, remainingCreditCount: wouldUseCredit ? creditCount - 1 : null };
}

/** An override returns the lesson's package credit. A null `override` restores the usual price and credit. */
export async function setLessonPrice(
  handle: DatabaseHandle,
  { lessonId, override, nowMs }: { lessonId: string; override: PriceOverride | null; nowMs: number },
): Promise<void> {
  await handle
    .update(lessons)
    .set({
      isTrial: override?.isTrial ?? false,
      overridePriceMinorUnits: override?.priceMinorUnits ?? null,
      overrideCurrencyCode: override?.currencyCode ?? null,
      overrideCommissionBasisPoints: override?.commissionBasisPoints ?? null,
    })
    .where(eq(lessons.id, lessonId));
  const updateCredits = override ? releasePackageCredits : assignPackageCredits;
  await updateCredits(handle, { lessonIds: [lessonId], nowMs });
}

export async function filterScheduledLessonIds(
  handle: DatabaseHandle,
  { lessonIds }: { lessonIds: string[] },
): Promise<string[]> {
  const rows = await handle
    .select({ id: lessons.id })
    .from(lessons)
    .where(and(inArray(lessons.id, lessonIds), eq(lessons.status, 'scheduled')));
  return rows.map((row) => row.id);
}
