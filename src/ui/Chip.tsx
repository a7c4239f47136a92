import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useServices } from '../stores/useStores';
import { Icon, InlineIcon } from './Icon';
import { SelectionFill } from './SelectionFill';
import { Text } from './Text';
import { radius, spacing } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';
import { Touchable } from './Touchable';

const CHECK_SIZE = 14;
const CHECK_GAP = 2;

interface ChipProps {
  label: string;
  onPress: () => unknown;
  /** A selected checkbox shows a check mark. */
  role?: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  /** "muted" is for use on a card, and "surface" on the screen background. */
  variant?: 'muted' | 'surface' | 'dashed';
  icon?: LucideIcon;
  /** Replaces `label` for screen readers when it is ambiguous out of context. */
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  variant = 'muted',
  icon,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const color = isSelected ? 'onAccent' : 'text';
  const isCheckbox = role === 'checkbox';
  const hasCheck = isCheckbox && isSelected;

  function handlePress(): void {
    haptics.playFeedback('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={spacing.xs}
      onPress={handlePress}
      style={[styles.chip, styles[variant], isCheckbox && styles.checkbox, hasCheck && styles.checked]}
    >
      <SelectionFill isSelected={isSelected} />
      {hasCheck && <Icon icon={Check} size={CHECK_SIZE} color={color} />}
      {icon && !hasCheck && <InlineIcon icon={icon} size={15} color={color} />}
      <Text variant="secondary" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    maxWidth: '100%',
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  checkbox: { gap: CHECK_GAP, paddingHorizontal: spacing.lg },
  // The check mark takes its width from the padding, so that a tap does not reflow the other chips.
  checked: { paddingHorizontal: spacing.lg - (CHECK_SIZE + CHECK_GAP) / 2 },
  muted: { backgroundColor: colors.surfaceMuted },
  surface: { backgroundColor: colors.surface },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textSecondary },
  label: { flexShrink: 1, fontWeight: '500' },
}));
