import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listNoteBacklogIds, type LessonSummary } from '../../database/lessonSummaries';
import type { TodayData } from '../../database/today';
import { capitalizeText } from '../../i18n/Formatters';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useFormatters } from '../../stores/useFormatters';
import { useStores } from '../../stores/useStores';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';
import { useConfirmLessons } from '../lessonActions/useConfirmLessons';
import { ConfirmAllButton } from '../schedule/ConfirmAllButton';
import { LessonRowActions } from '../schedule/LessonRowActions';
import { WrappingRow } from '../schedule/WrappingRow';
import { TodaySection } from './TodaySection';

const MIN_CONTENT_WIDTH = 150;

interface NeedsNoteSectionProps {
  data: TodayData;
  onShowMore: () => void;
  onOpenMenu: (lesson: LessonSummary) => void;
}

export function NeedsNoteSection({ data, onShowMore, onOpenMenu }: NeedsNoteSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate, formatTime } = useFormatters();
  const { database } = useStores();
  const { confirmAll, skipNotes } = useConfirmLessons();
  const isCompact = useIsCompactLayout();
  const { lessonsNeedingNote, noteBacklog, todayDate, nowMs } = data;
  const hiddenCount = noteBacklog.lessonCount - lessonsNeedingNote.length;
  const backlogAction = useAsyncAction(async (action: (lessonIds: string[]) => Promise<void>) =>
    action(await database.read((handle) => listNoteBacklogIds(handle, { nowMs }))),
  );

  return (
    <TodaySection
      title={t('today.needsNote')}
      detail={<Badge label={String(noteBacklog.lessonCount)} tone="warning" />}
      action={
        noteBacklog.unconfirmedCount > 0 && <ConfirmAllButton onPress={() => backlogAction.run(confirmAll)} />
      }
    >
      <ListCard hasTransitions>
        {lessonsNeedingNote.map((lesson) => (
          <WrappingRow
            key={lesson.id}
            minContentWidth={MIN_CONTENT_WIDTH}
            actions={
              <LessonRowActions lesson={lesson} nowMs={nowMs} onOpenMenu={onOpenMenu} isCompact={isCompact} />
            }
          >
            <ListRow
              title={lesson.studentName}
              subtitle={`${capitalizeText(formatRelativeDate(lesson.localDate, todayDate))}, ${formatTime(lesson.startTimeMs)}`}
              leading={!isCompact && <Avatar student={{ id: lesson.studentId, name: lesson.studentName }} />}
              onPress={() => navigation.navigate('Briefing', { lessonId: lesson.id })}
            />
          </WrappingRow>
        ))}
        {hiddenCount > 0 && (
          <Button
            key="showMore"
            label={t('today.showMore', { count: hiddenCount })}
            variant="plain"
            onPress={onShowMore}
          />
        )}
        {noteBacklog.unconfirmedCount === 0 && noteBacklog.lessonCount > 1 && (
          <Button
            key="skipAll"
            label={t('today.skipAllNotes')}
            variant="plain"
            onPress={() => backlogAction.run(skipNotes)}
          />
        )}
      </ListCard>
    </TodaySection>
  );
}
