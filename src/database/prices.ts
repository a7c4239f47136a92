import { and, desc, eq, sql } from 'drizzle-orm';
import type { LocalDate } from '../domain/localDate';
import {
  areTermsEqual,
  findEffectivePrice,
  getDefaultEffectiveDate,
  type DatedPriceTerms,
  type PriceTerms,
} from '../domain/priceHistory';
import type { DatabaseHandle } from './Database';
import { priceRecords, type PriceRecord } from './schema/money';

/** Newest first. */
export async function listPriceRecords(
  handle: DatabaseHandle,
  { studentId }: { studentId: string },
): Promise<PriceRecord[]> {
  return handle
    .select()
    .from(priceRecords)
    .where(eq(priceRecords.studentId, studentId))
    .orderBy(desc(priceRecords.effectiveFromDate), sql`rowid desc`);
}

export async function findCurrentPrice(
  handle: DatabaseHandle,
  { studentId, todayDate }: { studentId: string; todayDate: LocalDate },
): Promise<PriceRecord | null> {
  return findEffectivePrice(await listPriceRecords(handle, { studentId }), todayDate) ?? null;
}

export async function deletePriceRecord(
  handle: DatabaseHandle,
  { priceRecordId }: { priceRecordId: string },
): Promise<void> {
  await handle.delete(priceRecords).where(eq(priceRecords.id, priceRecordId));
}

/** Adds a record, or corrects `priceRecordId`. It replaces the student's record with the same effective date. */
export async function savePriceRecord(
  handle: DatabaseHandle,
  { studentId, priceRecordId, price }: { studentId: string; priceRecordId?: string; price: DatedPriceTerms },
): Promise<void> {
  if (priceRecordId !== undefined) await deletePriceRecord(handle, { priceRecordId });
  await handle
    .delete(priceRecords)
    .where(
      and(
        eq(priceRecords.studentId, studentId),
        sql`${priceRecords.effectiveFromDate} is ${price.effectiveFromDate}`,
      ),
    );
  await handle.insert(priceRecords).values({ ...price, id: priceRecordId, studentId });
}

/** Makes `terms` the student's price from the default date. Writes nothing when they are already in force. */
export async function saveCurrentPrice(
  handle: DatabaseHandle,
  { studentId, terms, todayDate }: { studentId: string; terms: PriceTerms; todayDate: LocalDate },
): Promise<void> {
  const history = await listPriceRecords(handle, { studentId });
  const currentPrice = findEffectivePrice(history, todayDate);
  if (currentPrice && areTermsEqual(currentPrice, terms)) return;
  const effectiveFromDate = getDefaultEffectiveDate(history, todayDate);
  await savePriceRecord(handle, { studentId, price: { ...terms, effectiveFromDate } });
}
