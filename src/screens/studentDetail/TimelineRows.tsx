import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LessonSummary } from '../../database/lessonSummaries';
import type { TimelineEntry } from '../../database/timeline';
import { countDaysBetween, type LocalDate } from '../../domain/localDate';
import { capitalizeText } from '../../i18n/Formatters';
import { getErrorTagLabel } from '../../i18n/getErrorTagLabel';
import { useFormatters } from '../../stores/useFormatters';
import { useStores } from '../../stores/useStores';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { NOTE_FIELD_ICONS } from '../note/noteFieldIcons';
import { IconLine } from '../students/IconLine';

const MAX_DAYS_WITHOUT_YEAR = 300;

interface DatedCardProps {
  date: LocalDate;
  variant?: 'flat' | 'accent';
  onPress: () => void;
  children: ReactNode;
}

const DatedCard = observer(function DatedCard({
  date,
  variant,
  onPress,
  children,
}: DatedCardProps): ReactElement {
  const { formatDate } = useFormatters();
  const hasYear = countDaysBetween(date, useStores().clock.todayDate) > MAX_DAYS_WITHOUT_YEAR;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Column style={styles.date}>
        <Text variant="smallTitle" isCentered maxFontSizeMultiplier={1.3}>
          {formatDate(date, 'day')}
        </Text>
        <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.3}>
          {formatDate(date, 'shortMonth')}
          {hasYear && `\n${date.slice(0, 4)}`}
        </Text>
      </Column>
      <Card variant={variant} style={styles.card}>
        {children}
      </Card>
    </Touchable>
  );
});

export const NextLessonRow = observer(function NextLessonRow({
  lesson,
}: {
  lesson: LessonSummary;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTimeRange } = useFormatters();
  const hasStarted = lesson.startTimeMs <= useStores().clock.minuteStartMs;

  return (
    <DatedCard
      date={lesson.localDate}
      variant="accent"
      onPress={() => navigation.navigate('Briefing', { lessonId: lesson.id })}
    >
      <Row>
        <Column shouldFill>
          <Text variant="bodyStrong" color="accent">
            {t(hasStarted ? 'students.inLesson' : 'studentDetail.nextLesson')}
          </Text>
          <Text variant="secondary" isTabular>
            {capitalizeText(formatDate(lesson.localDate, 'weekday'))} · {formatTimeRange(lesson)}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} color="accent" />
      </Row>
    </DatedCard>
  );
});

function StatusLine({ entry }: { entry: TimelineEntry }): ReactElement {
  const { status, isCharged, isNoteResolved } = entry;
  const { t } = useTranslation();
  const isMissed = status === 'cancelled' || status === 'noShow';
  const isFree = status === 'held' && !isCharged;

  return (
    <Row shouldWrap>
      <Text color="textSecondary" style={styles.status}>
        {status === 'scheduled' ? t('studentDetail.toConfirm') : t(`common.lessonStatus.${status}`)}
      </Text>
      {(isMissed || isFree) && <Badge label={t(isCharged ? 'common.charged' : 'common.notCharged')} />}
      {!isMissed && !isNoteResolved && <Badge label={t('studentDetail.needsNote')} tone="warning" />}
    </Row>
  );
}

export function TimelineRow({ entry }: { entry: TimelineEntry }): ReactElement {
  const { previewText, homeworkText, errorTags } = entry;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStatusImplied = entry.status === 'held' && entry.isCharged && !!previewText;

  return (
    <Column style={styles.spaced}>
      <DatedCard
        date={entry.localDate}
        onPress={() => navigation.navigate('NoteEditor', { lessonId: entry.id })}
      >
        {!isStatusImplied && <StatusLine entry={entry} />}
        {!!previewText && <Text numberOfLines={4}>{previewText}</Text>}
        {!!homeworkText && <IconLine icon={NOTE_FIELD_ICONS.homeworkText} text={homeworkText} />}
        {errorTags.length > 0 && (
          <Row shouldWrap gap="xs">
            {errorTags.map((errorTag) => (
              <Badge key={errorTag.id} label={getErrorTagLabel(t, errorTag)} tone="danger" />
            ))}
          </Row>
        )}
      </DatedCard>
    </Column>
  );
}

export function EmptyTimeline({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="calendar"
      title={t('students.noLessons')}
      message={t('studentDetail.timelineEmptyMessage')}
      action={{
        label: t('studentDetail.addLesson'),
        icon: Plus,
        onPress: () => navigation.navigate('LessonForm', { studentId }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  date: { width: 40, paddingTop: spacing.md },
  card: { flex: 1, gap: spacing.sm, paddingVertical: 14 },
  status: { flexGrow: 1 },
});
