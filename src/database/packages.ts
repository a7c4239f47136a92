import { asc, eq } from 'drizzle-orm';
import { consumeCredit, countRemainingCredits, type PackageUsage } from '../domain/packageCredit';
import type { DatabaseHandle } from './Database';
import { listPackageUsages, refreshRenewalReminder } from './packageBalances';
import { assignPackageCredits, storeCreditAllocation } from './packageCredits';
import { lessons } from './schema/lessons';
import { packages, type LessonPackage } from './schema/money';
import { students } from './schema/students';
import { listUnpaidLessons, type UnpaidLesson } from './unpaid';

export type PackageTerms = Omit<LessonPackage, 'id' | 'studentId' | 'createdAtMs'>;

export interface SavePackageParameters {
  studentId: string;
  /** Omitted for a new package. */
  packageId?: string;
  terms: PackageTerms;
  /** Links the oldest unpaid lessons to the package, for as long as it has credit. */
  shouldCoverUnpaid: boolean;
  nowMs: number;
}

/** The unpaid lessons that a package can cover, oldest first. */
export async function listCoverableLessons(
  handle: DatabaseHandle,
  { studentId }: { studentId: string },
): Promise<UnpaidLesson[]> {
  return (await listUnpaidLessons(handle, { studentId })).filter((lesson) => !lesson.hasOwnPrice);
}

async function listLinkedLessonIds(handle: DatabaseHandle, packageId: string): Promise<string[]> {
  const rows = await handle
    .select({ id: lessons.id })
    .from(lessons)
    .where(eq(lessons.packageId, packageId))
    .orderBy(asc(lessons.startTimeMs));
  return rows.map((row) => row.id);
}

async function getPackageUsage(
  handle: DatabaseHandle,
  studentId: string,
  packageId: string,
): Promise<PackageUsage> {
  const usages = await listPackageUsages(handle, { studentIds: [studentId] });
  const usage = usages.find((candidate) => candidate.id === packageId);
  if (!usage) throw new Error(`packageId ${packageId} does not exist for studentId ${studentId}`);
  return usage;
}

async function linkLessons(handle: DatabaseHandle, usage: PackageUsage, lessonIds: string[]): Promise<void> {
  for (const lessonId of lessonIds.slice(0, countRemainingCredits(usage)))
    await storeCreditAllocation(handle, { lessonId, allocation: consumeCredit(usage) });
}

async function createPackage(
  handle: DatabaseHandle,
  { studentId, terms, nowMs }: SavePackageParameters,
): Promise<string> {
  await handle.update(students).set({ renewalReminderTimeMs: null }).where(eq(students.id, studentId));
  const { id } = await handle
    .insert(packages)
    .values({ ...terms, studentId, createdAtMs: nowMs })
    .returning({ id: packages.id })
    .get();
  return id;
}

async function updatePackage(
  handle: DatabaseHandle,
  { studentId, packageId, terms }: SavePackageParameters & { packageId: string },
): Promise<string> {
  const previousUsage = await getPackageUsage(handle, studentId, packageId);
  const usedCount = terms.initialUsedCount + previousUsage.linkedLessonCount;
  if (terms.lessonCount < usedCount)
    throw new RangeError(`lessonCount ${terms.lessonCount} is less than the used credit count ${usedCount}`);
  await handle.update(packages).set(terms).where(eq(packages.id, packageId));

  const hasSameShares =
    terms.priceMinorUnits === previousUsage.priceMinorUnits &&
    terms.lessonCount === previousUsage.lessonCount &&
    terms.initialUsedCount === previousUsage.initialUsedCount;
  if (!hasSameShares) {
    const unlinkedUsage = { ...previousUsage, ...terms, linkedLessonCount: 0, linkedShareMinorUnits: 0 };
    await linkLessons(handle, unlinkedUsage, await listLinkedLessonIds(handle, packageId));
  }
  return packageId;
}

/** Returns the package's id. Editing the price or a count recalculates the shares of its lessons. */
export async function savePackage(
  handle: DatabaseHandle,
  parameters: SavePackageParameters,
): Promise<string> {
  const { studentId, shouldCoverUnpaid, nowMs } = parameters;
  const packageId =
    parameters.packageId === undefined
      ? await createPackage(handle, parameters)
      : await updatePackage(handle, { ...parameters, packageId: parameters.packageId });

  if (shouldCoverUnpaid) {
    const lessonIds = (await listCoverableLessons(handle, { studentId })).map((lesson) => lesson.id);
    await linkLessons(handle, await getPackageUsage(handle, studentId, packageId), lessonIds);
  }
  await refreshRenewalReminder(handle, { studentId, nowMs });
  return packageId;
}

/** Its lessons move to another package that can pay for them, or return to the student's usual price. */
export async function deletePackage(
  handle: DatabaseHandle,
  { studentId, packageId, nowMs }: { studentId: string; packageId: string; nowMs: number },
): Promise<void> {
  const lessonIds = await listLinkedLessonIds(handle, packageId);
  // Not releasePackageCredits, whose briefly returned credit would clear the renewal reminder and so repeat it.
  await handle
    .update(lessons)
    .set({ packageId: null, packageShareMinorUnits: null })
    .where(eq(lessons.packageId, packageId));
  await handle.delete(packages).where(eq(packages.id, packageId));
  await assignPackageCredits(handle, { lessonIds, nowMs });
  await refreshRenewalReminder(handle, { studentId, nowMs });
}
