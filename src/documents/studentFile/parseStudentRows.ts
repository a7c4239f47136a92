import { MAX_STUDENT_NAME_LENGTH } from '../../domain/studentName';
import { getCurrencyExponent } from '../../domain/currency';
import type { Language } from '../../domain/language';
import { FULL_BASIS_POINTS } from '../../domain/lessonAmount';
import { MAX_AMOUNT_MINOR_UNITS } from '../../domain/parseAmount';
import type { TeachingPlatform } from '../../domain/platform';
import { resolveCurrencyMarker } from './currencyMarkers';
import type { Column, ColumnKind } from './findHeader';
import { findNameProblem, joinNameParts, type NameProblem } from './nameCells';
import {
  inferDecimalSeparator,
  parseNumber,
  scaleNumber,
  splitNumericCell,
  type DecimalSeparator,
} from './numericCells';
import { hasContent, type Cell, type TableRow } from './Table';
import { isEmptyValue, parseLanguage, parsePlatform } from './textCells';

const MAX_QUOTED_TEXT_LENGTH = 40;

export interface ParsedStudent {
  rowNumber: number;
  name: string;
  priceMinorUnits: number | null;
  currencyCode: string;
  commissionBasisPoints: number | null;
  language: Language | null;
  /** The start of a language cell that names no supported language. */
  unsupportedLanguageText?: string;
  platform: TeachingPlatform | null;
}

export type InvalidRowReason =
  | NameProblem
  | 'extraCells'
  | 'invalidPrice'
  | 'ambiguousPrice'
  | 'unknownCurrency'
  | 'conflictingCurrency'
  | 'invalidCommission';

interface CellProblem {
  reason: InvalidRowReason;
  /** The start of the offending cell. */
  cellText: string;
}

export interface InvalidRow extends CellProblem {
  rowNumber: number;
  name: string;
}

export interface RowFormat {
  columns: Partial<Record<ColumnKind, Column>>;
  /** A filled cell at or after this index means that an unquoted delimiter shifted the row. */
  maxCellCount: number;
  defaultCurrencyCode: string;
}

/** What only a whole column reveals. */
interface ColumnConventions {
  priceSeparator: DecimalSeparator | null;
  hasFractionCommissions: boolean;
}

type Price = Pick<ParsedStudent, 'priceMinorUnits' | 'currencyCode'>;

function truncateCell(cell: Cell): string {
  return String(cell).slice(0, MAX_QUOTED_TEXT_LENGTH);
}

function createProblem(reason: InvalidRowReason, cell: Cell): CellProblem {
  return { reason, cellText: truncateCell(cell) };
}

function getCell({ cells }: TableRow, column: Column | undefined): Cell {
  const cell = (column && cells[column.index]) ?? '';
  return typeof cell === 'string' && isEmptyValue(cell) ? '' : cell;
}

function parsePrice(
  row: TableRow,
  { columns, defaultCurrencyCode }: RowFormat,
  conventions: ColumnConventions,
): Price | CellProblem {
  const headerMarker = columns.price?.currencyMarker ?? '';
  const headerCurrencyCode = resolveCurrencyMarker(headerMarker, defaultCurrencyCode);
  const rowMarker = String(getCell(row, columns.currency));
  const rowCurrencyCode = rowMarker
    ? resolveCurrencyMarker(rowMarker, headerCurrencyCode ?? defaultCurrencyCode)
    : headerCurrencyCode;
  if (!rowCurrencyCode) return createProblem('unknownCurrency', rowMarker || headerMarker);

  const cell = getCell(row, columns.price);
  if (cell === '') return { priceMinorUnits: null, currencyCode: rowCurrencyCode };
  const numericCell = splitNumericCell(cell);
  if (!numericCell) return createProblem('invalidPrice', cell);
  const currencyCode = resolveCurrencyMarker(numericCell.unit, rowCurrencyCode);
  if (!currencyCode) return createProblem('unknownCurrency', cell);
  if (rowMarker && currencyCode !== rowCurrencyCode) return createProblem('conflictingCurrency', cell);

  const exponent = getCurrencyExponent(currencyCode);
  // A currency without a minor unit has no fractions, so its "3,000" and "3.000" are thousands.
  const wholeAmountSeparator = String(cell).includes(',') ? '.' : ',';
  const price = parseNumber(
    numericCell.amount,
    exponent === 0 ? wholeAmountSeparator : conventions.priceSeparator,
  );
  if (price === 'ambiguous') return createProblem('ambiguousPrice', cell);
  const priceMinorUnits = price === 'malformed' ? Infinity : scaleNumber(price, exponent);
  return priceMinorUnits <= MAX_AMOUNT_MINOR_UNITS
    ? { priceMinorUnits, currencyCode }
    : createProblem('invalidPrice', cell);
}

