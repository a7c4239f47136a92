import { getCountry } from 'react-native-localize';
import { nativeDeviceLocale } from './nativeDeviceLocale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageCode: 'ca' }, { languageCode: 'es' }],
  getCountry: jest.fn(() => 'ES'),
  getCurrencies: () => ['EUR'],
  uses24HourClock: () => true,
  getTimeZone: () => 'Europe/Madrid',
}));

test('maps the locale settings with the languages in order of preference', () => {
  expect(nativeDeviceLocale.getLocaleSettings()).toEqual({
    languageCodes: ['ca', 'es'],
    regionCode: 'ES',
    currencyCodes: ['EUR'],
    uses24HourClock: true,
    timeZone: 'Europe/Madrid',
  });
});

test('reports Latin America with the region code that Intl knows', () => {
  getCountry.mockReturnValueOnce('UN');

  expect(nativeDeviceLocale.getLocaleSettings().regionCode).toBe('419');
});
