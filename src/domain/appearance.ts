export const THEME_NAMES = ['forest', 'ocean', 'terracotta', 'plum', 'graphite'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export const COLOR_SCHEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ColorSchemePreference = (typeof COLOR_SCHEME_PREFERENCES)[number];
