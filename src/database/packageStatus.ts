import type { DatabaseHandle } from './Database';
import { listPerLessonStudentIds } from './packageBalances';
import { findPackageOverview, type PackageOverview } from './packageOverview';

export interface PackageStatus extends PackageOverview {
  /** The student has used all of their credit and no longer buys packages. */
  isPayingPerLesson: boolean;
}

/** Returns null when the student has never had a package. */
export async function findPackageStatus(
  handle: DatabaseHandle,
  { studentId }: { studentId: string },
): Promise<PackageStatus | null> {
  const overview = await findPackageOverview(handle, { studentId });
  if (!overview) return null;
  const perLessonStudentIds = await listPerLessonStudentIds(handle, [overview.balance]);
  return { ...overview, isPayingPerLesson: perLessonStudentIds.length > 0 };
}
