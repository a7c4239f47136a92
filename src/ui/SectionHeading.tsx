import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Stack';
import { Text } from './Text';
import { spacing } from './theme/tokens';

interface SectionHeadingProps {
  title: string;
  /** Follows the title, such as a count badge. */
  detail?: ReactNode;
  /** Aligned to the trailing edge. */
  action?: ReactNode;
}

export function SectionHeading({ title, detail, action }: SectionHeadingProps): ReactElement {
  return (
    <Row shouldWrap style={styles.heading}>
      <Row shouldWrap style={styles.title}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {detail}
      </Row>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', paddingLeft: spacing.xs, marginTop: spacing.sm },
  title: { flexShrink: 1 },
});
