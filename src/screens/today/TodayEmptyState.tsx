import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LessonSummary } from '../../database/lessonSummaries';
import type { TodayData } from '../../database/today';
import { countDaysBetween } from '../../domain/localDate';
import { useFormatters } from '../../stores/useFormatters';
import { EmptyState } from '../../ui/EmptyState';

export function TodayEmptyState({ data }: { data: TodayData }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();
  const { firstLessonAfterToday, todayDate } = data;

  function describeLesson({ studentName, localDate, startTimeMs }: LessonSummary): string {
    const dayCount = countDaysBetween(todayDate, localDate);
    const day =
      dayCount === 1 ? t('today.tomorrow') : formatDate(localDate, dayCount < 7 ? 'weekday' : 'long');
    return t('today.nextUp', { name: studentName, day, time: formatTime(startTimeMs) });
  }

  return (
    <EmptyState
      illustration="calendar"
      title={t('today.emptyTitle')}
      message={firstLessonAfterToday ? describeLesson(firstLessonAfterToday) : t('today.emptyMessage')}
      action={{
        label: t('schedule.addLesson'),
        icon: Plus,
        onPress: () => navigation.navigate('LessonForm', {}),
      }}
    />
  );
}
