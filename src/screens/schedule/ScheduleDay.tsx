import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LessonSummary } from '../../database/lessonSummaries';
import type { ScheduleData } from '../../database/schedule';
import { isConfirmationNeeded, isTakingPlace, sortByStartTime } from '../../domain/agenda';
import { capitalizeText } from '../../i18n/Formatters';
import { useFormatters } from '../../stores/useFormatters';
import { EmptyState } from '../../ui/EmptyState';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { LessonActionSheet } from '../lessonActions/LessonActionSheet';
import { useConfirmLessons } from '../lessonActions/useConfirmLessons';
import { AgendaList } from './AgendaList';
import { ConfirmAllButton } from './ConfirmAllButton';
import { DailySummaryLink } from './DailySummaryLink';

export function ScheduleDay({ data, nowMs }: { data: ScheduleData; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { confirmAll } = useConfirmLessons();
  const [menuLesson, setMenuLesson] = useState<LessonSummary | null>(null);
  const { date, lessons, unmatchedEvents } = data;
  const items = sortByStartTime([...lessons, ...unmatchedEvents]);
  const lessonCount = lessons.filter(isTakingPlace).length;
  const unconfirmedIds = lessons.filter((lesson) => isConfirmationNeeded(lesson, nowMs)).map(({ id }) => id);

  function openLesson({ id: lessonId, status, isNoteResolved }: LessonSummary): void {
    navigation.navigate(status === 'held' && isNoteResolved ? 'NoteEditor' : 'Briefing', { lessonId });
  }

  return (
    <>
      <SectionHeading
        title={capitalizeText(formatDate(date, 'long'))}
        detail={
          lessonCount > 0 &&
          unconfirmedIds.length === 0 && (
            <Text color="textSecondary">{t('common.lessonCount', { count: lessonCount })}</Text>
          )
        }
        action={unconfirmedIds.length > 0 && <ConfirmAllButton onPress={() => confirmAll(unconfirmedIds)} />}
      />
      {items.length > 0 ? (
        <AgendaList key={date} items={items} nowMs={nowMs} onPress={openLesson} onOpenMenu={setMenuLesson} />
      ) : (
        <EmptyState
          illustration="calendar"
          title={t('schedule.emptyTitle')}
          message={t('schedule.emptyMessage')}
        />
      )}
      {lessonCount > 0 && (
        <DailySummaryLink
          date={date}
          title={t('schedule.dailySummary')}
          subtitle={t('schedule.dailySummaryHint')}
        />
      )}
      {menuLesson && <LessonActionSheet lesson={menuLesson} onClose={() => setMenuLesson(null)} />}
    </>
  );
}
