import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { createWorkbook } from '../../test/createWorkbook';
import { parseStudentFile } from './parseStudentFile';
import { StudentFileError } from './studentFile/StudentFileError';

const MEGABYTE_BYTES = 1024 * 1024;
const workbookBytes = readFileSync('test/fixtures/student-files/workbook.xlsx');

function createNameRows(rowCount: number) {
  return [['name'], ...Array.from({ length: rowCount }, (_, index) => [`Ana ${index}`])];
}

test.each([
  ['text', () => Buffer.from(createNameRows(5000).join('\n'))],
  ['a workbook', () => createWorkbook({ Students: createNameRows(5000) })],
])('accepts 5,000 rows of %s', async (_description, createBytes) => {
  expect((await parseStudentFile(createBytes(), 'EUR')).students).toHaveLength(5000);
});

test.each([
  ['a file above 5 MB', () => new Uint8Array(5 * MEGABYTE_BYTES + 1), { reason: 'fileTooLarge' }],
  [
    'an archive above 50 MB uncompressed',
    () => zipSync({ 'sheet.xml': new Uint8Array(50 * MEGABYTE_BYTES + 1) }, { level: 1 }),
    { reason: 'contentsTooLarge' },
  ],
  ['5,001 rows of text', () => Buffer.from(createNameRows(5001).join('\n')), { reason: 'tooManyRows' }],
  [
    '6,000 rows of a workbook',
    () => createWorkbook({ Students: createNameRows(6000) }),
    { reason: 'tooManyRows' },
  ],
  [
    'a value in the last cell of a sheet',
    () => createWorkbook({ Students: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
    { reason: 'tooManyRows' },
  ],
  [
    'an impossible row number',
    () => createWorkbook({ Students: '<row r="99999999999"></row>' }),
    { reason: 'unreadable' },
  ],
  [
    'a student after 20,000 blank rows',
    () => Buffer.from(`name\nAna${'\n'.repeat(20_000)}Tom`),
    { reason: 'tooManyRows' },
  ],
  ['a truncated workbook', () => workbookBytes.subarray(0, 900), { reason: 'unreadable' }],
  ['a binary file', () => readFileSync('assets/fonts/Fraunces-SemiBold.ttf'), { reason: 'unreadable' }],
  ['an empty file', () => new Uint8Array(), { reason: 'noRows' }],
  ['a header alone', () => Buffer.from('name,price\n'), { reason: 'noRows' }],
  ['a file without a name column', () => Buffer.from('who,price\nAna,30'), { reason: 'noNameColumn' }],
  [
    'an unbalanced quote',
    () => Buffer.from('name,price\nAna,30\n"Tom,25\nZoé,20'),
    { reason: 'unbalancedQuote', rowNumber: 3 },
  ],
  [
    'two price columns',
    () => Buffer.from('name,Price,Rate\nAna,30,25'),
    { reason: 'repeatedColumn', firstHeader: 'Price', secondHeader: 'Rate' },
  ],
])('refuses %s', async (_description, createBytes, problem) => {
  await expect(parseStudentFile(createBytes(), 'EUR')).rejects.toMatchObject({ problem });
});

test('ignores a million blank rows after the last student', async () => {
  const fileBytes = Buffer.from(`name,price\nAna,30\n${',\r\n'.repeat(1_000_000)}`);

  expect((await parseStudentFile(fileBytes, 'EUR')).students).toHaveLength(1);
});

function mutateBytes(bytes: Uint8Array, mutations: [number, number][]) {
  const mutatedBytes = Uint8Array.from(bytes);
  for (const [index, byte] of mutations) mutatedBytes[index % bytes.length] = byte;
  return mutatedBytes;
}

const mutationsArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
const cellArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789.,;"\' %$€-eAé\n'), maxLength: 12 });
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

test.each([
  ['bytes', fc.uint8Array({ maxLength: 400 })],
  [
    'cells',
    fc
      .array(fc.array(cellArbitrary, { maxLength: 3 }))
      .map((rows) =>
        Buffer.from(
          `name\tprice\tcommission\n${rows.map((cells) => ['Ana', ...cells].join('\t')).join('\n')}`,
        ),
      ),
  ],
  ['damage to an archive', mutationsArbitrary.map((mutations) => mutateBytes(workbookBytes, mutations))],
  [
    'damage to a sheet',
    mutationsArbitrary.map((mutations) => {
      const entries = unzipSync(workbookBytes);
      return zipSync({ ...entries, [SHEET_PATH]: mutateBytes(entries[SHEET_PATH], mutations) });
    }),
  ],
])('returns valid students or a StudentFileError for arbitrary %s', async (_description, bytesArbitrary) => {
  await fc.assert(
    fc.asyncProperty(bytesArbitrary, async (fileBytes) => {
      const result = await parseStudentFile(fileBytes, 'EUR').catch((error) => error);
      return (
        result instanceof StudentFileError ||
        result.students.every(
          ({ name, priceMinorUnits, commissionBasisPoints }) =>
            name !== '' &&
            Number.isSafeInteger(priceMinorUnits ?? 0) &&
            priceMinorUnits >= 0 &&
            commissionBasisPoints >= 0 &&
            commissionBasisPoints <= 10_000,
        )
      );
    }),
    { numRuns: 300, seed: 1 },
  );
});
