import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import type { ColorSchemePreference, ThemeName } from '../domain/appearance';
import type { Formatters } from '../i18n/Formatters';
import { I18N_INSTANCES } from '../i18n/translator';
import { FormattersContext } from '../stores/useFormatters';
import { getTheme } from './theme/themes';
import { ThemeContext } from './theme/useTheme';

interface PresentationProviderProps {
  formatters: Formatters;
  themeName: ThemeName;
  colorScheme: ColorSchemePreference;
  children: ReactNode;
}

/** Provides the language, the formatters and the theme. */
export function PresentationProvider({
  formatters,
  themeName,
  colorScheme,
  children,
}: PresentationProviderProps): ReactElement {
  const systemColorScheme = useColorScheme();
  const isDark = (colorScheme === 'system' ? systemColorScheme : colorScheme) === 'dark';

  return (
    <I18nextProvider i18n={I18N_INSTANCES[formatters.language]}>
      <FormattersContext value={formatters}>
        <ThemeContext value={getTheme(themeName, isDark)}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          {children}
        </ThemeContext>
      </FormattersContext>
    </I18nextProvider>
  );
}
