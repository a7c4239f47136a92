import { getCountry, getCurrencies, getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale } from '../services/DeviceLocale';

export const nativeDeviceLocale: DeviceLocale = {
  getLocaleSettings: () => ({
    languageCodes: getLocales().map((locale) => locale.languageCode),
    regionCode: getCountry(),
    currencyCodes: getCurrencies(),
    uses24HourClock: uses24HourClock(),
    timeZone: getTimeZone(),
  }),
};
