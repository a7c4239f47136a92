// Reserved on Windows, Android or iOS, or significant in a file URI, and control or bidirectional characters.
const UNSAFE_CHARACTER_PATTERN = /[\\/:*?"<>|#%[\]^`{}\p{Cc}\p{Cf}\p{Cs}]/gu;
// A code point takes up to 4 bytes, and file systems allow 255.
const MAX_BASE_NAME_LENGTH = 60;

/** Returns a file name that every platform accepts. `baseName` may contain any user text. */
export function formatFileName(baseName: string, extension: string): string {
  const safeName = baseName
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const truncatedName = [...safeName].slice(0, MAX_BASE_NAME_LENGTH).join('');
  return `${truncatedName.replace(/[. ]+$/, '') || '_'}.${extension}`;
}
