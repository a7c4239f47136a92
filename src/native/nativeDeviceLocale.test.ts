import { nativeDeviceLocale } from './nativeDeviceLocale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageCode: 'ca' }, { languageCode: 'es' }],
  getCountry: () => 'ES',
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
