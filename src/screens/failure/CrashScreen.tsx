import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureScreen } from './FailureScreen';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <FailureScreen title={t('common.crashTitle')} message={t('common.crashMessage')} onRetry={onRetry} />
  );
}
