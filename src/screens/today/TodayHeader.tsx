import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TodayData } from '../../database/today';
import { isTakingPlace } from '../../domain/agenda';
import type { LocalDate } from '../../domain/localDate';
import { capitalizeText } from '../../i18n/Formatters';
import { useFormatters } from '../../stores/useFormatters';
import { IconButton } from '../../ui/IconButton';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';

interface TodayHeaderProps {
  todayDate: LocalDate;
  /** Undefined until the query has a result. */
  data: TodayData | undefined;
}

export function TodayHeader({ todayDate, data }: TodayHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();

  function describeDay({ lessons, unmatchedEvents, nowMs }: TodayData): string {
    const endTimesMs = lessons.filter(isTakingPlace).map((lesson) => lesson.endTimeMs);
    const count = endTimesMs.length;
    if (count === 0 && unmatchedEvents.length > 0)
      return t('today.eventsToLink', { count: unmatchedEvents.length });
    if (count === 0) return t('today.freeDay');
    const lastEndTimeMs = Math.max(...endTimesMs);
    return lastEndTimeMs > nowMs
      ? t('today.lessonsAhead', { count, time: formatTime(lastEndTimeMs) })
      : t('today.lessonsDone', { count });
  }

  return (
    <>
      <ScreenHeader
        navigationButton="menu"
        navigationButtonVariant="onCover"
        actions={
          <>
            <IconButton
              icon={Search}
              label={t('common.search')}
              variant="onCover"
              onPress={() => navigation.navigate('Search')}
            />
            <IconButton
              icon={Plus}
              label={t('schedule.addLesson')}
              variant="onCover"
              onPress={() => navigation.navigate('LessonForm', {})}
            />
          </>
        }
      />
      <View style={styles.titles}>
        <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.15} style={styles.onCover}>
          {t('today.title', {
            weekday: capitalizeText(formatDate(todayDate, 'weekday')),
            day: formatDate(todayDate, 'day'),
          })}
        </Text>
        <Text variant="secondary" maxFontSizeMultiplier={1.4} style={[styles.onCover, styles.subtitle]}>
          {data ? describeDay(data) : '\u00a0'}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { paddingHorizontal: spacing.lg + spacing.xs, paddingTop: 2, paddingBottom: 21 },
  onCover: { color: '#FFFFFF' },
  // The cover's sun is at the right, and white text is not readable on it.
  subtitle: { maxWidth: '72%' },
});
