import { MAX_STUDENT_ROW_COUNT } from './StudentFileError';

/** Trimmed text, or the value of a workbook's numeric cell. An empty cell is an empty string. */
export type Cell = string | number;

export interface TableRow {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: Cell[];
}

export interface Table {
  /** Excludes blank rows. */
  rows: TableRow[];
  /** Set when the table is one of several sheets of a workbook. */
  sheetName: string | null;
  isDelimitedText: boolean;
}

/** The header must be among this many non-blank rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;
/** A reader stops here, because a table with more non-blank rows exceeds the limit wherever its header is. */
export const MAX_TABLE_ROW_COUNT = MAX_STUDENT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;

export function hasContent(cell: Cell): boolean {
  return cell !== '';
}
