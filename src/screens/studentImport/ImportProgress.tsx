import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '../../ui/illustrations/Illustration';
import { ProgressBar } from '../../ui/ProgressBar';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';

export function ImportProgress({ label, fraction }: { label: string; fraction: number }): ReactElement {
  return (
    <Column shouldFill gap="lg" style={styles.container}>
      <Illustration name="spreadsheet" />
      <Text role="heading" variant="title" isCentered>
        {label}
      </Text>
      <Column style={styles.bar}>
        <ProgressBar label={label} fraction={fraction} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  bar: { alignSelf: 'stretch' },
});
