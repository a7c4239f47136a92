import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../ui/theme/useTheme';
import { useTransitionValue } from '../../ui/useTransitionValue';

const RING_WIDTH = 12;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface TimerRingProps {
  size: number;
  /** From 0 to 1. The arc starts full, and sweeps to each new value. */
  fraction: number;
  color: string;
}

export function TimerRing({ size, fraction, color }: TimerRingProps): ReactElement {
  const { colors } = useTheme();
  const radius = (size - RING_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: RING_WIDTH, fill: 'none' };
  const animatedFraction = useTransitionValue(fraction, 1);
  const arcProps = useAnimatedProps(
    () => ({ strokeDashoffset: circumference * (1 - animatedFraction.get()) }),
    [animatedFraction, circumference],
  );

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.surfaceMuted} />
        <AnimatedCircle
          {...circle}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={arcProps}
        />
      </Svg>
    </View>
  );
}

// The arc starts at the top.
const styles = StyleSheet.create({ ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] } });
