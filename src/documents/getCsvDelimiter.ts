import type { LocaleSettings } from '../services/DeviceLocale';

// These regions combine a decimal point with a semicolon as the list separator.
const SEMICOLON_REGION_CODES = ['CH', 'LI'];

/** Excel splits a CSV file at the system's list separator, which is a semicolon where the decimal sign is a comma. */
export function getCsvDelimiter({ languageCodes, regionCode }: LocaleSettings): ',' | ';' {
  const numberFormat = new Intl.NumberFormat(`${languageCodes[0] ?? 'en'}-${regionCode}`);
  return numberFormat.format(1.5).includes(',') || SEMICOLON_REGION_CODES.includes(regionCode) ? ';' : ',';
}
