import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { TransitionView } from './layoutTransitions';
import { radius, spacing } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';

interface CardProps extends ViewProps {
  variant?: 'flat' | 'raised' | 'accent';
}

export function Card({ variant = 'flat', style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles.padded, styles[variant], style]} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

interface ListCardProps {
  /** Animates the addition, removal and reordering of rows. Each row needs a stable key. */
  hasTransitions?: boolean;
  children: ReactNode;
}

/** A card of rows with a divider between each pair of children. */
export function ListCard({ hasTransitions, children }: ListCardProps): ReactElement {
  const styles = useStyles();
  const Container = hasTransitions ? TransitionView : View;
  const RowContainer = hasTransitions ? TransitionView : Fragment;
  return (
    <Container style={[styles.card, styles.flat, styles.list]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <RowContainer key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </RowContainer>
        ))}
    </Container>
  );
}

interface ListCardItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row of a virtualized list. Together the rows look like a ListCard. */
export function ListCardItem({ index, itemCount, children }: ListCardItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        styles.list,
        index === 0 && styles.firstItem,
        index === itemCount - 1 && styles.lastItem,
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.surface },
  padded: { padding: spacing.lg, gap: spacing.md },
  flat: { boxShadow: '0 1px 2px rgba(30, 28, 25, 0.05)' },
  raised: { boxShadow: '0 8px 20px rgba(20, 18, 15, 0.14)' },
  accent: { backgroundColor: colors.accentMuted },
  list: { paddingHorizontal: spacing.lg },
  divider: { height: 1, backgroundColor: colors.border },
  item: { backgroundColor: colors.surface },
  firstItem: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastItem: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
