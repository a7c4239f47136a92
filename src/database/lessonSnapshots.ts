import { eq, inArray } from 'drizzle-orm';
import { calculateRemainingValue, consumeCredit, countRemainingCredits } from '../domain/packageCredit';
import type { DatabaseHandle } from './Database';
import { listPackageUsages, refreshRenewalReminder } from './packageBalances';
import { storeCreditAllocation } from './packageCredits';
import { lessons, type Lesson } from './schema/lessons';
import { students, type Student } from './schema/students';

const SNAPSHOT_COLUMNS = {
  id: lessons.id,
  status: lessons.status,
  confirmedAtMs: lessons.confirmedAtMs,
  isCharged: lessons.isCharged,
  isNoteResolved: lessons.isNoteResolved,
  paidAtMs: lessons.paidAtMs,
  packageId: lessons.packageId,
  packageShareMinorUnits: lessons.packageShareMinorUnits,
  isTrial: lessons.isTrial,
  overridePriceMinorUnits: lessons.overridePriceMinorUnits,
  overrideCurrencyCode: lessons.overrideCurrencyCode,
  overrideCommissionBasisPoints: lessons.overrideCommissionBasisPoints,
};

/** The state that Undo restores after a change of status, charge or price. */
export interface LessonSnapshot {
  lessons: Pick<Lesson, keyof typeof SNAPSHOT_COLUMNS>[];
  students: Pick<Student, 'id' | 'renewalReminderTimeMs'>[];
}

export async function createLessonSnapshot(
  handle: DatabaseHandle,
  { lessonIds }: { lessonIds: string[] },
): Promise<LessonSnapshot> {
  const condition = inArray(lessons.id, lessonIds);
  return {
    lessons: await handle.select(SNAPSHOT_COLUMNS).from(lessons).where(condition),
    students: await handle
      .selectDistinct({ id: students.id, renewalReminderTimeMs: students.renewalReminderTimeMs })
      .from(lessons)
      .innerJoin(students, eq(students.id, lessons.studentId))
      .where(condition),
  };
}

// A package may have changed since the snapshot, so a link is restored only within its credit and its price.
async function restorePackageLinks(handle: DatabaseHandle, snapshot: LessonSnapshot): Promise<void> {
  const usages = await listPackageUsages(handle, {
    studentIds: snapshot.students.map((student) => student.id),
  });
  for (const { id: lessonId, packageId, packageShareMinorUnits } of snapshot.lessons) {
    const usage = usages.find((candidate) => candidate.id === packageId);
    if (!usage || countRemainingCredits(usage) === 0) continue;
    const remainingMinorUnits = calculateRemainingValue(usage);
    const shareMinorUnits =
      countRemainingCredits(usage) === 1
        ? remainingMinorUnits
        : Math.min(packageShareMinorUnits ?? 0, remainingMinorUnits);
    await storeCreditAllocation(handle, { lessonId, allocation: consumeCredit(usage, shareMinorUnits) });
  }
}

export async function restoreLessonSnapshot(
  handle: DatabaseHandle,
  { snapshot, nowMs }: { snapshot: LessonSnapshot; nowMs: number },
): Promise<void> {
  for (const { id, ...values } of snapshot.lessons) {
    await handle
      .update(lessons)
      .set({ ...values, packageId: null, packageShareMinorUnits: null })
      .where(eq(lessons.id, id));
  }
  await restorePackageLinks(handle, snapshot);
  for (const { id, renewalReminderTimeMs } of snapshot.students) {
    await handle.update(students).set({ renewalReminderTimeMs }).where(eq(students.id, id));
    if (renewalReminderTimeMs !== null) await refreshRenewalReminder(handle, { studentId: id, nowMs });
  }
}
