import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../stores/useStores';
import { Icon } from './Icon';
import { SelectionFill } from './SelectionFill';
import { Column } from './Stack';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, radius, spacing } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  label: string;
  subtitle?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
  trailing?: ReactNode;
  isDisabled?: boolean;
}

export function CheckboxRow({
  label,
  subtitle,
  isChecked,
  onChange,
  trailing,
  isDisabled,
}: CheckboxRowProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();

  function toggleCheckbox(): void {
    haptics.playFeedback('selection');
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={toggleCheckbox}
      style={styles.row}
    >
      <View style={[styles.circle, isChecked && styles.checkedCircle]}>
        <SelectionFill isSelected={isChecked} />
        {isChecked && <Icon icon={Check} size={15} color="onAccent" />}
      </View>
      <Column shouldFill>
        <Text>{label}</Text>
        {!!subtitle && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
  },
  circle: {
    width: 24,
    height: 24,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkedCircle: { borderWidth: 0 },
}));
