/** Spanish puts an article before a time of day, and it is singular only for one o'clock: "la 1:30", "las 13:30". */
export function prefixSpanishTimeArticle(timeText: string): string {
  return `${/^0?1\D/.test(timeText) ? 'la' : 'las'}\u00a0${timeText}`;
}
