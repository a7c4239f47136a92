import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findLessonCharge } from '../../database/lessonCharges';
import type { LessonSummary } from '../../database/lessonSummaries';
import { useFormatters } from '../../stores/useFormatters';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { ListCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { Sheet } from '../../ui/Sheet';
import { useLessonActionGroups } from './useLessonActionGroups';

interface LessonActionSheetProps {
  lesson: LessonSummary;
  onClose: () => void;
}

/** The menu of a lesson. It shows no amount, because Today opens it. */
export const LessonActionSheet = observer(function LessonActionSheet({
  lesson,
  onClose,
}: LessonActionSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTimeRange } = useFormatters();
  const { clock } = useStores();
  const listActionGroups = useLessonActionGroups(lesson, clock.minuteStartMs);
  const query = useLiveQuery(findLessonCharge, { lessonId: lesson.id });
  // The sheet is presented at its final height.
  if (query.status === 'loading') return null;

  const details = [formatRelativeDate(lesson.localDate, clock.todayDate), formatTimeRange(lesson)];
  if (lesson.status !== 'scheduled')
    details.push(
      t(`common.lessonStatus.${lesson.status}`),
      t(lesson.isCharged ? 'common.charged' : 'common.notCharged'),
    );

  return (
    <Sheet title={lesson.studentName} subtitle={details.join(' · ')} onClose={onClose}>
      {(closeSheet) => (
        <QueryView query={query}>
          {(charge) =>
            charge &&
            listActionGroups(charge).map((actions, groupIndex) => (
              <ListCard key={groupIndex}>
                {actions.map(({ label, subtitle, icon, tone = 'neutral', isDestructive, onPress }) => (
                  <ListRow
                    key={label}
                    title={label}
                    subtitle={subtitle}
                    leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />}
                    onPress={() => closeSheet(onPress)}
                  />
                ))}
              </ListCard>
            ))
          }
        </QueryView>
      )}
    </Sheet>
  );
});
