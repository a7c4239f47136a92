export interface AvatarColors {
  foreground: string;
  background: string;
}

/** Each entry is a tint and a shade of one hue. Dark mode swaps their roles. */
export const AVATAR_HUES = [
  { tint: '#F9E0D4', shade: '#8F3714' },
  { tint: '#DDE7F8', shade: '#234F8E' },
  { tint: '#EBDFF6', shade: '#5E3A8C' },
  { tint: '#DDEEDB', shade: '#2B632D' },
  { tint: '#F9E9C3', shade: '#745308' },
  { tint: '#D5EEF0', shade: '#155E63' },
  { tint: '#F8DDE8', shade: '#8C2A53' },
] as const;

export function getAvatarColors(studentId: string, isDark: boolean): AvatarColors {
  const hash = [...studentId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { tint, shade } = AVATAR_HUES[hash % AVATAR_HUES.length] ?? AVATAR_HUES[0];
  return isDark ? { foreground: tint, background: shade } : { foreground: shade, background: tint };
}