/** Returns the number as written, without scaling, or null. */
function parseCommissionNumber(cell: Cell): number | null {
  const numericCell = splitNumericCell(cell);
  if (!numericCell || !['', '%'].includes(numericCell.unit)) return null;
  // A commission has no thousands, so either separator is decimal.
  const value = parseNumber(numericCell.amount, String(cell).includes(',') ? ',' : '.');
  return typeof value === 'number' ? value : null;
}

function inferConventions(rows: TableRow[], { columns }: RowFormat): ColumnConventions {
  return {
    priceSeparator: inferDecimalSeparator(rows.map((row) => getCell(row, columns.price))),
    hasFractionCommissions: rows.every((row) => {
      const cell = getCell(row, columns.commission);
      return !String(cell).includes('%') && (parseCommissionNumber(cell) ?? 0) <= 1;
    }),
  };
}

function parseName(row: TableRow, { columns }: RowFormat): string {
  const getText = (column: Column | undefined): string => String(getCell(row, column));
  return joinNameParts({
    givenNames: [getText(columns.firstName), getText(columns.middleName)],
    name: getText(columns.name),
    familyNames: [getText(columns.lastName), getText(columns.secondLastName)],
  });
}

function parseStudent(
  name: string,
  row: TableRow,
  format: RowFormat,
  conventions: ColumnConventions,
): ParsedStudent | CellProblem {
  const { columns, maxCellCount } = format;
  const nameProblem = findNameProblem(name);
  if (nameProblem) return createProblem(nameProblem, name);
  const extraCell = row.cells.slice(maxCellCount).find(hasContent);
  if (extraCell !== undefined) return createProblem('extraCells', extraCell);

  const price = parsePrice(row, format, conventions);
  if ('reason' in price) return price;

  const commissionCell = getCell(row, columns.commission);
  const commission = parseCommissionNumber(commissionCell);
  const commissionBasisPoints =
    commission === null ? null : scaleNumber(commission, conventions.hasFractionCommissions ? 4 : 2);
  if (commissionCell !== '' && (commissionBasisPoints ?? Infinity) > FULL_BASIS_POINTS) {
    return createProblem('invalidCommission', commissionCell);
  }

  const languageText = String(getCell(row, columns.language));
  const language = languageText ? parseLanguage(languageText) : null;
  const unsupportedLanguageText = languageText && !language ? truncateCell(languageText) : undefined;

  const platformText = String(getCell(row, columns.platform));
  const platform = platformText ? parsePlatform(platformText) : null;
  return {
    rowNumber: row.rowNumber,
    name,
    ...price,
    commissionBasisPoints,
    language,
    unsupportedLanguageText,
    platform,
  };
}

export function parseStudentRows(
  rows: TableRow[],
  format: RowFormat,
): { students: ParsedStudent[]; invalidRows: InvalidRow[] } {
  const conventions = inferConventions(rows, format);
  const students: ParsedStudent[] = [];
  const invalidRows: InvalidRow[] = [];
  for (const row of rows) {
    const name = parseName(row, format);
    const result = parseStudent(name, row, format, conventions);
    if ('reason' in result) {
      invalidRows.push({ ...result, rowNumber: row.rowNumber, name: name.slice(0, MAX_STUDENT_NAME_LENGTH) });
    } else {
      students.push(result);
    }
  }
  return { students, invalidRows };
}
