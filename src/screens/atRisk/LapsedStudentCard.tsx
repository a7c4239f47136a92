import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import History from 'lucide-react-native/icons/history';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { setStudentSnooze, type LapsedStudent } from '../../database/atRisk';
import { getRangeDateStyle } from '../../documents/formatReport';
import { addLocalDays, countDaysBetween, toLocalDate, toTimeMs } from '../../domain/localDate';
import { SNOOZE_DURATION_DAYS } from '../../domain/studentRisk';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useFormatters } from '../../stores/useFormatters';
import { useStores } from '../../stores/useStores';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { spacing } from '../../ui/theme/tokens';
import { IconLine } from '../students/IconLine';
import { StudentLinkRow } from '../students/StudentLinkRow';

const CATEGORY_TONES = { atRisk: 'danger', singleLesson: 'warning', snoozed: 'neutral' } as const;

export const LapsedStudentCard = observer(function LapsedStudentCard({
  student,
}: {
  student: LapsedStudent;
}): ReactElement {
  const { id: studentId, name, category, lastLessonDate, snoozedUntilMs, messageOpenedAtMs } = student;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { clock, database, toasts } = useStores();
  const isSnoozed = category === 'snoozed';

  function formatSnoozeEnd(timeMs: number): string {
    return t('atRisk.snoozedUntil', { date: formatDate(toLocalDate(timeMs), 'dayMonth') });
  }

  function formatMessageOpened(timeMs: number): string {
    const dayCount = countDaysBetween(toLocalDate(timeMs), clock.todayDate);
    return dayCount <= 0
      ? t('atRisk.messageOpenedToday')
      : t('atRisk.messageOpenedDays', { count: dayCount });
  }

  function writeSnooze(timeMs: number | null): Promise<void> {
    return database.write((handle) => setStudentSnooze(handle, { studentId, snoozedUntilMs: timeMs }));
  }

  const toggleSnoozeAction = useAsyncAction(async () => {
    const endTimeMs = isSnoozed ? null : toTimeMs(addLocalDays(clock.todayDate, SNOOZE_DURATION_DAYS));
    await writeSnooze(endTimeMs);
    const message = endTimeMs === null ? t('atRisk.snoozeEnded') : formatSnoozeEnd(endTimeMs);
    toasts.showUndo(message, () => writeSnooze(snoozedUntilMs));
  });

  return (
    <Card style={styles.card}>
      <StudentLinkRow
        student={student}
        subtitle={t('atRisk.history', {
          lessons: t('common.lessonCount', { count: student.heldLessonCount }),
          date: formatDate(
            lastLessonDate,
            getRangeDateStyle({ startDate: lastLessonDate, endDate: clock.todayDate }),
          ),
        })}
        badges={
          <Badge
            label={t('common.dayCount', { count: countDaysBetween(lastLessonDate, clock.todayDate) })}
            tone={CATEGORY_TONES[category]}
          />
        }
      />
      {messageOpenedAtMs !== null && (
        <IconLine icon={History} text={formatMessageOpened(messageOpenedAtMs)} />
      )}
      {isSnoozed && snoozedUntilMs !== null && (
        <IconLine icon={AlarmClock} text={formatSnoozeEnd(snoozedUntilMs)} />
      )}
      <Row shouldWrap style={styles.actions}>
        <Button
          label={t(isSnoozed ? 'atRisk.endSnooze' : 'atRisk.snooze')}
          accessibilityLabel={t(isSnoozed ? 'atRisk.endSnoozeLabel' : 'atRisk.snoozeLabel', { name })}
          variant="secondary"
          size="medium"
          shouldFill
          onPress={toggleSnoozeAction.run}
        />
        <Button
          label={t('atRisk.message')}
          accessibilityLabel={t('atRisk.messageLabel', { name })}
          icon={MessageCircle}
          variant={isSnoozed ? 'secondary' : 'primary'}
          size="medium"
          shouldFill
          onPress={() => navigation.navigate('MessagePreview', { kind: 'winBack', studentId })}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: spacing.xs },
  actions: { marginTop: spacing.sm },
});
