import { getCurrencyExponent } from './currency';
import { FULL_BASIS_POINTS } from './lessonAmount';

/** Keeps the product of an amount and a rate in basis points below Number.MAX_SAFE_INTEGER. */
export const MAX_AMOUNT_MINOR_UNITS = 99_999_999_999;

const PERCENT_EXPONENT = 2;
const DECIMAL_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
// Groups of three digits, then an optional fraction after a separator that differs from the group separator.
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function scaleDigits(integerDigits: string, fractionDigits: string, exponent: number): number | null {
  const hasExcessPrecision = /[1-9]/.test(fractionDigits.slice(exponent));
  if (hasExcessPrecision || integerDigits + fractionDigits === '') return null;
  return Number(integerDigits + fractionDigits.slice(0, exponent).padEnd(exponent, '0'));
}

function parseDecimal(text: string, exponent: number): number | null {
  const match = DECIMAL_PATTERN.exec(text);
  return match ? scaleDigits(match[1] ?? '', match[2] ?? '', exponent) : null;
}

function parseGroupedDecimal(text: string, exponent: number): number | null {
  const match = GROUPED_PATTERN.exec(text);
  return match ? scaleDigits((match[1] ?? '').replace(/\D/g, ''), match[3] ?? '', exponent) : null;
}

/**
 * Returns the minor units of a text such as "22,50", "22.50" or "1.234,50", or null when it is not a
 * non-negative amount in the currency's precision. "1.500" is 1500 unless the currency has three decimals.
 */
export function parseAmount(text: string, currencyCode: string): number | null {
  const exponent = getCurrencyExponent(currencyCode);
  const decimalAmount = parseDecimal(text.trim(), exponent);
  const groupedAmount = parseGroupedDecimal(text.trim(), exponent);
  const amountMinorUnits =
    exponent === 3 ? (decimalAmount ?? groupedAmount) : (groupedAmount ?? decimalAmount);
  return amountMinorUnits !== null && amountMinorUnits <= MAX_AMOUNT_MINOR_UNITS ? amountMinorUnits : null;
}

/** Returns the basis points of a percentage from "0" to "100" without its sign, or null. */
export function parsePercent(text: string): number | null {
  const basisPoints = parseDecimal(text.trim(), PERCENT_EXPONENT);
  return basisPoints !== null && basisPoints <= FULL_BASIS_POINTS ? basisPoints : null;
}
