// These letters have no Unicode decomposition, so removing combining marks does not reach them.
const BASE_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', ß: 'ss', đ: 'd', ı: 'i', œ: 'oe', æ: 'ae' };

/** Removes case and accents, for comparison. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøßđıœæ]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .normalize('NFC');
}
