import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from './ProgressBar';
import { Row } from './Stack';
import { Text } from './Text';

interface FrequencyBarProps {
  label: string;
  count: number;
  maxCount: number;
}

/** One line of an error chart. The label and the count are its text equivalent. */
export function FrequencyBar({ label, count, maxCount }: FrequencyBarProps): ReactElement {
  return (
    <Row accessible gap="md">
      <Text style={styles.column}>{label}</Text>
      <View aria-hidden style={styles.column}>
        <ProgressBar label={label} fraction={count / maxCount} color="danger" />
      </View>
      <Text variant="secondary" color="textSecondary" isTabular style={styles.count}>
        {count}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  count: { minWidth: 16, textAlign: 'right' },
});
