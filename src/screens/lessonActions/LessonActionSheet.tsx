import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Coins from 'lucide-react-native/icons/coins';
import PenOff from 'lucide-react-native/icons/pen-off';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findLessonCharge, type LessonCharge } from '../../database/lessonCharges';
import type { LessonSummary } from '../../database/lessonSummaries';
import { useFormatters } from '../../stores/useFormatters';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import type { SheetAction } from '../../ui/ActionSheet';
import { ListCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { Sheet } from '../../ui/Sheet';
import { useLessonScheduleActions } from '../calendar/useLessonScheduleActions';
import { useTogglePaid } from './useTogglePaid';
import { LessonStatusCard } from './LessonStatusCard';
import { formatChargeSubtitle } from './useChargeSubtitle';
import { useConfirmLessons } from './useConfirmLessons';

function useLessonActions(lesson: LessonSummary, hasEnded: boolean): (charge: LessonCharge) => SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmLesson, reinstateLesson, skipNote } = useConfirmLessons();
  const togglePaid = useTogglePaid();
  const { id: lessonId, status, isCharged } = lesson;

  return function listLessonActions(charge) {
    const isPaidDirectly =
      isCharged && charge.platform === 'private' && charge.packageShareMinorUnits === null;
    const needsNote = hasEnded && !lesson.isNoteResolved && (status === 'scheduled' || status === 'held');
    const actions: (SheetAction | false)[] = [
      status !== 'scheduled' && {
        label: t(isCharged ? 'lessonActions.removeCharge' : 'lessonActions.addCharge'),
        subtitle: formatChargeSubtitle(t, charge, !isCharged),
        icon: isCharged ? CircleOff : Coins,
        onPress: () => confirmLesson(lessonId, status, !isCharged),
      },
      // A cancellation that came from the calendar follows its event, so it cannot be reinstated here.
      status === 'cancelled' &&
        !hasEnded &&
        charge.confirmedAtMs !== null && {
          label: t('lessonActions.reinstate'),
          icon: CalendarCheck,
          onPress: () => reinstateLesson(lessonId),
        },
      isPaidDirectly && {
        label: t(charge.paidAtMs === null ? 'unpaid.markPaid' : 'unpaid.markUnpaid'),
        icon: Wallet,
        onPress: () => togglePaid.run(charge),
      },
      needsNote && { label: t('lessonActions.skipNote'), icon: PenOff, onPress: () => skipNote(lessonId) },
      {
        label: t('lessonActions.setPrice'),
        icon: Tag,
        onPress: () => navigation.navigate('LessonPrice', { lessonId }),
      },
    ];
    return actions.filter((action) => action !== false);
  };
}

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
  const { confirmLesson } = useConfirmLessons();
  const listLessonActions = useLessonActions(lesson, lesson.endTimeMs <= clock.minuteStartMs);
  const listScheduleActions = useLessonScheduleActions();
  const query = useLiveQuery(findLessonCharge, { lessonId: lesson.id });
  // The sheet is presented at its final height.
  if (query.status === 'loading') return null;

  const hasStarted = lesson.startTimeMs <= clock.minuteStartMs;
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
            charge && (
              <>
                <LessonStatusCard
                  lesson={lesson}
                  charge={charge}
                  hasStarted={hasStarted}
                  onConfirm={(status, isCharged) =>
                    closeSheet(() => confirmLesson(lesson.id, status, isCharged))
                  }
                />
                <ListCard>
                  {[...listLessonActions(charge), ...listScheduleActions(lesson)].map((action) => (
                    <ListRow
                      key={action.label}
                      title={action.label}
                      subtitle={action.subtitle}
                      leading={
                        <IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : 'neutral'} />
                      }
                      onPress={() => closeSheet(action.onPress)}
                    />
                  ))}
                </ListCard>
              </>
            )
          }
        </QueryView>
      )}
    </Sheet>
  );
});
