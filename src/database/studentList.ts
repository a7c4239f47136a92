import { inArray, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { Money } from '../domain/currency';
import { toLocalDate, type LocalDate } from '../domain/localDate';
import type { TeachingPlatform } from '../domain/platform';
import { sortByName } from '../domain/sortByName';
import { listAtRiskStudentIds, type RiskParameters } from './atRisk';
import { LATEST_BOOKING_DATE, selectNextLessonStart } from './bookedLessons';
import type { DatabaseHandle } from './Database';
import { matchEffectivePrice } from './effectivePrice';
import { listPackageBalances, type PackageBalance } from './packageBalances';
import { priceRecords } from './schema/money';
import { students } from './schema/students';
import { countActiveStudents } from './students';
import { listUnpaidBalances } from './unpaid';

export const STUDENT_FILTERS = ['active', 'atRisk', 'archived'] as const;
export type StudentFilter = (typeof STUDENT_FILTERS)[number];

export interface StudentListItem {
  id: string;
  name: string;
  platform: TeachingPlatform | null;
  /** In the past while the lesson is in progress. */
  nextLessonStartMs: number | null;
  latestBookingDate: LocalDate | null;
  isAtRisk: boolean;
  packageBalance: PackageBalance | undefined;
  /** One per currency. */
  unpaidAmounts: Money[];
}

export interface StudentList {
  filter: StudentFilter;
  counts: Record<StudentFilter, number>;
  /** Alphabetical. */
  items: StudentListItem[];
}

function matchFilter(filter: StudentFilter, atRiskStudentIds: string[]): SQL {
  if (filter === 'atRisk') return inArray(students.id, atRiskStudentIds);
  return filter === 'active' ? isNull(students.archivedAtMs) : isNotNull(students.archivedAtMs);
}

export async function getStudentList(
  handle: DatabaseHandle,
  { filter, nowMs, thresholdDays }: RiskParameters & { filter: StudentFilter },
): Promise<StudentList> {
  const atRiskStudentIds = await listAtRiskStudentIds(handle, { nowMs, thresholdDays });
  const rows = await handle
    .select({
      id: students.id,
      name: students.name,
      platform: priceRecords.platform,
      nextLessonStartMs: selectNextLessonStart(nowMs),
      latestBookingDate: sql<LocalDate | null>`${LATEST_BOOKING_DATE}`,
    })
    .from(students)
    .leftJoin(priceRecords, matchEffectivePrice(students.id, toLocalDate(nowMs)))
    .where(matchFilter(filter, atRiskStudentIds));
  const packageBalances = await listPackageBalances(handle, { studentIds: rows.map(({ id }) => id) });
  const unpaidBalances = await listUnpaidBalances(handle);

  return {
    filter,
    counts: {
      active: await countActiveStudents(handle),
      atRisk: atRiskStudentIds.length,
      archived: await handle.$count(students, isNotNull(students.archivedAtMs)),
    },
    items: sortByName(rows).map((row) => ({
      ...row,
      isAtRisk: atRiskStudentIds.includes(row.id),
      packageBalance: packageBalances.find(({ studentId }) => studentId === row.id),
      unpaidAmounts: unpaidBalances.filter(({ studentId }) => studentId === row.id),
    })),
  };
}
