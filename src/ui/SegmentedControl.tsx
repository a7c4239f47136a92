import { useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useServices } from '../stores/useStores';
import { Text } from './Text';
import { radius, spacing } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';
import { Touchable } from './Touchable';
import { useTransitionValue } from './useTransitionValue';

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

/** Slides behind the selected segment. */
function SelectionIndicator({ layout }: { layout: LayoutRectangle }): ReactElement {
  const styles = useStyles();
  const left = useTransitionValue(layout.x);
  const top = useTransitionValue(layout.y);
  const width = useTransitionValue(layout.width);
  const frameStyle = useAnimatedStyle(
    () => ({ left: left.get(), top: top.get(), width: width.get() }),
    [left, top, width],
  );
  return (
    <Animated.View style={[styles.indicator, styles.selection, { height: layout.height }, frameStyle]} />
  );
}

/** Segments wrap onto a second line when their labels do not fit. */
export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactElement {
  const { label, options, value, onChange, role = 'radio' } = props;
  const styles = useStyles();
  const { haptics } = useServices();
  const [segmentLayouts, setSegmentLayouts] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const selectedLayout = segmentLayouts[value];

  function selectOption(option: Option<Value>): void {
    haptics.playFeedback('selection');
    onChange(option.value);
  }

  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {!!selectedLayout?.width && <SelectionIndicator layout={selectedLayout} />}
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
            onLayout={({ nativeEvent: { layout } }) =>
              setSegmentLayouts((layouts) => ({ ...layouts, [option.value]: layout }))
            }
            style={[
              styles.segment,
              options.length > 3 && styles.narrowSegment,
              // The segment draws the selection itself until it has been measured.
              isSelected && !selectedLayout && styles.selection,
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
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  narrowSegment: { paddingHorizontal: spacing.xs },
  indicator: { position: 'absolute', borderRadius: radius.full },
  selection: {
    backgroundColor: isDark ? colors.background : colors.surface,
    boxShadow: '0 1px 3px rgba(30, 28, 25, 0.12)',
  },
}));
