import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';

interface AmountRowProps {
  title: string;
  subtitle?: string;
  amountText?: string;
  /** For an amount that is expected or missing. */
  isMuted?: boolean;
  leading?: ReactNode;
  actions?: ReactNode;
  onPress?: () => unknown;
}

/** A row with a trailing amount, which moves below the title on a narrow screen or with large text. */
export function AmountRow({ subtitle, amountText, isMuted, ...rowProps }: AmountRowProps): ReactElement {
  const isCompact = useIsCompactLayout();
  if (isCompact)
    return <ListRow {...rowProps} subtitle={[amountText, subtitle].filter(Boolean).join('\n')} />;

  return (
    <ListRow
      {...rowProps}
      subtitle={subtitle}
      trailing={
        !!amountText && (
          <Text
            variant={isMuted ? 'body' : 'bodyStrong'}
            color={isMuted ? 'textSecondary' : 'text'}
            isTabular
          >
            {amountText}
          </Text>
        )
      }
    />
  );
}
