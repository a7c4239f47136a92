import type { WeekdayIndex } from '../domain/localDate';

// Unicode CLDR week data. Hermes has no Intl.Locale, and react-native-localize does not report it.
const SUNDAY_REGIONS =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE ' +
  'PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';
const SATURDAY_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';

export function getFirstWeekdayIndex(regionCode: string): WeekdayIndex {
  if (SUNDAY_REGIONS.split(' ').includes(regionCode)) return 0;
  return SATURDAY_REGIONS.split(' ').includes(regionCode) ? 6 : 1;
}
