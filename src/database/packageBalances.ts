import { asc, eq, inArray, sql } from 'drizzle-orm';
import {
  calculatePackageBalances,
  getRenewalReminderTime,
  type PackageBalance,
  type PackageUsage,
} from '../domain/packageCredit';
import type { DatabaseHandle } from './Database';
import { packColumns } from './packColumns';
import { packages } from './schema/money';
import { students } from './schema/students';

export type { PackageBalance };

const PACKAGE_USAGE = packColumns<PackageUsage>({
  id: packages.id,
  studentId: packages.studentId,
  lessonCount: packages.lessonCount,
  initialUsedCount: packages.initialUsedCount,
  priceMinorUnits: packages.priceMinorUnits,
  currencyCode: packages.currencyCode,
  purchaseDate: packages.purchaseDate,
  paidAtMs: packages.paidAtMs,
  renewalThreshold: packages.renewalThreshold,
  linkedLessonCount: sql`(select count(*) from lessons where package_id = packages.id)`,
  linkedShareMinorUnits: sql`(select coalesce(sum(package_share_minor_units), 0) from lessons where package_id = packages.id)`,
});

/** Oldest first, which is the order of use. */
export async function listPackageUsages(
  handle: DatabaseHandle,
  { studentIds }: { studentIds: string[] },
): Promise<PackageUsage[]> {
  const rows = await handle
    .select({ usage: PACKAGE_USAGE })
    .from(packages)
    .where(inArray(packages.studentId, [...new Set(studentIds)]))
    .orderBy(asc(packages.purchaseDate), sql`packages.rowid`);
  return rows.map((row) => row.usage);
}

/** A student who has never had a package has no entry. */
export async function listPackageBalances(
  handle: DatabaseHandle,
  parameters: { studentIds: string[] },
): Promise<PackageBalance[]> {
  return calculatePackageBalances(await listPackageUsages(handle, parameters));
}

/**
 * Call this after a student's credit changes. A stored time is kept for as long as renewal is due, even after
 * it has passed, so that the reminder fires once.
 */
export async function refreshRenewalReminder(
  handle: DatabaseHandle,
  { studentId, nowMs }: { studentId: string; nowMs: number },
): Promise<void> {
  const [balance] = await listPackageBalances(handle, { studentIds: [studentId] });
  const renewalReminderTimeMs = balance?.isRenewalDue
    ? sql`coalesce(${students.renewalReminderTimeMs}, ${getRenewalReminderTime(nowMs)})`
    : null;
  await handle.update(students).set({ renewalReminderTimeMs }).where(eq(students.id, studentId));
}
