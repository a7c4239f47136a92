import { capitalizeText } from './Formatters';

const PLURAL_AMOUNT = 2;

/** Returns the plural name, such as "US dollars". Hermes has no Intl.DisplayNames, so it comes from an amount. */
export function formatCurrencyName(currencyCode: string, languageTag: string): string {
  const amountText = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency: currencyCode,
    currencyDisplay: 'name',
  }).format(PLURAL_AMOUNT);
  return capitalizeText(amountText.replace(/\p{N}[\p{N}.,]*/u, '').trim());
}
