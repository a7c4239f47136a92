import * as z from 'zod/mini';
import { getCurrencyExponent } from '../../domain/currency';
import { formatAmountText, formatPercentText } from '../../domain/formatAmountText';
import { parseAmount, parsePercent } from '../../domain/parseAmount';
import { TEACHING_PLATFORMS, type TeachingPlatform } from '../../domain/platform';
import type { PriceTerms } from '../../domain/priceHistory';
import type { Formatters } from '../../i18n/Formatters';
import { getDecimalSeparator } from '../../i18n/getDecimalSeparator';
import type { Translate } from '../../i18n/translator';

export interface PriceFormValues {
  platform: TeachingPlatform;
  priceText: string;
  currencyCode: string;
  commissionText: string;
}

/** `defaultCurrencyCode` applies when `terms` is null. */
export function getPriceFormValues(
  terms: PriceTerms | null,
  { defaultCurrencyCode, formatters }: { defaultCurrencyCode: string; formatters: Formatters },
): PriceFormValues {
  const decimalSeparator = getDecimalSeparator(formatters.languageTag);
  const currencyCode = terms?.currencyCode ?? defaultCurrencyCode;
  const amountMinorUnits = terms?.priceMinorUnits ?? null;
  return {
    platform: terms?.platform ?? 'private',
    priceText:
      amountMinorUnits === null ? '' : formatAmountText({ amountMinorUnits, currencyCode }, decimalSeparator),
    currencyCode,
    commissionText: formatPercentText(terms?.commissionBasisPoints ?? 0, decimalSeparator),
  };
}

/** An empty commission is 0%. */
export function parseCommission(commissionText: string): number | null {
  return commissionText.trim() === '' ? 0 : parsePercent(commissionText);
}

export function getAmountErrorMessage(t: Translate, currencyCode: string): string {
  return t(getCurrencyExponent(currencyCode) === 0 ? 'prices.invalidWholePrice' : 'prices.invalidPrice');
}

/** The schema of a form's `price` field. An empty price is "no price" unless `isPriceRequired` is set. */
export function createPriceSchema(
  t: Translate,
  { isPriceRequired = false } = {},
): z.ZodMiniType<PriceTerms, PriceFormValues> {
  return z.pipe(
    z
      .object({
        platform: z.enum(TEACHING_PLATFORMS),
        priceText: z.string(),
        currencyCode: z.string(),
        commissionText: z
          .string()
          .check(z.refine((text) => parseCommission(text) !== null, t('prices.invalidCommission'))),
      })
      .check(
        z.superRefine(({ priceText, currencyCode }, context) => {
          const isOmitted = !isPriceRequired && priceText.trim() === '';
          if (isOmitted || parseAmount(priceText, currencyCode) !== null) return;
          context.addIssue({
            code: 'custom',
            path: ['priceText'],
            message: getAmountErrorMessage(t, currencyCode),
          });
        }),
      ),
    z.transform(({ platform, priceText, currencyCode, commissionText }) => ({
      platform,
      priceMinorUnits: parseAmount(priceText, currencyCode),
      currencyCode,
      commissionBasisPoints: parseCommission(commissionText) ?? 0,
    })),
  );
}
