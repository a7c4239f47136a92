export interface LocaleSettings {
  /** ISO 639-1 codes in order of preference. */
  languageCodes: string[];
  /** ISO 3166-1 alpha-2, or 419 for Latin America. */
  regionCode: string;
  /** ISO 4217 codes in order of preference. */
  currencyCodes: string[];
  uses24HourClock: boolean;
  /** IANA name. */
  timeZone: string;
}

export interface DeviceLocale {
  getLocaleSettings(): LocaleSettings;
}
