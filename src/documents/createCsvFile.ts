import Papa from 'papaparse';
import type { SharedFile } from '../services/Sharing';

// Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff';
// Papa Parse's default pattern does not match a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export type CsvRow = (string | number)[];

/** Returns CRLF-terminated lines. Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatCsvRows(rows: CsvRow[], delimiter = ','): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export function createCsvFile(fileName: string, csvText: string): SharedFile {
  return { fileName, mimeType: 'text/csv', contents: BYTE_ORDER_MARK + csvText };
}
