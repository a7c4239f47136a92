import type { ThemeName } from '../domain/appearance';
import type { AccentColor } from '../services/WidgetBridge';
import { getTheme } from '../ui/theme/themes';

export function getAccentColor(themeName: ThemeName): AccentColor {
  return { light: getTheme(themeName, false).colors.accent, dark: getTheme(themeName, true).colors.accent };
}
