import { Formatters } from './Formatters';

function createFormatters(language, regionCode, uses24HourClock = true) {
  return new Formatters(language, {
    regionCode,
    uses24HourClock,
    languageCodes: [],
    currencyCodes: [],
    timeZone: '',
  });
}

test('formats an amount with the separators of the language', () => {
  const text = createFormatters('fr', 'FR').formatMoney({ amountMinorUnits: 2250, currencyCode: 'EUR' });

  expect(text).toBe('22,50\u00a0€');
});

test('formats yen without decimals', () => {
  expect(createFormatters('en', 'US').formatMoney({ amountMinorUnits: 3000, currencyCode: 'JPY' })).toBe(
    '¥3,000',
  );
});

test('follows the 12-hour clock setting of the device', () => {
  expect(createFormatters('en', 'US', false).formatTime(Date.parse('2027-01-12T18:00'))).toMatch(
    /^6:00\sPM$/,
  );
});

test('includes the year in a date that is far from today', () => {
  expect(createFormatters('en', 'GB').formatRelativeDate('2026-01-05', '2027-01-12')).toBe('5 Jan 2026');
});

test('starts the week on Sunday in the United States', () => {
  expect(createFormatters('es', 'US').firstWeekdayIndex).toBe(0);
});

test.each([
  ['2027-01-01', 'vendredi 1er janvier'],
  ['2027-01-21', 'jeudi 21 janvier'],
])('writes %s in French as %s', (date, expectedText) => {
  expect(createFormatters('fr', 'FR').formatDate(date, 'long')).toBe(expectedText);
});
