import type { Cell } from './Table';

export type DecimalSeparator = '.' | ',';

export interface NumericCell {
  /** Digits with their separators, or a workbook's number. */
  amount: Cell;
  /** The text before or after the amount, such as "€" or "%". */
  unit: string;
}

const MAX_NUMERIC_CELL_LENGTH = 40;
const NUMERIC_CELL_PATTERN = /^([^\d]*?)\+?([.,]?\d(?:[\d.,'’\s]*\d)?)(?:[.,]-?)?([^\d]*)$/;
const PER_LESSON_SUFFIX_PATTERN =
  /\s*(\/|\b(per|por|par)\s)\s*(lesson|class|clase|cours|h|hr|hour|hora|heure)$/i;
/** "1.500" and "1,500" are either a fraction or thousands. */
const AMBIGUOUS_AMOUNT_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const AMOUNT_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}([,'’\s]\d{2,3})*[,'’\s]\d{3})(\.\d+)?$/,
  ',': /^(\d*|[1-9]\d{0,2}([.'’\s]\d{3})+)(,\d+)?$/,
};

/** Returns null when `cell` is not one non-negative number. */
export function splitNumericCell(cell: Cell): NumericCell | null {
  if (typeof cell === 'number') return cell >= 0 ? { amount: cell, unit: '' } : null;
  if (cell.length > MAX_NUMERIC_CELL_LENGTH) return null;
  const [, prefix = '', amount, suffix = ''] =
    NUMERIC_CELL_PATTERN.exec(cell.normalize('NFKC').replace(PER_LESSON_SUFFIX_PATTERN, '')) ?? [];
  if (amount === undefined || /[-−(]/.test(prefix + suffix)) return null;
  // In "$25 USD", the code is the more specific.
  return { amount, unit: suffix.trim() || prefix.trim() };
}

function listPossibleSeparators(amount: string): DecimalSeparator[] {
  return (['.', ','] as const).filter((separator) => AMOUNT_PATTERNS[separator].test(amount));
}

/** Returns the separator on which a column's unambiguous amounts agree, or null. */
export function inferDecimalSeparator(cells: Cell[]): DecimalSeparator | null {
  const separators = new Set<DecimalSeparator>();
  for (const cell of cells) {
    const amount = splitNumericCell(cell)?.amount;
    const [separator, otherSeparator] = typeof amount === 'string' ? listPossibleSeparators(amount) : [];
    if (separator && !otherSeparator) separators.add(separator);
  }
  return separators.size === 1 ? ([...separators][0] ?? null) : null;
}

/** `decimalSeparator` decides only an amount that both separators can read. */
export function parseNumber(
  amount: Cell,
  decimalSeparator: DecimalSeparator | null,
): number | 'ambiguous' | 'malformed' {
  if (typeof amount === 'number') return amount;
  const separator = AMBIGUOUS_AMOUNT_PATTERN.test(amount)
    ? decimalSeparator
    : listPossibleSeparators(amount)[0];
  if (separator === null) return 'ambiguous';
  if (separator === undefined) return 'malformed';
  const [integerDigits = '', fractionDigits = '0'] = amount.split(separator);
  return Number(`0${integerDigits.replace(/\D/g, '')}.${fractionDigits}`);
}

/** Multiplies by a power of ten and rounds half up. Binary noise is removed first: 1.005 * 100 is 100.49999. */
export function scaleNumber(value: number, exponent: number): number {
  return Math.round(Number((value * 10 ** exponent).toFixed(4)));
}
