/** ISO 4217 codes that a tutor can choose. */
export const CURRENCY_CODES: readonly string[] = (
  'AED ALL AMD ARS AUD AZN BAM BDT BHD BOB BRL BYN CAD CHF CLP CNY COP CRC CUP CZK DKK DOP DZD EGP ETB EUR ' +
  'GBP GEL GHS GTQ HKD HNL HTG HUF IDR ILS INR IQD ISK JMD JOD JPY KES KGS KHR KRW KWD KZT LBP LKR MAD MDL ' +
  'MGA MKD MNT MUR MXN MYR NGN NIO NOK NPR NZD OMR PAB PEN PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SEK SGD ' +
  'THB TND TRY TTD TWD TZS UAH UGX USD UYU UZS VES VND XAF XOF XPF ZAR'
).split(' ');

// Exponents come from ISO 4217 and not from Intl, whose data differs between devices and would rescale stored amounts.
const ZERO_EXPONENT_CODES = new Set([
  'CLP',
  'ISK',
  'JPY',
  'KRW',
  'PYG',
  'RWF',
  'UGX',
  'VND',
  'XAF',
  'XOF',
  'XPF',
]);
const THREE_EXPONENT_CODES = new Set(['BHD', 'IQD', 'JOD', 'KWD', 'OMR', 'TND']);

export interface Money {
  amountMinorUnits: number;
  currencyCode: string;
}

/** Returns the number of decimal digits in the currency's minor unit. */
export function getCurrencyExponent(currencyCode: string): number {
  if (ZERO_EXPONENT_CODES.has(currencyCode)) return 0;
  return THREE_EXPONENT_CODES.has(currencyCode) ? 3 : 2;
}
