import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import type { ScreenHeaderProps } from '../../ui/ScreenHeader';
import { ProposalPicker } from './ProposalPicker';
import { useStudentProposals } from './useStudentProposals';

interface StudentFinderProps {
  header: ScreenHeaderProps;
  /** The next step when no name is found. */
  emptyAction: { label: string; onPress: () => unknown };
  onAdded: () => void;
}

/** A whole screen, shared by onboarding and the Students menu. It requires the calendar permission. */
export function StudentFinder({ header, emptyAction, onAdded }: StudentFinderProps): ReactElement {
  const { t } = useTranslation();
  const query = useStudentProposals();
  if (query.data?.proposals.length)
    return <ProposalPicker {...query.data} header={header} onAdded={onAdded} />;

  return (
    <Screen header={header}>
      <ScreenScrollView>
        <QueryView query={query}>
          {() => (
            <EmptyState
              illustration="search"
              title={t('findStudents.emptyTitle')}
              message={t('findStudents.emptyMessage')}
              action={emptyAction}
            />
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
