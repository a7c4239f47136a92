import { addLocalDays, toLocalDate, toTimeMs, type LocalDate } from './localDate';

const RENEWAL_REMINDER_MINUTE_OF_DAY = 9 * 60;

export interface PackageUsage {
  id: string;
  studentId: string;
  lessonCount: number;
  initialUsedCount: number;
  priceMinorUnits: number;
  currencyCode: string;
  purchaseDate: LocalDate;
  paidAtMs: number | null;
  renewalThreshold: number;
  /** The lessons that refer to the package, and the sum of their stored shares. */
  linkedLessonCount: number;
  linkedShareMinorUnits: number;
}

export interface CreditAllocation {
  packageId: string;
  shareMinorUnits: number;
  currencyCode: string;
}

export interface PackageBalance {
  studentId: string;
  /** Across all of the student's packages. */
  remainingLessonCount: number;
  isRenewalDue: boolean;
}

export function countRemainingCredits(usage: PackageUsage): number {
  return Math.max(usage.lessonCount - usage.initialUsedCount - usage.linkedLessonCount, 0);
}

/** The part of the price that no credit has consumed. Initially used credits consume the first shares. */
export function calculateRemainingValue(usage: PackageUsage): number {
  const { priceMinorUnits, lessonCount, initialUsedCount } = usage;
  const initialShareMinorUnits =
    Math.floor(priceMinorUnits / lessonCount) * initialUsedCount +
    Math.min(priceMinorUnits % lessonCount, initialUsedCount);
  return priceMinorUnits - initialShareMinorUnits - usage.linkedShareMinorUnits;
}

/**
 * Dividing the remaining value by the remaining credits makes the shares sum to the price, in whichever order
 * credits are returned and used again.
 */
function calculateNextShare(usage: PackageUsage): number {
  return Math.ceil(calculateRemainingValue(usage) / countRemainingCredits(usage));
}

/** Records one used credit in `usage`. */
export function consumeCredit(
  usage: PackageUsage,
  shareMinorUnits = calculateNextShare(usage),
): CreditAllocation {
  usage.linkedLessonCount += 1;
  usage.linkedShareMinorUnits += shareMinorUnits;
  return { packageId: usage.id, shareMinorUnits, currencyCode: usage.currencyCode };
}

/** Maps lesson ids to credits. `usages` and `lessons` must be ordered oldest first, and are not modified. */
export function allocateCredits(
  usages: PackageUsage[],
  lessons: { id: string; studentId: string; localDate: LocalDate }[],
): Map<string, CreditAllocation> {
  const openUsages = usages
    .filter((usage) => countRemainingCredits(usage) > 0)
    .map((usage) => ({ ...usage }));
  const allocations = new Map<string, CreditAllocation>();
  for (const { id, studentId, localDate } of lessons) {
    const oldestUsage = openUsages.find(
      (usage) =>
        usage.studentId === studentId && usage.purchaseDate <= localDate && countRemainingCredits(usage) > 0,
    );
    if (oldestUsage) allocations.set(id, consumeCredit(oldestUsage));
  }
  return allocations;
}

/** `usages` must be ordered oldest first. The threshold of a student's newest package applies. */
export function calculatePackageBalances(usages: PackageUsage[]): PackageBalance[] {
  const balances = new Map<string, PackageBalance>();
  for (const usage of usages) {
    const { studentId, renewalThreshold } = usage;
    const remainingLessonCount =
      (balances.get(studentId)?.remainingLessonCount ?? 0) + countRemainingCredits(usage);
    balances.set(studentId, {
      studentId,
      remainingLessonCount,
      isRenewalDue: remainingLessonCount <= renewalThreshold,
    });
  }
  return [...balances.values()];
}

/** The first 09:00 after `nowMs`. */
export function getRenewalReminderTime(nowMs: number): number {
  const todayDate = toLocalDate(nowMs);
  const todayTimeMs = toTimeMs(todayDate, RENEWAL_REMINDER_MINUTE_OF_DAY);
  return todayTimeMs > nowMs
    ? todayTimeMs
    : toTimeMs(addLocalDays(todayDate, 1), RENEWAL_REMINDER_MINUTE_OF_DAY);
}
