import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { findStudentOverview } from '../../database/studentOverview';
import { getTimeline, TIMELINE_PAGE_SIZE } from '../../database/timeline';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { QueryView } from '../../ui/QueryView';
import { Screen, ScreenList, ScreenScrollView } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/theme/tokens';
import { PackageTab } from '../packages/PackageTab';
import { PricesTab } from '../prices/PricesTab';
import { DeletedStudentState } from '../students/DeletedStudentState';
import { ErrorsTab } from './ErrorsTab';
import { HomeworkTab } from './HomeworkTab';
import { StudentActions } from './StudentActions';
import { StudentNotices } from './StudentNotices';
import { StudentSummary } from './StudentSummary';
import { EmptyTimeline, NextLessonRow, TimelineRow } from './TimelineRows';

const TABS = ['timeline', 'homework', 'errors', 'package', 'prices'] as const;
type Tab = (typeof TABS)[number];

// The timeline is the list's data. Every other tab is its footer, so that the header stays mounted.
const FOOTER_TABS = { homework: HomeworkTab, errors: ErrorsTab, package: PackageTab, prices: PricesTab };

export const StudentDetailScreen = observer(function StudentDetailScreen({
  route,
}: StaticScreenProps<{ studentId: string; tab?: Tab }>): ReactElement {
  const { studentId, tab = 'timeline' } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useStores().clock.minuteStartMs;
  const [limit, setLimit] = useState(TIMELINE_PAGE_SIZE);
  const overviewQuery = useLiveQuery(findStudentOverview, { studentId, nowMs });
  const timelineQuery = useLiveQuery(getTimeline, { studentId, nowMs, limit });
  const timeline = tab === 'timeline' ? timelineQuery.data : undefined;
  const FooterTab = tab === 'timeline' ? null : FOOTER_TABS[tab];

  function retryQueries(): void {
    overviewQuery.retry();
    timelineQuery.retry();
  }

  const actions = overviewQuery.data && (
    <StudentActions overview={overviewQuery.data} hasNextLesson={!!timelineQuery.data?.nextLesson} />
  );
  const tabControl = (
    <SegmentedControl
      role="tab"
      label={t('studentDetail.tabsLabel')}
      options={TABS.map((value) => ({ value, label: t(`studentDetail.tabs.${value}`) }))}
      value={tab}
      onChange={(selectedTab) => navigation.dispatch(CommonActions.setParams({ tab: selectedTab }))}
    />
  );
  const footer = FooterTab ? (
    <FooterTab studentId={studentId} />
  ) : (
    <QueryView query={timelineQuery}>
      {({ nextLesson, entries }) =>
        !nextLesson && entries.length === 0 && <EmptyTimeline studentId={studentId} />
      }
    </QueryView>
  );

  return (
    <Screen header={{ navigationButton: 'back', actions }}>
      <QueryView query={{ ...overviewQuery, retry: retryQueries }}>
        {(overview) =>
          overview === null ? (
            <ScreenScrollView>
              <DeletedStudentState />
            </ScreenScrollView>
          ) : (
            <ScreenList
              data={timeline?.entries ?? []}
              renderItem={({ item }) => <TimelineRow entry={item} />}
              onEndReached={() => {
                if (timeline?.hasMoreEntries) setLimit(timeline.entries.length + TIMELINE_PAGE_SIZE);
              }}
              ListHeaderComponent={
                <>
                  <StudentSummary overview={overview} />
                  <StudentNotices overview={overview} />
                  {tabControl}
                  {timeline?.nextLesson && <NextLessonRow lesson={timeline.nextLesson} />}
                </>
              }
              ListFooterComponent={footer}
              ListFooterComponentStyle={styles.footer}
            />
          )
        }
      </QueryView>
    </Screen>
  );
});

const styles = StyleSheet.create({ footer: { flexGrow: 1, gap: spacing.md } });
