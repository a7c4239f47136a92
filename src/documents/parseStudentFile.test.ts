import { readFileSync } from 'node:fs';
import { createWorkbook } from '../../test/createWorkbook';
import fixture from '../../test/fixtures/student-files.json';
import { parseStudentFile } from './parseStudentFile';

function parseText(text: string, defaultCurrencyCode = 'EUR') {
  return parseStudentFile(Buffer.from(text), defaultCurrencyCode);
}

async function parseNames(text: string) {
  return (await parseText(text)).students.map(({ name }) => name);
}

test.each(fixture.cases)('reads $fileName', async ({ fileName, defaultCurrencyCode, expected }) => {
  const fileBytes = readFileSync(`test/fixtures/student-files/${fileName}`);

  expect(await parseStudentFile(fileBytes, defaultCurrencyCode)).toMatchObject(expected);
});

describe('layout', () => {
  test.each([
    ['semicolons and decimal commas', 'name;price\nAna;22,50'],
    ['vertical bars', 'name|price\nAna|22.50'],
    ['a separator hint', 'sep=~\r\nname~price\r\nAna~22.50'],
    ['carriage returns', 'name,price\rAna,22.50\r'],
    ['mixed line endings', 'name,price\r\n\nAna,22.50\r'],
    ['a title that is also a header word', 'Students\nname;price\nAna;22,50'],
    ['a repeated header', 'name,price\nAna,22.50\nname,price'],
    ['descriptive headers', 'Price per lesson,Student’s name\n22.50,Ana'],
    ['Spanish headers', 'NOMBRE DEL ALUMNO;Precio por clase\nAna;22,50'],
    ['French headers', 'Nom de l’élève;Tarif horaire\nAna;22,50'],
    ['identifier headers', 'studentName,pricePerLesson\nAna,22.50'],
  ])('reads a file with %s', async (_description, text) => {
    expect(await parseText(text)).toMatchObject({
      students: [{ name: 'Ana', priceMinorUnits: 2250 }],
      invalidRows: [],
    });
  });

  test.each([
    'Apellidos;Nombre\nMuñoz;Lucía',
    'Nom;Prénom\nMuñoz;Lucía',
    'Name,Given Name,Family Name\nLucía Muñoz,Lucía,Muñoz',
  ])('joins the name columns of %j', async (text) => {
    expect(await parseNames(text)).toEqual(['Lucía Muñoz']);
  });

  test('keeps a comma in a single column of names', async () => {
    expect(await parseNames('Name\nMuñoz, Lucía')).toEqual(['Muñoz, Lucía']);
  });

  test('decodes UTF-8 that has a single accent among English prose', async () => {
    const names = await parseNames('name,notes\nZoé,wants to work on the past tense and reading');

    expect(names).toEqual(['Zoé']);
  });

  test('lists a garbled name when the first accent is beyond the encoding sample', async () => {
    const { invalidRows } = await parseText(`name\n${'Thomas Becker\n'.repeat(4000)}Lucía Muñoz`);

    expect(invalidRows).toMatchObject([{ rowNumber: 4002, reason: 'garbledName' }]);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const { invalidRows } = await parseText('sep=,\nname,notes,price\n\nAna,"two\nlines",30\nTom,,free');

    expect(invalidRows).toEqual([{ rowNumber: 4, name: 'Tom', reason: 'invalidPrice', cellText: 'free' }]);
  });

  test('reports the columns that it ignores', async () => {
    expect((await parseText('name,Email\nAna,a@example.com')).ignoredHeaders).toEqual(['Email']);
  });

  test('reads the first sheet that has a name column', async () => {
    const fileBytes = createWorkbook({ Cover: [['My year']], Class: [[], [null, 'Name'], [null, 'Ana']] });

    expect(await parseStudentFile(fileBytes, 'EUR')).toMatchObject({
      sheetName: 'Class',
      students: [{ name: 'Ana', rowNumber: 3 }],
    });
  });
});

