export const FULL_BASIS_POINTS = 10_000;

/** Everything that determines a lesson's amount. */
export interface LessonPricing {
  /** The first three fields come from the price record in force on the lesson's date, when there is one. */
  priceMinorUnits: number | null;
  currencyCode: string | null;
  commissionBasisPoints: number | null;
  packageShareMinorUnits: number | null;
  packageCurrencyCode: string | null;
  overridePriceMinorUnits: number | null;
  overrideCurrencyCode: string | null;
  overrideCommissionBasisPoints: number | null;
}

export interface LessonAmount {
  source: 'override' | 'package' | 'price';
  currencyCode: string;
  commissionBasisPoints: number;
  grossMinorUnits: number;
  commissionMinorUnits: number;
  netMinorUnits: number;
}

/** Rounds half up, in integer arithmetic. */
export function calculateNetAmount({
  priceMinorUnits,
  commissionBasisPoints,
}: {
  priceMinorUnits: number;
  commissionBasisPoints: number;
}): number {
  const scaledNet = priceMinorUnits * (FULL_BASIS_POINTS - commissionBasisPoints) + FULL_BASIS_POINTS / 2;
  return (scaledNet - (scaledNet % FULL_BASIS_POINTS)) / FULL_BASIS_POINTS;
}

/** The only source of a lesson's amount. Returns null when the lesson has no price. */
export function calculateLessonAmount(pricing: LessonPricing): LessonAmount | null {
  let source: LessonAmount['source'] = 'price';
  let grossMinorUnits = pricing.priceMinorUnits;
  let currencyCode = pricing.currencyCode;

  if (pricing.overridePriceMinorUnits !== null) {
    source = 'override';
    grossMinorUnits = pricing.overridePriceMinorUnits;
    currencyCode = pricing.overrideCurrencyCode ?? pricing.currencyCode;
  } else if (pricing.packageShareMinorUnits !== null) {
    source = 'package';
    grossMinorUnits = pricing.packageShareMinorUnits;
    currencyCode = pricing.packageCurrencyCode;
  }
  if (grossMinorUnits === null || currencyCode === null) return null;

  const commissionBasisPoints = pricing.overrideCommissionBasisPoints ?? pricing.commissionBasisPoints ?? 0;
  const netMinorUnits = calculateNetAmount({ priceMinorUnits: grossMinorUnits, commissionBasisPoints });
  return {
    source,
    currencyCode,
    commissionBasisPoints,
    grossMinorUnits,
    commissionMinorUnits: grossMinorUnits - netMinorUnits,
    netMinorUnits,
  };
}
