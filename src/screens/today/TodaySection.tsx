import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TransitionView } from '../../ui/layoutTransitions';
import { SectionHeading } from '../../ui/SectionHeading';
import { spacing } from '../../ui/theme/tokens';

type TodaySectionProps = ComponentProps<typeof SectionHeading> & { children: ReactNode };

/** A heading and its list, which slide together when an earlier section changes height. */
export function TodaySection({ children, ...headingProps }: TodaySectionProps): ReactElement {
  return (
    <TransitionView style={styles.section}>
      <SectionHeading {...headingProps} />
      {children}
    </TransitionView>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
