export function getDecimalSeparator(languageTag: string): string {
  return new Intl.NumberFormat(languageTag).format(1.5).includes(',') ? ',' : '.';
}
