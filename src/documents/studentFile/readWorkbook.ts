import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { MAX_UNCOMPRESSED_MEGABYTES, MEGABYTE_BYTES, StudentFileError } from './StudentFileError';
import { hasContent, MAX_TABLE_ROW_COUNT, type Cell, type Table } from './Table';

const MAX_SHEET_ROW_NUMBER = 1_048_576;
const MAX_GRID_CELL_COUNT = 5_000_000;
const ROW_TAG_PATTERN = /<(?:\w+:)?row\b[^<>]*?\sr=["']([^"'<>]*)/g;
/** Matches the opening tag of a cell that is not self-closing, and captures its column letters and row number. */
const FILLED_CELL_TAG_PATTERN = /<(?:\w+:)?c\b[^<>]*?\sr=["']([A-Z]+)(\d+)[^<>/]*>(?!<\/)/g;

export function isZipArchive(fileBytes: Uint8Array): boolean {
  return strFromU8(fileBytes.subarray(0, 4), true) === 'PK\x03\x04';
}

function extractXmlEntries(fileBytes: Uint8Array): Unzipped {
  let totalSizeBytes = 0;
  unzipSync(fileBytes, {
    filter({ size, originalSize }) {
      totalSizeBytes += Math.max(size, originalSize);
      return false;
    },
  });
  if (totalSizeBytes > MAX_UNCOMPRESSED_MEGABYTES * MEGABYTE_BYTES) {
    throw new StudentFileError({ reason: 'contentsTooLarge' });
  }
  return unzipSync(fileBytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
}

function parseColumnNumber(letters: string): number {
  return [...letters].reduce((columnNumber, letter) => columnNumber * 26 + letter.charCodeAt(0) - 64, 0);
}

// read-excel-file parses a whole sheet and pads it to a dense grid, so one distant cell could exhaust the heap.
function assertSheetSize(sheetXml: string): void {
  const rowNumbers = new Set<number>();
  const columnLetters = new Set<string>();
  for (const [, letters = '', rowNumber] of sheetXml.matchAll(FILLED_CELL_TAG_PATTERN)) {
    columnLetters.add(letters);
    rowNumbers.add(Number(rowNumber));
    if (rowNumbers.size > MAX_TABLE_ROW_COUNT) throw new StudentFileError({ reason: 'tooManyRows' });
  }
  const columnCount = Math.max(0, ...[...columnLetters].map(parseColumnNumber));
  if (Math.max(0, ...rowNumbers) * columnCount > MAX_GRID_CELL_COUNT) {
    throw new StudentFileError({ reason: 'tooManyRows' });
  }
  for (const [, rowNumber] of sheetXml.matchAll(ROW_TAG_PATTERN)) {
    if (Number(rowNumber) > MAX_SHEET_ROW_NUMBER) throw new StudentFileError({ reason: 'unreadable' });
  }
}

function convertCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
}

/** Returns one table per sheet, in the workbook's order. */
export async function readWorkbook(fileBytes: Uint8Array): Promise<Table[]> {
  const entries = extractXmlEntries(fileBytes);
  for (const [name, entryBytes] of Object.entries(entries)) {
    if (name.includes('worksheets/')) assertSheetSize(strFromU8(entryBytes));
  }
  // read-excel-file inflates a large entry in a Worker, which Hermes lacks. Stored entries need no inflation.
  const sheets = await readXlsxFile(zipSync(entries, { level: 0 }).buffer);

  return sheets.map(({ sheet, data }) => ({
    rows: data
      .map((values, index) => ({ rowNumber: index + 1, cells: values.map(convertCell) }))
      .filter(({ cells }) => cells.some(hasContent)),
    sheetName: sheets.length > 1 ? sheet : null,
    isDelimitedText: false,
  }));
}
