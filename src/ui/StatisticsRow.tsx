import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface Statistic {
  value: string;
  label: string;
}

export function StatisticsRow({ statistics }: { statistics: Statistic[] }): ReactElement {
  return (
    <Row style={styles.row}>
      {statistics.map(({ value, label }) => (
        <Column key={label} accessible shouldFill>
          <Text variant="title" isCentered maxFontSizeMultiplier={1.4}>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
