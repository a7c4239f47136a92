import fc from 'fast-check';
import { calculateLessonAmount, calculateNetAmount } from './lessonAmount';
import { MAX_AMOUNT_MINOR_UNITS } from './parseAmount';

const PRICING = {
  priceMinorUnits: 2050,
  currencyCode: 'EUR',
  commissionBasisPoints: 3300,
  packageShareMinorUnits: null,
  packageCurrencyCode: null,
  overridePriceMinorUnits: null,
  overrideCurrencyCode: null,
  overrideCommissionBasisPoints: null,
};

test('rounds 20.50 at 33% half up to 13.74, and leaves the rest as commission', () => {
  expect(calculateLessonAmount(PRICING)).toMatchObject({ netMinorUnits: 1374, commissionMinorUnits: 676 });
});

test('rounds JPY to a whole yen', () => {
  expect(
    calculateLessonAmount({ ...PRICING, priceMinorUnits: 3333, currencyCode: 'JPY' }).netMinorUnits,
  ).toBe(2233);
});

test('applies the commission in force to a package share', () => {
  const amount = calculateLessonAmount({
    ...PRICING,
    packageShareMinorUnits: 1000,
    packageCurrencyCode: 'USD',
  });

  expect(amount).toMatchObject({ source: 'package', currencyCode: 'USD', netMinorUnits: 670 });
});

test('uses the price and commission of an override', () => {
  const amount = calculateLessonAmount({
    ...PRICING,
    overridePriceMinorUnits: 1000,
    overrideCommissionBasisPoints: 10_000,
  });

  expect(amount).toMatchObject({ source: 'override', grossMinorUnits: 1000, netMinorUnits: 0 });
});

test('returns null and not zero for a lesson with no price', () => {
  expect(calculateLessonAmount({ ...PRICING, priceMinorUnits: null })).toBeNull();
});

test('equals exact integer arithmetic for every accepted price', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_AMOUNT_MINOR_UNITS }),
      fc.integer({ min: 0, max: 10_000 }),
      (priceMinorUnits, commissionBasisPoints) => {
        const expectedNet =
          (BigInt(priceMinorUnits) * BigInt(10_000 - commissionBasisPoints) + 5000n) / 10_000n;
        expect(calculateNetAmount({ priceMinorUnits, commissionBasisPoints })).toBe(Number(expectedNet));
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
