import { getCurrencyExponent, type Money } from './currency';

/** Formats an amount without a symbol or grouping, for a text field or a spreadsheet cell. */
export function formatAmountText(
  { amountMinorUnits, currencyCode }: Money,
  decimalSeparator: string,
): string {
  const exponent = getCurrencyExponent(currencyCode);
  return (amountMinorUnits / 10 ** exponent).toFixed(exponent).replace('.', decimalSeparator);
}

/** Formats a percentage without its sign, for a text field. */
export function formatPercentText(basisPoints: number, decimalSeparator: string): string {
  return String(basisPoints / 100).replace('.', decimalSeparator);
}
