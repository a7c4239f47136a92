import { CURRENCY_CODES } from '../../domain/currency';
import { normalizeText } from '../../domain/normalizeText';

const DOLLAR_CODES = 'USD ARS AUD BRL CAD CLP COP CUP DOP HKD JMD MXN NZD SGD TTD TWD UYU';

/** Space-separated ISO 4217 codes for each sign or word, which is lowercase and has no accents. */
const CODES_BY_MARKER = new Map(
  Object.entries({
    '€': 'EUR',
    euro: 'EUR',
    euros: 'EUR',
    $: DOLLAR_CODES,
    dollar: DOLLAR_CODES,
    dollars: DOLLAR_CODES,
    dolares: 'USD',
    '£': 'GBP EGP',
    us$: 'USD',
    $us: 'USD',
    ca$: 'CAD',
    $ca: 'CAD',
    c$: 'CAD NIO',
    a$: 'AUD',
    au$: 'AUD',
    nz$: 'NZD',
    hk$: 'HKD',
    s$: 'SGD',
    mx$: 'MXN',
    nt$: 'TWD',
    r$: 'BRL',
    '¥': 'JPY CNY',
    円: 'JPY',
    '₩': 'KRW',
    '₹': 'INR',
    '₽': 'RUB',
    '₴': 'UAH',
    '₺': 'TRY',
    '₪': 'ILS',
    '₱': 'PHP',
    '₫': 'VND',
    '฿': 'THB',
    '₦': 'NGN',
    zl: 'PLN',
    kc: 'CZK',
    's/': 'PEN',
    kr: 'SEK NOK DKK ISK',
    pesos: 'ARS CLP COP CUP DOP MXN PHP UYU',
    ...Object.fromEntries(CURRENCY_CODES.map((code) => [code.toLowerCase(), code])),
  }).map(([marker, codes]) => [marker, codes.split(' ')]),
);

/** These name their first code when the context names none of their codes. */
const MARKERS_WITH_DEFAULT = new Set(['$', 'dollar', 'dollars', '£', 'c$']);

export function isCurrencyMarker(normalizedText: string): boolean {
  return CODES_BY_MARKER.has(normalizedText);
}

/**
 * Returns the currency that `marker` names, or null when it is unknown or ambiguous. A sign that several
 * currencies share means `contextCurrencyCode` when that is one of them. So does an empty marker.
 */
export function resolveCurrencyMarker(marker: string, contextCurrencyCode: string): string | null {
  if (marker === '') return contextCurrencyCode;
  const normalizedMarker = normalizeText(marker).replace(/[\s.]/g, '');
  const codes = CODES_BY_MARKER.get(normalizedMarker) ?? [];
  if (codes.includes(contextCurrencyCode)) return contextCurrencyCode;
  return codes.length === 1 || MARKERS_WITH_DEFAULT.has(normalizedMarker) ? (codes[0] ?? null) : null;
}
