import { getCountry, getCurrencies, getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale } from '../services/DeviceLocale';

/** react-native-localize reports Latin America (419) as "UN", for which Intl uses the formats of Spain. */
function getRegionCode(): string {
  const countryCode = getCountry();
  return countryCode === 'UN' ? '419' : countryCode;
}

export const nativeDeviceLocale: DeviceLocale = {
  getLocaleSettings: () => ({
    languageCodes: getLocales().map((locale) => locale.languageCode),
    regionCode: getRegionCode(),
    currencyCodes: getCurrencies(),
    uses24HourClock: uses24HourClock(),
    timeZone: getTimeZone(),
  }),
};
