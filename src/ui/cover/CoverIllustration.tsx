import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { ThemeName } from '../../domain/appearance';
import { useTheme } from '../theme/useTheme';
import { COVER_PALETTES } from './coverPalettes';
import { COVER_SCENES } from './coverScenes';

/** Fills its parent, and keeps the bottom right corner of the scene in view. */
export function CoverIllustration({ themeName }: { themeName: ThemeName }): ReactElement {
  const gradientId = useId();
  const palette = COVER_PALETTES[themeName][useTheme().isDark ? 'dark' : 'light'];
  const Scene = COVER_SCENES[themeName];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: palette.skyTop }]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 260" preserveAspectRatio="xMaxYMax slice">
        <Defs>
          <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.6" y2="0.8">
            <Stop offset="0" stopColor={palette.skyTop} />
            <Stop offset="1" stopColor={palette.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width={390} height={260} fill={`url(#${gradientId})`} />
        <Circle cx={334} cy={170} r={27} fill={palette.sun} />
        <Scene {...palette} />
      </Svg>
    </View>
  );
}
