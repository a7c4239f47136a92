import type { LocalDate } from './localDate';
import type { TeachingPlatform } from './platform';

export interface PriceTerms {
  platform: TeachingPlatform;
  priceMinorUnits: number | null;
  currencyCode: string;
  commissionBasisPoints: number;
}

export interface DatedPriceTerms extends PriceTerms {
  /** null applies the terms from the student's first lesson. */
  effectiveFromDate: LocalDate | null;
}

/** `history` must be ordered newest first. */
export function findEffectivePrice<Price extends DatedPriceTerms>(
  history: Price[],
  date: LocalDate,
): Price | undefined {
  return history.find(({ effectiveFromDate }) => effectiveFromDate === null || effectiveFromDate <= date);
}

/** A first price replaces the unpriced record in force or applies from the first lesson. A later one starts today. */
export function getDefaultEffectiveDate(history: DatedPriceTerms[], todayDate: LocalDate): LocalDate | null {
  if (history.some((price) => price.priceMinorUnits !== null)) return todayDate;
  return findEffectivePrice(history, todayDate)?.effectiveFromDate ?? null;
}

export function areTermsEqual(first: PriceTerms, second: PriceTerms): boolean {
  return (
    first.platform === second.platform &&
    first.priceMinorUnits === second.priceMinorUnits &&
    first.currencyCode === second.currencyCode &&
    first.commissionBasisPoints === second.commissionBasisPoints
  );
}
