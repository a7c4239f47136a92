import type { ThemeName } from '../../domain/appearance';

const LIGHT_COLORS = {
  background: '#F7F4EE',
  surface: '#FFFFFF',
  surfaceMuted: '#EFEAE0',
  border: '#E7E1D5',
  text: '#1E1C19',
  textSecondary: '#6B655B',
  warning: '#8A5206',
  warningMuted: '#FBEED6',
  danger: '#B03A2A',
  dangerMuted: '#FBE6E1',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#131513',
  surface: '#1E211E',
  surfaceMuted: '#2A2E2A',
  border: '#2F332F',
  text: '#F1EFE9',
  textSecondary: '#A5A69E',
  warning: '#F0BE6B',
  warningMuted: '#382B14',
  danger: '#F29C8E',
  dangerMuted: '#3D201B',
};

interface AccentColors {
  accent: string;
  onAccent: string;
  accentMuted: string;
}

const ACCENT_COLORS: Record<ThemeName, { light: AccentColors; dark: AccentColors }> = {
  forest: {
    light: { accent: '#17614F', onAccent: '#FFFFFF', accentMuted: '#E1EFE8' },
    dark: { accent: '#7FD1B4', onAccent: '#0B2A21', accentMuted: '#1C352D' },
  },
  ocean: {
    light: { accent: '#1B5688', onAccent: '#FFFFFF', accentMuted: '#E1ECF6' },
    dark: { accent: '#8FC4F0', onAccent: '#0B2338', accentMuted: '#1B3042' },
  },
  terracotta: {
    light: { accent: '#93431C', onAccent: '#FFFFFF', accentMuted: '#F7E7DB' },
    dark: { accent: '#F0AE85', onAccent: '#361705', accentMuted: '#3A291E' },
  },
  plum: {
    light: { accent: '#6B3578', onAccent: '#FFFFFF', accentMuted: '#F1E6F3' },
    dark: { accent: '#D8AEE6', onAccent: '#2C1133', accentMuted: '#34253A' },
  },
  graphite: {
    light: { accent: '#333D4B', onAccent: '#FFFFFF', accentMuted: '#E6E9ED' },
    dark: { accent: '#C3CDDB', onAccent: '#171D26', accentMuted: '#2A3039' },
  },
};

export type ThemeColors = typeof LIGHT_COLORS & AccentColors;
export type ColorName = keyof ThemeColors;

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: ThemeColors;
}

const themeCache = new Map<string, Theme>();

/** Returns the same object for the same arguments, so that it can key a style cache. */
export function getTheme(name: ThemeName, isDark: boolean): Theme {
  const cacheKey = `${name}:${isDark}`;
  const accentColors = ACCENT_COLORS[name];
  const theme = themeCache.get(cacheKey) ?? {
    name,
    isDark,
    colors: isDark ? { ...DARK_COLORS, ...accentColors.dark } : { ...LIGHT_COLORS, ...accentColors.light },
  };
  themeCache.set(cacheKey, theme);
  return theme;
}

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentMuted' },
  warning: { foreground: 'warning', background: 'warningMuted' },
  danger: { foreground: 'danger', background: 'dangerMuted' },
};
