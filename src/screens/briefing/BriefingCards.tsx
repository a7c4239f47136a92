import { useNavigation } from '@react-navigation/native';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Briefing } from '../../database/lessonViews';
import { getErrorTagLabel } from '../../i18n/getErrorTagLabel';
import { useFormatters } from '../../stores/useFormatters';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { Card, Divider } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { FieldLabel } from '../../ui/FieldLabel';
import { FrequencyBar } from '../../ui/FrequencyBar';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { NOTE_FIELD_ICONS } from '../note/noteFieldIcons';
import { HomeworkChecklist } from './HomeworkChecklist';

interface CardProps {
  briefing: Briefing;
}

const MAX_HEADLINE_PLAN_LENGTH = 160;

export const PlanCard = observer(function PlanCard({ briefing }: CardProps): ReactElement {
  const { t } = useTranslation();
  const isToday = briefing.lesson.localDate === useStores().clock.todayDate;
  const { planText } = briefing;
  return (
    <Card variant="accent">
      <Column gap="sm">
        <FieldLabel
          label={isToday ? t('briefing.planForToday') : t('briefing.plan')}
          icon={NOTE_FIELD_ICONS.planText}
          color="accent"
        />
        <Text variant={planText.length > MAX_HEADLINE_PLAN_LENGTH ? 'body' : 'smallTitle'}>{planText}</Text>
      </Column>
    </Card>
  );
});

function PendingHomework({ briefing }: CardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pendingHomework, pendingHomeworkCount, lesson } = briefing;
  const omittedCount = pendingHomeworkCount - pendingHomework.length;
  return (
    <HomeworkChecklist label={t('common.noteFields.homeworkText')} items={pendingHomework}>
      {omittedCount > 0 && (
        <Button
          label={t('briefing.olderHomework', { count: omittedCount })}
          variant="plain"
          size="small"
          onPress={() =>
            navigation.navigate('StudentDetail', { studentId: lesson.studentId, tab: 'homework' })
          }
        />
      )}
    </HomeworkChecklist>
  );
}

export const PreviousLessonCard = observer(function PreviousLessonCard({
  briefing,
}: CardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { todayDate } = useStores().clock;
  const { previousLesson, pendingHomework } = briefing;

  return (
    <Card>
      {previousLesson && (
        <Column gap="xs">
          <FieldLabel
            label={t('briefing.lastLesson', {
              date: formatRelativeDate(previousLesson.localDate, todayDate),
            })}
            icon={NOTE_FIELD_ICONS.coveredText}
          />
          <Text color={previousLesson.coveredText === '' ? 'textSecondary' : 'text'}>
            {previousLesson.coveredText || t('briefing.nothingCovered')}
          </Text>
        </Column>
      )}
      {previousLesson && pendingHomework.length > 0 && <Divider />}
      {pendingHomework.length > 0 && <PendingHomework briefing={briefing} />}
    </Card>
  );
});

export function ErrorsCard({ briefing }: CardProps): ReactElement | null {
  const { t } = useTranslation();
  const { topErrors, recentLessonCount, previousLesson } = briefing;
  const correctionsText = previousLesson?.errorsText ?? '';
  if (topErrors.length === 0 && correctionsText === '') return null;

  return (
    <Card>
      {topErrors.length > 0 && (
        <Column gap="sm">
          <FieldLabel
            label={t('briefing.errorsToWatch', { count: recentLessonCount })}
            icon={NOTE_FIELD_ICONS.errorsText}
          />
          {topErrors.map(({ errorTag, count }) => (
            <FrequencyBar
              key={errorTag.id}
              label={getErrorTagLabel(t, errorTag)}
              count={count}
              maxCount={recentLessonCount}
            />
          ))}
        </Column>
      )}
      {topErrors.length > 0 && correctionsText !== '' && <Divider />}
      {correctionsText !== '' && (
        <Column gap="xs">
          <FieldLabel label={t('briefing.corrections')} icon={SpellCheck} />
          <Text>{correctionsText}</Text>
        </Column>
      )}
    </Card>
  );
}

export function NoNotesState({ briefing }: CardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="notebook"
      title={briefing.lessonNumber === 1 ? t('briefing.firstLessonTitle') : t('briefing.noNotesTitle')}
      message={briefing.hasSavedNote ? t('briefing.onlyNoteMessage') : t('briefing.noNotesMessage')}
    />
  );
}
