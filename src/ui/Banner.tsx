import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';
import type { Tone } from './theme/themes';
import { spacing } from './theme/tokens';
import { useIsTextVeryLarge } from './useIsTextVeryLarge';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => unknown };
  tone?: Tone;
  isRaised?: boolean;
}

export function Banner({
  icon,
  title,
  message,
  action,
  tone = 'warning',
  isRaised,
}: BannerProps): ReactElement {
  const hasIcon = !useIsTextVeryLarge();
  return (
    <Card variant={isRaised ? 'raised' : 'flat'}>
      <Row gap="md" style={styles.row}>
        {hasIcon && <IconTile icon={icon} tone={tone} />}
        <Column shouldFill>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {message}
          </Text>
          {action && (
            <Row style={styles.action}>
              <Button label={action.label} onPress={action.onPress} variant="secondary" size="small" />
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  action: { marginTop: spacing.sm },
});
