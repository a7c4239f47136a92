import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './theme/themes';
import { radius, spacing } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** Marks something that is happening now. */
  hasDot?: boolean;
}

export function Badge({ label, tone = 'neutral', hasDot }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, hasDot && styles.badgeWithDot, { backgroundColor: colors[background] }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />}
      <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.5} isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  badgeWithDot: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 6, height: 6, borderRadius: radius.full },
});
