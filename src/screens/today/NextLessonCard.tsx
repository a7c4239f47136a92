import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaLesson } from '../../database/schedule';
import { countMinutesBetween } from '../../domain/agenda';
import { useFormatters } from '../../stores/useFormatters';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { describeLowCredit } from '../schedule/describeLowCredit';
import { FeaturedLessonCard } from './FeaturedLessonCard';

/** Leads the screen while no lesson is in progress. */
export function NextLessonCard({ lesson, nowMs }: { lesson: AgendaLesson; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const duration = useFormatters().formatDuration(countMinutesBetween(nowMs, lesson.startTimeMs));
  const creditText = describeLowCredit(t, lesson);

  return (
    <FeaturedLessonCard lesson={lesson} badge={creditText && <Badge label={creditText} tone="warning" />}>
      <Column gap="xs">
        <Text variant="label" color="accent">
          {t('today.nextStartsIn', { duration })}
        </Text>
        {!!lesson.planText && <Text numberOfLines={3}>{t('schedule.plan', { plan: lesson.planText })}</Text>}
      </Column>
      <Button
        label={t('today.openBriefing')}
        icon={BookOpen}
        size="medium"
        onPress={() => navigation.navigate('Briefing', { lessonId: lesson.id })}
      />
    </FeaturedLessonCard>
  );
}
