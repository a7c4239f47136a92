import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { LiveQuery } from '../stores/useLiveQuery';
import { EmptyState } from './EmptyState';
import { spacing } from './theme/tokens';
import { useTheme } from './theme/useTheme';

const INDICATOR_DELAY_MS = 400;

/** Appears only after a delay, so that a fast load does not flash. */
export function LoadingState(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), INDICATOR_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isVisible ? (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={styles.indicator} />
  ) : null;
}

export function ErrorState({ onRetry }: { onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="warning"
      title={t('common.loadFailedTitle')}
      message={t('common.loadFailedMessage')}
      action={{ label: t('common.retry'), icon: RotateCw, onPress: onRetry }}
    />
  );
}

interface QueryViewProps<Data> {
  query: LiveQuery<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading state, the error state with a retry, or `children` with the data. */
export const QueryView = observer(function QueryView<Data>({
  query,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.status === 'loading') return <LoadingState />;
  if (query.status === 'failed') return <ErrorState onRetry={query.retry} />;
  return children(query.data);
});

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: spacing.xxl } });
