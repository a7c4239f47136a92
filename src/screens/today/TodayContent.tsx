import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LessonSummary } from '../../database/lessonSummaries';
import type { TodayData } from '../../database/today';
import { countMinutesBetween, groupDayAgenda } from '../../domain/agenda';
import { useFormatters } from '../../stores/useFormatters';
import { useStores } from '../../stores/useStores';
import { Banner } from '../../ui/Banner';
import { TransitionView } from '../../ui/layoutTransitions';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { LessonActionSheet } from '../lessonActions/LessonActionSheet';
import { AgendaList } from '../schedule/AgendaList';
import { DailySummaryLink } from '../schedule/DailySummaryLink';
import { CurrentLessonCard } from './CurrentLessonCard';
import { NeedsNoteSection } from './NeedsNoteSection';
import { NextLessonCard } from './NextLessonCard';
import { TodayEmptyState } from './TodayEmptyState';
import { CoverSpacer } from './TodayFrame';
import { TodaySection } from './TodaySection';
import { useTodayBanners } from './useTodayBanners';

interface TodayContentProps {
  data: TodayData;
  onShowMoreNeedingNote: () => void;
}

export const TodayContent = observer(function TodayContent({
  data,
  onShowMoreNeedingNote,
}: TodayContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration, formatTime } = useFormatters();
  const { lessonTimer } = useStores();
  const [menuLesson, setMenuLesson] = useState<LessonSummary | null>(null);
  const { lessons, unmatchedEvents, nowMs, firstLessonAfterToday, tomorrowLessonCount, hasStudents } = data;
  const { currentLessons, nextLesson, laterItems, earlierItems } = groupDayAgenda(
    lessons,
    unmatchedEvents,
    nowMs,
  );
  const banners = useTodayBanners({ hasStudents, currentLessonIds: currentLessons.map(({ id }) => id) });
  const hasLessonCard = currentLessons.length > 0 || nextLesson !== null;
  const listProps = {
    nowMs,
    onPress: ({ id }: LessonSummary) => navigation.navigate('Briefing', { lessonId: id }),
  };

  return (
    <>
      <Column gap="md">
        {!hasLessonCard && banners.length === 0 && <CoverSpacer />}
        {currentLessons.map((lesson) => (
          <CurrentLessonCard
            key={lesson.id}
            lesson={lesson}
            nowMs={nowMs}
            hasActiveTimer={lessonTimer.activeTimer?.lessonId === lesson.id}
          />
        ))}
        {nextLesson && currentLessons.length === 0 && <NextLessonCard lesson={nextLesson} nowMs={nowMs} />}
        {banners.map((banner, index) => (
          <Banner key={banner.title} {...banner} isRaised={index === 0 && !hasLessonCard} />
        ))}
      </Column>
      {nextLesson && currentLessons.length > 0 && (
        <TodaySection
          title={t('today.next')}
          detail={
            <Text color="textSecondary">
              {t('today.startsIn', {
                duration: formatDuration(countMinutesBetween(nowMs, nextLesson.startTimeMs)),
              })}
            </Text>
          }
        >
          <AgendaList items={[nextLesson]} {...listProps} />
        </TodaySection>
      )}
      {data.lessonsNeedingNote.length > 0 && (
        <NeedsNoteSection data={data} onShowMore={onShowMoreNeedingNote} onOpenMenu={setMenuLesson} />
      )}
      {laterItems.length > 0 && (
        <TodaySection title={t('today.later')}>
          <AgendaList items={laterItems} {...listProps} />
        </TodaySection>
      )}
      {earlierItems.length > 0 && (
        <TodaySection title={t('today.earlier')}>
          <AgendaList items={earlierItems} {...listProps} onOpenMenu={setMenuLesson} />
        </TodaySection>
      )}
      {lessons.length === 0 && unmatchedEvents.length === 0 && <TodayEmptyState data={data} />}
      {firstLessonAfterToday && tomorrowLessonCount > 0 && (
        <TransitionView style={styles.tomorrow}>
          <DailySummaryLink
            date={firstLessonAfterToday.localDate}
            title={t('today.tomorrowSummary')}
            subtitle={t('today.tomorrowLessons', {
              count: tomorrowLessonCount,
              time: formatTime(firstLessonAfterToday.startTimeMs),
            })}
          />
        </TransitionView>
      )}
      {menuLesson && <LessonActionSheet lesson={menuLesson} onClose={() => setMenuLesson(null)} />}
    </>
  );
});

const styles = StyleSheet.create({ tomorrow: { marginTop: spacing.sm } });
