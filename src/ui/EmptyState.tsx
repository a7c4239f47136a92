import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import { Column } from './Stack';
import { Text } from './Text';
import { spacing } from './theme/tokens';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; icon?: LucideIcon; onPress: () => unknown };
  /** Secondary actions. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" style={styles.container}>
      <Illustration name={illustration} />
      <Column gap="xs" style={styles.text}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  text: { maxWidth: '100%' },
});
