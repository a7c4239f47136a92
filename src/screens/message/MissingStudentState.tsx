import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';

export function MissingStudentState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="students"
      title={t('messages.studentMissingTitle')}
      message={t('messages.studentMissingMessage')}
    />
  );
}
