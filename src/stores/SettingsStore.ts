import { action, computed, makeObservable, observableStruct } from 'mobx';
import type { Database } from '../database/Database';
import type { Settings } from '../database/schema/settings';
import { getSettings, updateSettings, type SettingsChanges } from '../database/settings';
import type { Language } from '../domain/language';
import { Formatters } from '../i18n/Formatters';
import { getTranslator, selectLanguage, type Translate } from '../i18n/translator';
import type { LocaleSettings } from '../services/DeviceLocale';
import type { Unsubscribe } from '../services/Unsubscribe';
import { watchQuery } from './watchQuery';

export class SettingsStore {
  values: Settings;
  private readonly formattersByLanguage = new Map<Language, Formatters>();

  constructor(
    private readonly database: Database,
    readonly localeSettings: LocaleSettings,
    initialValues: Settings,
  ) {
    this.values = initialValues;
    makeObservable<this, 'setValues'>(this, {
      values: observableStruct,
      language: computed,
      setValues: action,
    });
  }

  /** The interface language. */
  get language(): Language {
    return this.values.interfaceLanguage ?? selectLanguage(this.localeSettings.languageCodes);
  }

  get translate(): Translate {
    return getTranslator(this.language);
  }

  getFormatters(language: Language = this.language): Formatters {
    const formatters =
      this.formattersByLanguage.get(language) ?? new Formatters(language, this.localeSettings);
    this.formattersByLanguage.set(language, formatters);
    return formatters;
  }

  /** `values` holds the changes by the time that the promise resolves. */
  async updateSettings(changes: SettingsChanges): Promise<void> {
    await this.database.write((handle) => updateSettings(handle, changes));
    this.setValues(await this.database.read(getSettings));
  }

  start(): Unsubscribe {
    return watchQuery(this.database, getSettings, (state) => {
      if (state.status === 'ready') this.setValues(state.data);
    });
  }

  private setValues(values: Settings): void {
    this.values = values;
  }
}
