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
    <View style={styles.row}>
      <View style={[styles.content, { flexBasis: minContentWidth }]}>{children}</View>
      <Row style={styles.actions}>{actions}</Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
  content: { flexGrow: 1, flexShrink: 1 },
  // The negative margin absorbs the content's bottom padding on a second line, and cancels out on the first.
  actions: { marginTop: -spacing.md, paddingTop: spacing.md, paddingBottom: 0 },
});
