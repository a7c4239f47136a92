import type { ReactElement } from 'react';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, spacing } from '../../ui/theme/tokens';
import { createStylesHook } from '../../ui/theme/useTheme';

/** An amount that a form calculates while the tutor types. */
export function AmountSummary({ label, amountText }: { label: string; amountText: string }): ReactElement {
  return (
    <Row accessible aria-live="polite" shouldWrap style={useStyles().summary}>
      <Text variant="secondaryStrong" color="accent">
        {label}
      </Text>
      <Text variant="smallTitle" color="accent" isTabular>
        {amountText}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  summary: {
    justifyContent: 'space-between',
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.accentMuted,
  },
}));
