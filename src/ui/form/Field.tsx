import type { ReactElement, ReactNode } from 'react';
import { FieldLabel } from '../FieldLabel';
import { Column } from '../Stack';
import { Text } from '../Text';
import { radius, spacing } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { useIsNarrowerThan } from '../useIsNarrowerThan';

const MIN_TWO_COLUMN_WIDTH = 336;

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Shares the width of a FieldRow with its siblings. */
  shouldFill?: boolean;
}

/** A label, a control, and its hint or error. Fields belong inside a Card. */
export function Field({
  label,
  hint,
  errorMessage,
  shouldFill,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  const fillStyle = useIsNarrowerThan(MIN_TWO_COLUMN_WIDTH) ? styles.fullWidth : styles.fill;
  return (
    <Column style={[styles.field, shouldFill && fillStyle]}>
      <FieldLabel label={label} />
      {children}
      {!!errorMessage && (
        <Text role="alert" variant="secondary" color="danger">
          {errorMessage}
        </Text>
      )}
      {!errorMessage && !!hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** Places `shouldFill` fields side by side, and stacks them on a narrow screen or with large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <Column style={useFieldStyles().row}>{children}</Column>;
}

export const useFieldStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  fill: { flexGrow: 1, flexBasis: 130 },
  fullWidth: { width: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
}));
