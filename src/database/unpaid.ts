import { and, asc, count, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import type { Money } from '../domain/currency';
import { calculateLessonAmount, type LessonPricing } from '../domain/lessonAmount';
import type { LessonStatus } from '../domain/lessonStatus';
import type { LocalDate } from '../domain/localDate';
import { sumByCurrency } from '../domain/sumByCurrency';
import type { DatabaseHandle } from './Database';
import { matchEffectivePrice } from './effectivePrice';
import { LESSON_PLATFORM, LESSON_PRICING_COLUMNS } from './lessonPricing';
import { packColumns } from './packColumns';
import { lessons } from './schema/lessons';
import { packages, priceRecords } from './schema/money';
import { students } from './schema/students';

interface UnpaidItemBase {
  id: string;
  studentId: string;
  studentName: string;
  date: LocalDate;
}

export interface UnpaidLesson extends UnpaidItemBase {
  kind: 'lesson';
  status: LessonStatus;
  startTimeMs: number;
  hasOwnPrice: boolean;
  /** The gross amount, or null when the lesson has no price. */
  amount: Money | null;
}

export interface UnpaidPackage extends UnpaidItemBase {
  kind: 'package';
  lessonCount: number;
  amount: Money;
}

export type UnpaidItem = UnpaidLesson | UnpaidPackage;

export interface UnpaidCounts {
  lessonCount: number;
  packageCount: number;
}

export interface UnpaidGroup extends UnpaidCounts {
  studentId: string;
  /** The gross of the whole group, or null when its lessons have no price. */
  amount: Money | null;
}

/** What one student owes in one currency. */
export interface UnpaidBalance extends Money, UnpaidCounts {
  studentId: string;
}

export interface UnpaidStatement {
  /** Oldest first. Lessons with no price are omitted. */
  items: (UnpaidItem & { amount: Money })[];
  /** One per currency. */
  totals: Money[];
}

const LESSON_PRICING = packColumns<LessonPricing>(LESSON_PRICING_COLUMNS);

// Excludes students who have only ever been on a platform, so that their lessons are not read.
const PRIVATE_STUDENT_IDS = sql`(
  select student_id from price_records where platform = 'private'
  union select id from students
  where id not in (select student_id from price_records where effective_from_date is null)
)`;

const NO_LIMIT = -1;

// A lesson whose price is zero is not owed.
const IS_OWED = sql`coalesce(lessons.override_price_minor_units, price_records.price_minor_units) is not 0`;

// Without INDEXED BY, SQLite chooses the package index, where most rows are null.
function matchUnpaidLessons(studentId?: string): SQL {
  const studentIds = studentId === undefined ? PRIVATE_STUDENT_IDS : sql`(${studentId})`;
  return sql`${LESSON_PLATFORM} = 'private' and ${IS_OWED} and lessons.rowid in (
    select rowid from lessons indexed by lessons_unpaid
    where student_id in ${studentIds} and is_charged = 1 and paid_at_ms is null and package_id is null
  )`;
}

function getGrossAmount(pricing: LessonPricing): Money | null {
  const amount = calculateLessonAmount(pricing);
  return amount && { amountMinorUnits: amount.grossMinorUnits, currencyCode: amount.currencyCode };
}

/** Oldest first. */
export async function listUnpaidLessons(
  handle: DatabaseHandle,
  { studentId, limit = NO_LIMIT }: { studentId?: string; limit?: number },
): Promise<UnpaidLesson[]> {
  const rows = await handle
    .select({
      lesson: {
        id: lessons.id,
        studentId: lessons.studentId,
        date: lessons.localDate,
        status: lessons.status,
        startTimeMs: lessons.startTimeMs,
      },
      studentName: students.name,
      pricing: LESSON_PRICING,
    })
    .from(lessons)
    .innerJoin(students, eq(students.id, lessons.studentId))
    .leftJoin(priceRecords, matchEffectivePrice(lessons.studentId, lessons.localDate))
    .where(matchUnpaidLessons(studentId))
    .orderBy(asc(lessons.startTimeMs))
    .limit(limit);
  return rows.map((row): UnpaidLesson => ({
    ...row.lesson,
    kind: 'lesson',
    studentName: row.studentName,
    hasOwnPrice: row.pricing.overridePriceMinorUnits !== null,
    amount: getGrossAmount(row.pricing),
  }));
}

async function listUnpaidPackages(handle: DatabaseHandle, studentId?: string): Promise<UnpaidPackage[]> {
  const rows = await handle
    .select({
      id: packages.id,
      studentId: packages.studentId,
      studentName: students.name,
      date: packages.purchaseDate,
      lessonCount: packages.lessonCount,
      amount: { amountMinorUnits: packages.priceMinorUnits, currencyCode: packages.currencyCode },
    })
    .from(packages)
    .innerJoin(students, eq(students.id, packages.studentId))
    .where(
      and(
        isNull(packages.paidAtMs),
        gt(packages.priceMinorUnits, 0),
        studentId === undefined ? undefined : eq(packages.studentId, studentId),
      ),
    )
    .orderBy(asc(packages.purchaseDate));
  return rows.map((row) => ({ ...row, kind: 'package' }));
}

/** Oldest first. Omit `studentId` for all students, archived ones included. */
export async function listUnpaidItems(
  handle: DatabaseHandle,
  { studentId, limit }: { studentId?: string; limit?: number } = {},
): Promise<UnpaidItem[]> {
  const items = [
    ...(await listUnpaidPackages(handle, studentId)),
    ...(await listUnpaidLessons(handle, { studentId, limit })),
  ];
  return items
    .sort((first, second) => Number(first.date > second.date) - Number(first.date < second.date))
    .slice(0, limit);
}

export async function getUnpaidStatement(
  handle: DatabaseHandle,
  { studentId }: { studentId: string },
): Promise<UnpaidStatement> {
  const items = (await listUnpaidItems(handle, { studentId })).filter(
    (item): item is UnpaidItem & { amount: Money } => item.amount !== null,
  );
  return { items, totals: sumByCurrency(items.map((item) => item.amount)) };
}

/**
 * One group per unpaid package, and per set of lessons with equal pricing, which are counted in SQL and priced once.
 * Omit `studentId` for all students, archived ones included.
 */
export async function listUnpaidGroups(
  handle: DatabaseHandle,
  { studentId }: { studentId?: string } = {},
): Promise<UnpaidGroup[]> {
  const rows = await handle
    .select({ studentId: lessons.studentId, lessonCount: count(), pricing: LESSON_PRICING })
    .from(lessons)
    .leftJoin(priceRecords, matchEffectivePrice(lessons.studentId, lessons.localDate))
    .where(matchUnpaidLessons(studentId))
    .groupBy(
      lessons.studentId,
      priceRecords.id,
      lessons.overridePriceMinorUnits,
      lessons.overrideCurrencyCode,
    );
  const lessonGroups = rows.map(({ pricing, ...row }) => {
    const price = getGrossAmount(pricing);
    const amount = price && { ...price, amountMinorUnits: price.amountMinorUnits * row.lessonCount };
    return { ...row, amount, packageCount: 0 };
  });
  const packageGroups = (await listUnpaidPackages(handle, studentId)).map((item) => ({
    studentId: item.studentId,
    amount: item.amount,
    lessonCount: 0,
    packageCount: 1,
  }));
  return [...lessonGroups, ...packageGroups];
}

/** One entry per student and currency. Lessons with no price are omitted. */
export async function listUnpaidBalances(handle: DatabaseHandle): Promise<UnpaidBalance[]> {
  const balances = new Map<string, UnpaidBalance>();
  for (const { amount, ...group } of await listUnpaidGroups(handle)) {
    if (!amount) continue;
    const key = `${group.studentId} ${amount.currencyCode}`;
    const balance = balances.get(key);
    if (balance) {
      balance.amountMinorUnits += amount.amountMinorUnits;
      balance.lessonCount += group.lessonCount;
      balance.packageCount += group.packageCount;
    } else balances.set(key, { ...group, ...amount });
  }
  return [...balances.values()];
}
