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

// A student often takes a lesson or two on account before buying the package that covers them.
const MAX_LESSON_COUNT_AWAITING_RENEWAL = 3;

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

/** The students with no credit who have paid for a lesson separately, or taken several, since their last credit. */
export async function listPerLessonStudentIds(
  handle: DatabaseHandle,
  balances: PackageBalance[],
): Promise<string[]> {
  const studentIds = balances
    .filter((balance) => balance.remainingLessonCount === 0)
    .map((balance) => balance.studentId);
  if (studentIds.length === 0) return [];
  const rows = await handle.values<[string]>(sql`
    select students.id from students
    join lessons indexed by lessons_by_student on lessons.student_id = students.id and lessons.start_time_ms > coalesce((
      select start_time_ms from lessons credited
      where credited.student_id = students.id and credited.package_id is not null
      order by start_time_ms desc limit 1
    ), 0)
    where students.id in ${studentIds} and is_charged and override_price_minor_units is null
      and local_date >= (select max(purchase_date) from packages where packages.student_id = students.id)
    group by students.id
    having count(paid_at_ms) > 0 or count(*) > ${MAX_LESSON_COUNT_AWAITING_RENEWAL}
  `);
  return rows.map(([studentId]) => studentId);
}

/** A student who has never had a package, or who has no credit and now pays per lesson, has no entry. */
export async function listPackageBalances(
  handle: DatabaseHandle,
  parameters: { studentIds: string[] },
): Promise<PackageBalance[]> {
  const balances = calculatePackageBalances(await listPackageUsages(handle, parameters));
  const perLessonStudentIds = await listPerLessonStudentIds(handle, balances);
  return balances.filter((balance) => !perLessonStudentIds.includes(balance.studentId));
}

/**
 * Call this after a student's credit changes. A stored time is kept for as long as renewal is due, even after
 * it has passed, so that the reminder fires once.
 */
export async function refreshRenewalReminder(
  handle: DatabaseHandle,
  { studentId, nowMs }: { studentId: string; nowMs: number },
): Promise<void> {
  // Credit alone decides, because a payment changes listPackageBalances without a call to this function.
  const [balance] = calculatePackageBalances(await listPackageUsages(handle, { studentIds: [studentId] }));
  const renewalReminderTimeMs = balance?.isRenewalDue
    ? sql`coalesce(${students.renewalReminderTimeMs}, ${getRenewalReminderTime(nowMs)})`
    : null;
  await handle.update(students).set({ renewalReminderTimeMs }).where(eq(students.id, studentId));
}
