import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LiveQuery } from '../../stores/useLiveQuery';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import type { ScreenHeaderProps } from '../../ui/ScreenHeader';

interface LessonQueryScreenProps<Data> {
  /** Its data is null when the lesson does not exist. */
  query: LiveQuery<Data | null>;
  /** The header of the loading, error and missing states. */
  header: ScreenHeaderProps;
  /** Renders the whole screen. */
  children: (data: Data) => ReactNode;
}

/** The states that the screens of a single lesson share. */
export function LessonQueryScreen<Data>({
  query,
  header,
  children,
}: LessonQueryScreenProps<Data>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (query.data) return <>{children(query.data)}</>;

  return (
    <Screen header={header}>
      <ScreenScrollView>
        <QueryView query={query}>
          {() => (
            <EmptyState
              illustration="search"
              title={t('common.lessonMissingTitle')}
              message={t('common.lessonMissingMessage')}
              action={{ label: t('briefing.goBack'), onPress: () => navigation.goBack() }}
            />
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
