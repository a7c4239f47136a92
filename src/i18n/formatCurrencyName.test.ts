import { formatCurrencyName } from './formatCurrencyName';

test.each([
  ['USD', 'en-GB', 'US dollars'],
  ['JPY', 'en-GB', 'Japanese yen'],
  ['MXN', 'es-ES', 'Pesos mexicanos'],
  ['CHF', 'fr-FR', 'Francs suisses'],
])('names %s in %s', (currencyCode, languageTag, expectedName) => {
  expect(formatCurrencyName(currencyCode, languageTag)).toBe(expectedName);
});
