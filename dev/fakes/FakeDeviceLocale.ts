import type { DeviceLocale, LocaleSettings } from '../../src/services/DeviceLocale';

export class FakeDeviceLocale implements DeviceLocale {
  private languageCode = 'en';
  private regionCode = 'GB';

  getLocaleSettings(): LocaleSettings {
    const isUnitedStates = this.regionCode === 'US';
    return {
      languageCodes: [this.languageCode],
      regionCode: this.regionCode,
      currencyCodes: [isUnitedStates ? 'USD' : 'EUR'],
      uses24HourClock: !isUnitedStates,
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    };
  }

  /** `languageTag` is a language and a region, such as fr-FR. The app reads it at startup. */
  setLanguageTag(languageTag: string): void {
    const { language, region = 'GB' } = new Intl.Locale(languageTag).maximize();
    this.languageCode = language;
    this.regionCode = region;
  }
}
