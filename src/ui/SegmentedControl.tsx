import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../stores/useStores';
import { Text } from './Text';
import { radius, spacing } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
  /** "tab" switches the content below, and "radio" sets a value. */
  role?: 'tab' | 'radio';
}

/** Segments wrap onto a second line when their labels do not fit. */
export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactElement {
  const { label, options, value, onChange, role = 'radio' } = props;
  const styles = useStyles();
  const { haptics } = useServices();

  function selectOption(option: Option<Value>): void {
    haptics.playFeedback('selection');
    onChange(option.value);
  }

  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => selectOption(option)}
            style={[
              styles.segment,
              options.length > 3 && styles.narrowSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'textSecondary'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: 21,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    minHeight: 36,
    minWidth: 44,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
  },
  narrowSegment: { paddingHorizontal: spacing.xs },
  selectedSegment: {
    backgroundColor: isDark ? colors.background : colors.surface,
    boxShadow: '0 1px 3px rgba(30, 28, 25, 0.12)',
  },
}));
