import type { Money } from './currency';

/** Returns one total per currency, in order of first appearance. */
export function sumByCurrency(amounts: Money[]): Money[] {
  const totals = new Map<string, number>();
  for (const { currencyCode, amountMinorUnits } of amounts)
    totals.set(currencyCode, (totals.get(currencyCode) ?? 0) + amountMinorUnits);
  return [...totals].map(([currencyCode, amountMinorUnits]) => ({ currencyCode, amountMinorUnits }));
}