describe('prices', () => {
  test.each([
    ['1.234,50 €', 'EUR', 123_450, 'EUR'],
    ['1,234.50', 'EUR', 123_450, 'EUR'],
    ['1\u202f234,5', 'EUR', 123_450, 'EUR'],
    ["CHF 1'200.-", 'EUR', 120_000, 'CHF'],
    ['$25', 'MXN', 2500, 'MXN'],
    ['US$25', 'MXN', 2500, 'USD'],
    ['$25 CAD', 'EUR', 2500, 'CAD'],
    ['£20/lesson', 'EUR', 2000, 'GBP'],
    ['3,000 JPY', 'EUR', 3000, 'JPY'],
    ['15.000', 'CLP', 15_000, 'CLP'],
    ['0', 'EUR', 0, 'EUR'],
    ['n/a', 'EUR', null, 'EUR'],
  ])(
    'reads %s with the default currency %s',
    async (cell, defaultCurrencyCode, priceMinorUnits, currencyCode) => {
      const { students } = await parseText(`name;price\nAna;${cell}`, defaultCurrencyCode);

      expect(students).toMatchObject([{ priceMinorUnits, currencyCode }]);
    },
  );

  test.each(['name,Price (CAD)\nAna,25', 'name,price,currency\nAna,$25,cad'])(
    'takes the currency from the column of %j',
    async (text) => {
      expect((await parseText(text)).students).toMatchObject([
        { priceMinorUnits: 2500, currencyCode: 'CAD' },
      ]);
    },
  );

  test('resolves a thousands separator from the rest of the column', async () => {
    const { students } = await parseText('name;price\nAna;1.500\nTom;22,50');

    expect(students[0].priceMinorUnits).toBe(150_000);
  });
});

describe('commissions', () => {
  test.each([
    ['fractions', ['0.2', '1'], [2000, 10_000]],
    ['a value above 1', ['1', '20'], [100, 2000]],
    ['a percent sign', ['1%', '0,5'], [100, 50]],
  ])('reads a column with %s', async (_description, cells, expectedBasisPoints) => {
    const { students } = await parseText(`name;commission\nAna;${cells[0]}\nTom;${cells[1]}`);

    expect(students.map((student) => student.commissionBasisPoints)).toEqual(expectedBasisPoints);
  });
});

test.each([
  ['es-MX', 'es'],
  ['Anglais', 'en'],
  ['FRANÇAIS', 'fr'],
])('reads the language %s', async (cell, language) => {
  expect((await parseText(`name,language\nAna,${cell}`)).students).toMatchObject([{ language }]);
});

test('keeps a student whose language is not supported', async () => {
  expect(await parseText('name,language\nAna,German')).toMatchObject({
    students: [{ name: 'Ana', language: null, unsupportedLanguageText: 'German' }],
    invalidRows: [],
  });
});

test.each([
  ['Preply', 'preply'],
  ['Particular', 'private'],
  ['Cambly', 'other'],
])('reads the platform %s', async (cell, platform) => {
  expect((await parseText(`name,platform\nAna,${cell}`)).students).toMatchObject([{ platform }]);
});

test.each([
  ['name,price\n,30', 'missingName'],
  ['name,price\nTotal,30', 'invalidName'],
  [`name\n${'a'.repeat(101)}`, 'nameTooLong'],
  ['name,price\nAna,22,50', 'extraCells'],
  ['name,price\nAna,-30', 'invalidPrice'],
  ['name,price\nAna,20-25', 'invalidPrice'],
  ['name,price\nAna,1.2.3', 'invalidPrice'],
  ['name,price\nAna,1.500', 'ambiguousPrice'],
  ['name,price\nAna,200 kr', 'unknownCurrency'],
  ['name,price,currency\nAna,€30,USD', 'conflictingCurrency'],
  ['name,commission\nAna,5 €', 'invalidCommission'],
])('lists the row of %j as %s', async (text, reason) => {
  expect(await parseText(text)).toMatchObject({ students: [], invalidRows: [{ rowNumber: 2, reason }] });
});
