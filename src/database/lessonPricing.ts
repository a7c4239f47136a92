import { sql } from 'drizzle-orm';
import type { TeachingPlatform } from '../domain/platform';
import { lessons } from './schema/lessons';
import { packages, priceRecords } from './schema/money';

/** The fields of LessonPricing. The query must join `priceRecords` with matchEffectivePrice. */
export const LESSON_PRICING_COLUMNS = {
  priceMinorUnits: priceRecords.priceMinorUnits,
  currencyCode: priceRecords.currencyCode,
  commissionBasisPoints: priceRecords.commissionBasisPoints,
  packageShareMinorUnits: lessons.packageShareMinorUnits,
  packageCurrencyCode: sql<
    string | null
  >`(select ${packages.currencyCode} from ${packages} where ${packages.id} = ${lessons.packageId})`,
  overridePriceMinorUnits: lessons.overridePriceMinorUnits,
  overrideCurrencyCode: lessons.overrideCurrencyCode,
  overrideCommissionBasisPoints: lessons.overrideCommissionBasisPoints,
};

/** A lesson with no price record in force is private. */
export const LESSON_PLATFORM = sql<TeachingPlatform>`coalesce(${priceRecords.platform}, 'private')`;
