import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';
import { DRAWINGS, HIGHLIGHT_COLOR } from './drawings';

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({
  name,
  width = 190,
}: {
  name: IllustrationName;
  width?: number;
}): ReactElement {
  const { colors, isDark } = useTheme();
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 140) / 190} viewBox="0 0 190 140">
        <Ellipse cx={95} cy={72} rx={92} ry={66} fill={colors.accentMuted} />
        <Circle cx={146} cy={32} r={17} fill={HIGHLIGHT_COLOR} />
        <Drawing
          ink={colors.accent}
          paper={isDark ? colors.background : colors.surface}
          tint={colors.accentMuted}
        />
      </Svg>
    </View>
  );
}
