import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { radius } from './theme/tokens';
import { useTheme } from './theme/useTheme';
import { useTransitionValue } from './useTransitionValue';

const INITIAL_SCALE = 0.8;

/** The accent background of a selected round control, which grows and fades in. It must be the first child. */
export function SelectionFill({ isSelected }: { isSelected: boolean }): ReactElement {
  const { colors } = useTheme();
  const progress = useTransitionValue(isSelected ? 1 : 0);
  const animatedStyle = useAnimatedStyle(
    () => ({
      opacity: progress.get(),
      transform: [{ scale: INITIAL_SCALE + (1 - INITIAL_SCALE) * progress.get() }],
    }),
    [progress],
  );
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.fill, { backgroundColor: colors.accent }, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({ fill: { borderRadius: radius.full } });
