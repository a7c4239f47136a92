import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from './theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent. */
  shouldFill?: boolean;
}

export function Column({ gap, shouldFill, style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[gap && { gap: spacing[gap] }, shouldFill && styles.fill, style]} />;
}

export function Row({
  gap = 'sm',
  shouldWrap,
  style,
  ...props
}: StackProps & { shouldWrap?: boolean }): ReactElement {
  return <Column {...props} gap={gap} style={[styles.row, shouldWrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
