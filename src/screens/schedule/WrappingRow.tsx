import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/Stack';
import { spacing } from '../../ui/theme/tokens';

interface WrappingRowProps {
  /** `actions` move to a second line when `children` would have less width than this. */
  minContentWidth: number;
  actions: ReactNode;
  children: ReactNode;
}

export function WrappingRow({ minContentWidth, actions, children }: WrappingRowProps): ReactElement {
  return (
    <Row gap="xs" shouldWrap style={styles.row}>
      <View style={[styles.content, { flexBasis: minContentWidth }]}>{children}</View>
      <Row style={styles.actions}>{actions}</Row>
    </Row>
  );
}

// The row takes over the content's bottom padding, so the spacing is even on one line and on two.
const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', rowGap: 0, paddingBottom: spacing.md },
  content: { flexGrow: 1, flexShrink: 1, marginBottom: -spacing.md },
  actions: { paddingTop: spacing.md },
});
