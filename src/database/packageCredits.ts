import { and, asc, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import { canUsePackageCredit } from '../domain/lessonCharge';
import { allocateCredits, type CreditAllocation } from '../domain/packageCredit';
import type { DatabaseHandle } from './Database';
import { listPackageUsages, refreshRenewalReminder } from './packageBalances';
import { packColumns } from './packColumns';
import { lessons, type Lesson } from './schema/lessons';

/** The fields that decide whether a lesson can use a credit, and which one. */
export const CREDIT_CANDIDATE = packColumns<
  Pick<Lesson, 'id' | 'studentId' | 'localDate' | 'paidAtMs' | 'overridePriceMinorUnits'>
>({
  id: lessons.id,
  studentId: lessons.studentId,
  localDate: lessons.localDate,
  paidAtMs: lessons.paidAtMs,
  overridePriceMinorUnits: lessons.overridePriceMinorUnits,
});

interface CreditParameters {
  lessonIds: string[];
  nowMs: number;
}

async function refreshRenewalReminders(
  handle: DatabaseHandle,
  changedLessons: { studentId: string }[],
  nowMs: number,
): Promise<void> {
  for (const studentId of new Set(changedLessons.map((lesson) => lesson.studentId)))
    await refreshRenewalReminder(handle, { studentId, nowMs });
}

export async function storeCreditAllocation(
  handle: DatabaseHandle,
  { lessonId, allocation }: { lessonId: string; allocation: CreditAllocation },
): Promise<void> {
  await handle
    .update(lessons)
    .set({ packageId: allocation.packageId, packageShareMinorUnits: allocation.shareMinorUnits })
    .where(eq(lessons.id, lessonId));
}

/** Links each of the charged lessons that has no package to the oldest package that can pay for it. */
export async function assignPackageCredits(
  handle: DatabaseHandle,
  { lessonIds, nowMs }: CreditParameters,
): Promise<void> {
  const chargedLessons = await handle
    .select({ lesson: CREDIT_CANDIDATE })
    .from(lessons)
    .where(and(inArray(lessons.id, lessonIds), eq(lessons.isCharged, true), isNull(lessons.packageId)))
    .orderBy(asc(lessons.startTimeMs));
  const candidates = chargedLessons.map((row) => row.lesson).filter(canUsePackageCredit);
  const usages = await listPackageUsages(handle, {
    studentIds: candidates.map((lesson) => lesson.studentId),
  });
  const allocations = allocateCredits(usages, candidates);

  for (const [lessonId, allocation] of allocations)
    await storeCreditAllocation(handle, { lessonId, allocation });
  await refreshRenewalReminders(
    handle,
    candidates.filter((lesson) => allocations.has(lesson.id)),
    nowMs,
  );
}

/** Returns the lessons' credits to their packages. Call it before a lesson is deleted or changes student. */
export async function releasePackageCredits(
  handle: DatabaseHandle,
  { lessonIds, nowMs }: CreditParameters,
): Promise<void> {
  const releasedLessons = await handle
    .update(lessons)
    .set({ packageId: null, packageShareMinorUnits: null })
    .where(and(inArray(lessons.id, lessonIds), isNotNull(lessons.packageId)))
    .returning({ studentId: lessons.studentId });
  await refreshRenewalReminders(handle, releasedLessons, nowMs);
}
