import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LessonSummary } from '../../database/lessonSummaries';
import { countMinutesBetween } from '../../domain/agenda';
import { useFormatters } from '../../stores/useFormatters';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';
import { FeaturedLessonCard } from './FeaturedLessonCard';

interface CurrentLessonCardProps {
  lesson: LessonSummary;
  nowMs: number;
  hasActiveTimer: boolean;
}

export function CurrentLessonCard({ lesson, nowMs, hasActiveTimer }: CurrentLessonCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormatters();
  const isCompact = useIsCompactLayout();
  const { id: lessonId, startTimeMs, endTimeMs } = lesson;

  return (
    <FeaturedLessonCard
      lesson={lesson}
      badge={!isCompact && <Badge label={t('today.now')} tone="accent" hasDot />}
    >
      <Column gap="sm">
        <ProgressBar
          fraction={(nowMs - startTimeMs) / (endTimeMs - startTimeMs)}
          label={t('today.progress')}
        />
        <Row shouldWrap style={styles.times}>
          <Text variant="caption" color="textSecondary" isTabular>
            {t('today.elapsed', { duration: formatDuration(countMinutesBetween(startTimeMs, nowMs)) })}
          </Text>
          <Text variant="caption" color="textSecondary" isTabular>
            {t('today.remaining', { duration: formatDuration(countMinutesBetween(nowMs, endTimeMs)) })}
          </Text>
        </Row>
      </Column>
      <Row shouldWrap>
        <Button
          label={t(hasActiveTimer ? 'today.openTimer' : 'today.timer')}
          icon={Timer}
          variant="secondary"
          size="medium"
          shouldFill
          onPress={() => navigation.navigate('LessonTimer', { lessonId })}
        />
        <Button
          label={t(lesson.isNoteResolved ? 'today.editNote' : 'today.writeNote')}
          icon={PenLine}
          size="medium"
          shouldFill
          onPress={() => navigation.navigate('NoteEditor', { lessonId })}
        />
      </Row>
    </FeaturedLessonCard>
  );
}

const styles = StyleSheet.create({ times: { justifyContent: 'space-between' } });
