import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { InlineIcon } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme/themes';
import { MIN_TOUCH_SIZE, radius, spacing } from './theme/tokens';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';
import { useIsTextVeryLarge } from './useIsTextVeryLarge';

const VARIANT_COLORS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentMuted' },
  danger: { foreground: 'danger', background: 'dangerMuted' },
  plain: { foreground: 'accent', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_COLORS;
  /** "medium" fits a header, and "small" fits a row. */
  size?: 'large' | 'medium' | 'small';
  icon?: LucideIcon;
  /** Replaces `label` for screen readers when it is ambiguous out of context. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shares the width of a wrapping Row with its siblings. */
  shouldFill?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', size = 'large', icon, isDisabled, isBusy, shouldFill } = props;
  const { colors } = useTheme();
  const isTextVeryLarge = useIsTextVeryLarge();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      hitSlop={size === 'small' ? spacing.xs : undefined}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        shouldFill && styles.fill,
        background && { backgroundColor: colors[background] },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />}
      {icon && !isBusy && !isTextVeryLarge && (
        <InlineIcon icon={icon} size={size === 'small' ? 16 : 18} color={foreground} />
      )}
      <Text
        variant={size === 'small' ? 'secondaryStrong' : 'bodyStrong'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  large: { minHeight: 50, paddingHorizontal: spacing.xl },
  medium: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  small: { minHeight: 36, paddingHorizontal: 14, gap: 6 },
  fill: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
