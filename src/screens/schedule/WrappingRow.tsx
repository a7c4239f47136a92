import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../../ui/Stack';
import { spacing } from '../../ui/theme/tokens';

const MAX_WIDTH_SCALE = 1.3;

interface WrappingRowProps {
  /** `actions` move to a second line when `children` would have less width than this, scaled for large text. */
  minContentWidth: number;
  actions: ReactNode;
  children: ReactNode;
}

export function WrappingRow({ minContentWidth, actions, children }: WrappingRowProps): ReactElement {
  const flexBasis = minContentWidth * Math.min(useWindowDimensions().fontScale, MAX_WIDTH_SCALE);
  return (
    <Row gap="xs" shouldWrap style={styles.row}>
      <View style={[styles.content, { flexBasis }]}>{children}</View>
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
