import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { getTheme, type Theme } from './themes';

export const ThemeContext = createContext<Theme>(getTheme('forest', false));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that provides the styles for the current theme. They are created once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(defineStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
