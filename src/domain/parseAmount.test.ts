import fc from 'fast-check';
import { formatAmountText } from './formatAmountText';
import { MAX_AMOUNT_MINOR_UNITS, parseAmount, parsePercent } from './parseAmount';

test.each([
  ['22,50', 'EUR', 2250],
  ['22.50', 'EUR', 2250],
  [' 22.5 ', 'EUR', 2250],
  ['22,', 'EUR', 2200],
  ['.5', 'EUR', 50],
  ['0', 'EUR', 0],
  ['1.15', 'EUR', 115],
  ['1,234.50', 'USD', 123_450],
  ['1.234,50', 'EUR', 123_450],
  ['1\u202f234,50', 'EUR', 123_450],
  ['50.000', 'COP', 5_000_000],
  ['3000', 'JPY', 3000],
  ['3,000', 'JPY', 3000],
  ['3000.00', 'JPY', 3000],
  ['7.500', 'KWD', 7500],
])('parses %j %s as %i minor units', (text, currencyCode, expectedMinorUnits) => {
  expect(parseAmount(text, currencyCode)).toBe(expectedMinorUnits);
});

test.each(['', '.', 'free', '-5', '1e3', '1.2.3', '22.5055', '0.125', '1000000000'])(
  'rejects %j EUR',
  (text) => {
    expect(parseAmount(text, 'EUR')).toBeNull();
  },
);

test('rejects decimals in JPY', () => {
  expect(parseAmount('30.50', 'JPY')).toBeNull();
});

test.each([
  ['33', 3300],
  ['12,5', 1250],
  ['100', 10_000],
  ['100.01', null],
  ['-1', null],
])('parses the percentage %j as %p', (text, expectedBasisPoints) => {
  expect(parsePercent(text)).toBe(expectedBasisPoints);
});

test('parses every formatted amount back to itself', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_AMOUNT_MINOR_UNITS }),
      fc.constantFrom('EUR', 'JPY', 'KWD'),
      fc.constantFrom('.', ','),
      (amountMinorUnits, currencyCode, decimalSeparator) => {
        const text = formatAmountText({ amountMinorUnits, currencyCode }, decimalSeparator);
        expect(parseAmount(text, currencyCode)).toBe(amountMinorUnits);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
