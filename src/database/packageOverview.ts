import { asc, eq } from 'drizzle-orm';
import type { LessonStatus } from '../domain/lessonStatus';
import type { LocalDate } from '../domain/localDate';
import {
  calculatePackageBalances,
  countRemainingCredits,
  type PackageBalance,
  type PackageUsage,
} from '../domain/packageCredit';
import type { PriceTerms } from '../domain/priceHistory';
import type { DatabaseHandle } from './Database';
import { listPackageUsages, listPerLessonStudentIds } from './packageBalances';
import { listCoverableLessons } from './packages';
import { findCurrentPrice } from './prices';
import { lessons } from './schema/lessons';
import { findStudent } from './students';

export interface PackageOverview {
  balance: PackageBalance;
  /** The packages with credit in order of use, or the newest package when none has any. */
  currentPackages: PackageUsage[];
  /** Newest first. */
  pastPackages: PackageUsage[];
  /** The student has used all of their credit and no longer buys packages. */
  isPayingPerLesson: boolean;
}

export interface PackageLesson {
  id: string;
  localDate: LocalDate;
  status: LessonStatus;
}

export interface PackageFormData {
  studentName: string | undefined;
  /** Oldest first. */
  packages: PackageUsage[];
  currentPrice: PriceTerms | null;
  coverableLessonCount: number;
}

/** Returns null when the student has never had a package. */
export async function findPackageOverview(
  handle: DatabaseHandle,
  { studentId }: { studentId: string },
): Promise<PackageOverview | null> {
  const usages = await listPackageUsages(handle, { studentIds: [studentId] });
  const [balance] = calculatePackageBalances(usages);
  if (!balance) return null;
  const openPackages = usages.filter((usage) => countRemainingCredits(usage) > 0);
  const currentPackages = openPackages.length > 0 ? openPackages : usages.slice(-1);
  const pastPackages = usages.filter((usage) => !currentPackages.includes(usage)).reverse();
  const isPayingPerLesson = (await listPerLessonStudentIds(handle, [balance])).length > 0;
  return { balance, currentPackages, pastPackages, isPayingPerLesson };
}

/** Oldest first. */
export async function listPackageLessons(
  handle: DatabaseHandle,
  { packageId }: { packageId: string },
): Promise<PackageLesson[]> {
  return handle
    .select({ id: lessons.id, localDate: lessons.localDate, status: lessons.status })
    .from(lessons)
    .where(eq(lessons.packageId, packageId))
    .orderBy(asc(lessons.startTimeMs));
}

export async function getPackageFormData(
  handle: DatabaseHandle,
  { studentId, todayDate }: { studentId: string; todayDate: LocalDate },
): Promise<PackageFormData> {
  return {
    studentName: (await findStudent(handle, { studentId }))?.name,
    packages: await listPackageUsages(handle, { studentIds: [studentId] }),
    currentPrice: await findCurrentPrice(handle, { studentId, todayDate }),
    coverableLessonCount: (await listCoverableLessons(handle, { studentId })).length,
  };
}
