import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewerSchemaError } from '../../database/applyMigrations';
import { FailureScreen } from './FailureScreen';

export function DatabaseErrorScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const message =
    error instanceof NewerSchemaError ? t('common.newerDatabaseMessage') : t('common.databaseFailedMessage');
  return <FailureScreen title={t('common.databaseFailedTitle')} message={message} onRetry={onRetry} />;
}
