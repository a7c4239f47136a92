import { getCurrencyExponent, type Money } from '../domain/currency';
import type { Language } from '../domain/language';
import { countDaysBetween, toTimeMs, type LocalDate, type WeekdayIndex } from '../domain/localDate';
import type { LocaleSettings } from '../services/DeviceLocale';
import { getFirstWeekdayIndex } from './getFirstWeekdayIndex';
import { getTranslator, type Translate } from './translator';

const DATE_STYLES = {
  day: { day: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  shortMonth: { month: 'short' },
  narrowMonth: { month: 'narrow' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats values in one language, with the device's region and clock. Methods are safe to destructure. */
export class Formatters {
  readonly languageTag: string;
  readonly firstWeekdayIndex: WeekdayIndex;
  private readonly t: Translate;
  private readonly timeFormat: Intl.DateTimeFormat;
  private readonly dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();
  private readonly numberFormats = new Map<string, Intl.NumberFormat>();

  constructor(
    readonly language: Language,
    { regionCode, uses24HourClock }: LocaleSettings,
  ) {
    this.languageTag = `${language}-${regionCode}`;
    this.firstWeekdayIndex = getFirstWeekdayIndex(regionCode);
    this.t = getTranslator(language);
    this.timeFormat = new Intl.DateTimeFormat(this.languageTag, {
      hour: uses24HourClock ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    });
  }

  formatTime = (timeMs: number): string => this.timeFormat.format(timeMs);

  formatTimeRange = ({ startTimeMs, endTimeMs }: { startTimeMs: number; endTimeMs: number }): string =>
    `${this.formatTime(startTimeMs)}–${this.formatTime(endTimeMs)}`;

  formatDate = (date: LocalDate, style: DateStyle): string => {
    const dateFormat =
      this.dateFormats.get(style) ?? new Intl.DateTimeFormat(this.languageTag, DATE_STYLES[style]);
    this.dateFormats.set(style, dateFormat);
    const dateText = dateFormat.format(toTimeMs(date));
    // French writes the first of a month as an ordinal, which Intl does not.
    return this.language === 'fr' ? dateText.replace(/\b1(?=\s\p{L})/u, '1er') : dateText;
  };

  /** "Today", "Yesterday", "Tomorrow", or a short date that includes the year when it is far from `todayDate`. */
  formatRelativeDate = (date: LocalDate, todayDate: LocalDate): string => {
    const dayOffset = countDaysBetween(todayDate, date);
    if (dayOffset === 0) return this.t('common.today');
    if (dayOffset === -1) return this.t('common.yesterday');
    if (dayOffset === 1) return this.t('common.tomorrow');
    return this.formatDate(date, Math.abs(dayOffset) < 180 ? 'weekdayDayMonth' : 'dayMonthYear');
  };

  formatDuration = (totalMinutes: number): string => {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return this.t('common.minutes', { minutes });
    return minutes === 0
      ? this.t('common.hours', { hours })
      : this.t('common.hoursMinutes', { hours, minutes });
  };

  formatMoney = (money: Money): string => this.formatCurrency(money, getCurrencyExponent(money.currencyCode));

  /** Omits the fraction of a whole amount, for badges and captions. */
  formatShortMoney = (money: Money): string => {
    const isWholeAmount = money.amountMinorUnits % 10 ** getCurrencyExponent(money.currencyCode) === 0;
    return isWholeAmount ? this.formatCurrency(money, 0) : this.formatMoney(money);
  };

  formatPercent = (basisPoints: number): string =>
    this.getNumberFormat('percent', { style: 'percent', maximumFractionDigits: 2 }).format(
      basisPoints / 10_000,
    );

  formatNumber = (value: number): string =>
    this.getNumberFormat('decimal', { maximumFractionDigits: 1 }).format(value);

  private formatCurrency({ amountMinorUnits, currencyCode }: Money, fractionDigitCount: number): string {
    return this.getNumberFormat(`${currencyCode}${fractionDigitCount}`, {
      style: 'currency',
      currency: currencyCode,
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    }).format(amountMinorUnits / 10 ** getCurrencyExponent(currencyCode));
  }

  private getNumberFormat(cacheKey: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
    const numberFormat = this.numberFormats.get(cacheKey) ?? new Intl.NumberFormat(this.languageTag, options);
    this.numberFormats.set(cacheKey, numberFormat);
    return numberFormat;
  }
}
