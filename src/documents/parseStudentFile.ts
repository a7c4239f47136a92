import { findHeader, type Column, type Header } from './studentFile/findHeader';
import {
  parseStudentRows,
  type InvalidRow,
  type ParsedStudent,
  type RowFormat,
} from './studentFile/parseStudentRows';
import { readDelimitedText } from './studentFile/readDelimitedText';
import { isZipArchive, readWorkbook } from './studentFile/readWorkbook';
import { assertFileSize, MAX_STUDENT_ROW_COUNT, StudentFileError } from './studentFile/StudentFileError';
import type { Table } from './studentFile/Table';

export interface ParsedStudentFile {
  students: ParsedStudent[];
  invalidRows: InvalidRow[];
  /** The headers of the columns that are not imported. */
  ignoredHeaders: string[];
  /** The sheet that was read, when the workbook has several. */
  sheetName: string | null;
}

async function readTables(fileBytes: Uint8Array): Promise<Table[]> {
  try {
    return isZipArchive(fileBytes) ? await readWorkbook(fileBytes) : [readDelimitedText(fileBytes)];
  } catch (error) {
    throw error instanceof StudentFileError
      ? error
      : new StudentFileError({ reason: 'unreadable' }, { cause: error });
  }
}

function indexColumns(columns: Column[]): RowFormat['columns'] {
  const columnsByKind: RowFormat['columns'] = {};
  for (const column of columns) {
    if (!column.kind) continue;
    const firstHeader = columnsByKind[column.kind]?.headerText;
    if (firstHeader !== undefined) {
      throw new StudentFileError({ reason: 'repeatedColumn', firstHeader, secondHeader: column.headerText });
    }
    columnsByKind[column.kind] = column;
  }
  return columnsByKind;
}

function parseTable(
  table: Table,
  { rowIndex, columns }: Header,
  defaultCurrencyCode: string,
): ParsedStudentFile {
  const followingRows = table.rows.slice(rowIndex + 1);
  if (followingRows.length > MAX_STUDENT_ROW_COUNT) throw new StudentFileError({ reason: 'tooManyRows' });
  // Lists that were pasted together repeat the header.
  const rows = followingRows.filter(({ cells }) =>
    columns.some(({ index, headerText }) => String(cells[index]) !== headerText),
  );
  if (rows.length === 0) throw new StudentFileError({ reason: 'noRows' });

  const headerCellCount = table.rows[rowIndex]?.cells.length ?? 0;
  const format = {
    columns: indexColumns(columns),
    maxCellCount: table.isDelimitedText ? headerCellCount : Infinity,
    defaultCurrencyCode,
  };
  return {
    ...parseStudentRows(rows, format),
    ignoredHeaders: columns.filter(({ kind }) => !kind).map(({ headerText }) => headerText),
    sheetName: table.sheetName,
  };
}

/** Reads delimited text, or the first sheet with a name column of an .xlsx file. Rejects with StudentFileError. */
export async function parseStudentFile(
  fileBytes: Uint8Array,
  defaultCurrencyCode: string,
): Promise<ParsedStudentFile> {
  assertFileSize(fileBytes.length);
  const tables = await readTables(fileBytes);
  for (const table of tables) {
    const header = findHeader(table.rows);
    if (header) return parseTable(table, header, defaultCurrencyCode);
  }
  throw new StudentFileError({
    reason: tables.some(({ rows }) => rows.length > 0) ? 'noNameColumn' : 'noRows',
  });
}
