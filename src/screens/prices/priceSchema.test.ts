import { getTranslator } from '../../i18n/translator';
import { createPriceSchema } from './priceSchema';

const VALUES = { platform: 'private', priceText: '22,50', currencyCode: 'EUR', commissionText: '' };
const schema = createPriceSchema(getTranslator('en'));

test('reads an empty price as no price', () => {
  expect(schema.parse({ ...VALUES, priceText: ' ' }).priceMinorUnits).toBeNull();
});

test.each([
  [{ priceText: 'abc' }, 'priceText', 'Enter an amount, such as 22.50.'],
  [{ currencyCode: 'JPY' }, 'priceText', 'Enter a whole amount, such as 3000.'],
  [{ commissionText: '101' }, 'commissionText', 'Enter a percentage from 0 to 100.'],
])('reports %j on %s', (overrides, fieldName, message) => {
  expect(schema.safeParse({ ...VALUES, ...overrides }).error.issues).toMatchObject([
    { path: [fieldName], message },
  ]);
});
