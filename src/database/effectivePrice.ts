import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { LocalDate } from '../domain/localDate';
import { priceRecords } from './schema/money';

/** A join condition for `priceRecords` that selects the student's record in force on `date`. */
export function matchEffectivePrice(studentId: SQLWrapper | string, date: SQLWrapper | LocalDate): SQL {
  return sql`${priceRecords}.rowid = (
    select candidate.rowid from price_records candidate
    where candidate.student_id = ${studentId}
      and (candidate.effective_from_date is null or candidate.effective_from_date <= ${date})
    order by candidate.effective_from_date desc, candidate.rowid desc limit 1
  )`;
}
