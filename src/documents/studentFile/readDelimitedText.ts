import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';
import Papa from 'papaparse';
import { findHeader } from './findHeader';
import { StudentFileError } from './StudentFileError';
import { hasContent, HEADER_SEARCH_ROW_COUNT, MAX_TABLE_ROW_COUNT, type Table, type TableRow } from './Table';

// The first wins a tie. Tab is first so that a single column of "Muñoz, Lucía" stays whole.
const DELIMITERS = ['\t', ';', ',', '|'];
const SEPARATOR_HINT_PATTERN = /^"?sep=(.)"?[,;\t]*\n/i;
const MAX_SAMPLE_SIZE_BYTES = 32 * 1024;
const SAMPLE_REPETITION_COUNT = 4;
const HEADER_SEARCH_CHARACTER_COUNT = 16 * 1024;
// Excel can pad an export with a million blank rows or 16,384 columns, which take minutes to parse without a JIT.
const MAX_ROW_NUMBER = 20_000;
const MAX_COLUMN_COUNT = 500;
const CONTENT_PATTERN = /[^\s,;|"]/;

function decodeText(fileBytes: Uint8Array): string {
  // The sample is bounded because chardet needs a minute for 5 MB without a JIT. It repeats a short file because
  // chardet ranks UTF-8 below Latin-1 until it has seen four multi-byte characters.
  const sampleBytes = new Uint8Array(
    Math.min(SAMPLE_REPETITION_COUNT * fileBytes.length, MAX_SAMPLE_SIZE_BYTES),
  ).map((_, index) => fileBytes[index % fileBytes.length] ?? 0);
  return legacyHookDecode(fileBytes, detect(sampleBytes) ?? undefined);
}

interface ParsedRows {
  rows: TableRow[];
  /** The row at which parsing stopped, because an unbalanced quote absorbs the rows after it. */
  malformedRowNumber: number | null;
}

function parseRows(text: string, delimiter: string, maxRowCount: number): ParsedRows {
  const result: ParsedRows = { rows: [], malformedRowNumber: null };
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      rowNumber += 1;
      const cells = data.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim());
      if (errors.length > 0) result.malformedRowNumber = rowNumber;
      else if (cells.some(hasContent)) result.rows.push({ rowNumber, cells });

      const isLastRow = rowNumber === MAX_ROW_NUMBER;
      if (isLastRow && CONTENT_PATTERN.test(text.slice(meta.cursor))) {
        throw new StudentFileError({ reason: 'tooManyRows' });
      }
      if (isLastRow || errors.length > 0 || result.rows.length >= maxRowCount) parser.abort();
    },
  });
  return result;
}

// Papa Parse guesses from field counts, which a title row or decimal commas mislead. The header is reliable.
function selectDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const header = findHeader(parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).rows);
    return { delimiter, columnCount: header?.columns.length ?? 0 };
  });
  return candidates.reduce((best, candidate) => (candidate.columnCount > best.columnCount ? candidate : best))
    .delimiter;
}

export function readDelimitedText(fileBytes: Uint8Array): Table {
  const fileText = decodeText(fileBytes).replace(/\r\n?/g, '\n');
  if (fileText.includes('\0')) throw new StudentFileError({ reason: 'unreadable' });

  // Excel hides the hint line, so it has no row number.
  const [hintLine = '', hintedDelimiter] = SEPARATOR_HINT_PATTERN.exec(fileText) ?? [];
  const text = fileText.slice(hintLine.length);
  const delimiter = hintedDelimiter ?? selectDelimiter(text.slice(0, HEADER_SEARCH_CHARACTER_COUNT));
  const { rows, malformedRowNumber } = parseRows(text, delimiter, MAX_TABLE_ROW_COUNT + 1);
  if (malformedRowNumber !== null && findHeader(rows)) {
    throw new StudentFileError({ reason: 'unbalancedQuote', rowNumber: malformedRowNumber });
  }
  return { rows, sheetName: null, isDelimitedText: true };
}
