import { getTranslator } from '../i18n/translator';
import { createEarningsCsv } from './createEarningsCsv';

const LESSON = {
  studentName: 'Lucía Ortega',
  platform: 'preply',
  localDate: '2027-01-04',
  status: 'held',
  category: 'earned',
  amount: { currencyCode: 'EUR', grossMinorUnits: 2050, commissionMinorUnits: 676, netMinorUnits: 1374 },
};

function listLines(overrides, language = 'en', decimalSeparator = '.') {
  const range = { startDate: '2027-01-01', endDate: '2027-01-31' };
  const file = createEarningsCsv([{ ...LESSON, ...overrides }], {
    range,
    t: getTranslator(language),
    decimalSeparator,
  });
  return file.contents.slice(1).trimEnd().split('\r\n');
}

test('writes a header and one row per lesson', () => {
  expect(listLines({})).toEqual([
    'Date,Student,Status,Gross,Commission,Net,Currency,Platform,Counted as',
    '2027-01-04,Lucía Ortega,Held,20.50,6.76,13.74,EUR,Preply,Earned',
  ]);
});

test('separates cells with semicolons when the decimal separator is a comma', () => {
  expect(listLines({}, 'es', ',')[1]).toBe(
    '2027-01-04;Lucía Ortega;Impartida;20,50;6,76;13,74;EUR;Preply;Ganado',
  );
});

test('writes JPY without decimals', () => {
  expect(listLines({ amount: { ...LESSON.amount, currencyCode: 'JPY' } })[1]).toContain(
    ',2050,676,1374,JPY,',
  );
});

test('writes no zero for a lesson with no price', () => {
  expect(listLines({ amount: null })[1]).toContain(',Held,No price,,,,');
});

test('keeps a name that looks like a formula as text', () => {
  expect(listLines({ studentName: '=1+1' })[1]).toContain(`,"'=1+1",`);
});
