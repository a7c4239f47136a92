import { PACKAGE_TERMS } from '../../../test/createMoneyContext';
import { getTranslator } from '../../i18n/translator';
import { createPackageSchema, getPackageFormValues } from './packageSchema';

const renewalValues = getPackageFormValues(
  { packages: [{ ...PACKAGE_TERMS, initialUsedCount: 4, renewalThreshold: 2 }], currentPrice: null },
  { todayDate: '2027-01-12', defaultCurrencyCode: 'USD', decimalSeparator: ',' },
);

test('prefills a renewal from the newest package, unused and bought today', () => {
  expect(renewalValues).toMatchObject({
    lessonCountText: '10',
    priceText: '250,00',
    currencyCode: 'EUR',
    purchaseDate: '2027-01-12',
    initialUsedCountText: '0',
    renewalThresholdText: '2',
  });
});

test.each([
  [{ lessonCountText: '2' }, 'Enter a whole number from 3 to 500.'],
  [{ lessonCountText: '5.5' }, 'Enter a whole number from 3 to 500.'],
  [{ initialUsedCountText: '8' }, 'Enter a whole number from 0 to 7.'],
  [{ renewalThresholdText: '-1' }, 'Enter a whole number from 0 to 10.'],
  [{ priceText: '' }, 'Enter an amount, such as 22.50.'],
])('rejects %j for a package with three linked lessons', (overrides, message) => {
  const result = createPackageSchema(getTranslator('en'), 3).safeParse({ ...renewalValues, ...overrides });

  expect(result.error.issues).toMatchObject([{ path: Object.keys(overrides), message }]);
});
