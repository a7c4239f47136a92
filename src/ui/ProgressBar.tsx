import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { ColorName } from './theme/themes';
import { radius } from './theme/tokens';
import { createStylesHook, useTheme } from './theme/useTheme';
import { useTransitionValue } from './useTransitionValue';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'accent' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  const widthPercent = useTransitionValue(percent, 0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${widthPercent.get()}%` }), [widthPercent]);

  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { height: 6, borderRadius: radius.full, backgroundColor: colors.surfaceMuted, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radius.full },
}));
