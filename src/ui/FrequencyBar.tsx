import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from './ProgressBar';
import { Row } from './Stack';
import { Text } from './Text';
import { spacing } from './theme/tokens';
import { useIsCompactLayout } from './useIsCompactLayout';

interface FrequencyBarProps {
  label: string;
  count: number;
  maxCount: number;
}

/** One line of an error chart. The label and the count are its text equivalent. */
export function FrequencyBar({ label, count, maxCount }: FrequencyBarProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const bar = (
    <View aria-hidden style={isCompact ? styles.fullWidth : styles.bar}>
      <ProgressBar label={label} fraction={count / maxCount} color="danger" />
    </View>
  );

  return (
    <Row accessible gap={isCompact ? 'xs' : 'md'} shouldWrap>
      <Text style={styles.label}>{label}</Text>
      {!isCompact && bar}
      <Text variant="secondary" color="textSecondary" isTabular style={styles.count}>
        {count}
      </Text>
      {isCompact && bar}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 3 },
  bar: { flex: 2 },
  fullWidth: { width: '100%', marginBottom: spacing.xs },
  count: { minWidth: 16, textAlign: 'right' },
});
