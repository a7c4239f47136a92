import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTheme } from '../ui/theme/useTheme';
import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';
import { useDeepLinks } from './useDeepLinks';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  useDeepLinks(isReady);
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background, card: colors.background },
    };
  }, [colors, isDark]);

  return <Navigation ref={navigationRef} theme={navigationTheme} onReady={() => setIsReady(true)} />;
}
