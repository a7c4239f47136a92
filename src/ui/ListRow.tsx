import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { spacing } from './theme/tokens';
import { Touchable } from './Touchable';
import { useIsCompactLayout } from './useIsCompactLayout';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The default wraps the subtitle without a limit. */
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Non-interactive content inside the pressable area, such as a badge or an amount. */
  trailing?: ReactNode;
  /** Controls beside the pressable area. They are siblings, because a screen reader cannot reach a nested control. */
  actions?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => unknown;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, subtitleLineCount, leading, trailing, actions, hasChevron, onPress } = props;
  const titleLineCount = useIsCompactLayout() ? 4 : 2;
  const content = (
    <>
      {leading}
      <Column shouldFill>
        <Text variant="bodyStrong" numberOfLines={titleLineCount}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </View>
      )}
    </>
  );

  return (
    <Row>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  // The glyph fills a third of its box.
  chevron: { marginLeft: -6, marginRight: -spacing.xs },
});
