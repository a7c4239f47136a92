import { and, isNull, sql } from 'drizzle-orm';
import type { DateRange, LocalDate } from '../domain/localDate';
import type { PriceTerms } from '../domain/priceHistory';
import { sortByName } from '../domain/sortByName';
import type { DatabaseHandle } from './Database';
import { matchEffectivePrice } from './effectivePrice';
import { priceRecords } from './schema/money';
import { students } from './schema/students';

export interface UnpricedStudent {
  id: string;
  name: string;
  /** The platform and commission in force, or null when the student has no price record. */
  terms: PriceTerms | null;
}

/**
 * The active students who have never had a price or a package, in alphabetical order. A first price changes no
 * existing amount of theirs, so it needs no confirmation. `range` keeps only those with a lesson to price in it.
 */
export async function listUnpricedStudents(
  handle: DatabaseHandle,
  { todayDate, range }: { todayDate: LocalDate; range?: DateRange },
): Promise<UnpricedStudent[]> {
  const rows = await handle
    .select({
      id: students.id,
      name: students.name,
      terms: {
        platform: priceRecords.platform,
        priceMinorUnits: priceRecords.priceMinorUnits,
        currencyCode: priceRecords.currencyCode,
        commissionBasisPoints: priceRecords.commissionBasisPoints,
      },
    })
    .from(students)
    .leftJoin(priceRecords, matchEffectivePrice(students.id, todayDate))
    .where(
      and(
        isNull(students.archivedAtMs),
        sql`students.id not in (
          select student_id from price_records where price_minor_units is not null
          union select student_id from packages
        )`,
        range &&
          sql`students.id in (
            select student_id from lessons
            where local_date between ${range.startDate} and ${range.endDate}
              and (is_charged or status = 'scheduled') and override_price_minor_units is null
          )`,
      ),
    );
  return sortByName(rows);
}
