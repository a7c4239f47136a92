import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Coins from 'lucide-react-native/icons/coins';
import Gift from 'lucide-react-native/icons/gift';
import PenOff from 'lucide-react-native/icons/pen-off';
import Tag from 'lucide-react-native/icons/tag';
import UserX from 'lucide-react-native/icons/user-x';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import type { LessonCharge } from '../../database/lessonCharges';
import type { LessonSummary } from '../../database/lessonSummaries';
import { isChargedByDefault } from '../../domain/lessonCharge';
import type { ConfirmedLessonStatus } from '../../domain/lessonStatus';
import type { SheetAction } from '../../ui/ActionSheet';
import type { Tone } from '../../ui/theme/themes';
import { useLessonScheduleActions } from '../calendar/useLessonScheduleActions';
import { formatChargeSubtitle } from './useChargeSubtitle';
import { useConfirmLessons } from './useConfirmLessons';
import { useTogglePaid } from './useTogglePaid';

export type LessonAction = SheetAction & { tone?: Tone };
type OptionalAction = LessonAction | false;

const STATUS_TILES = {
  held: { icon: Check, tone: 'accent' },
  noShow: { icon: UserX, tone: 'warning' },
  cancelled: { icon: CalendarX, tone: 'warning' },
} as const;

/** The returned function lists the actions that apply to the lesson at `nowMs`: status, charge, and the rest. */
export function useLessonActionGroups(
  lesson: LessonSummary,
  nowMs: number,
): (charge: LessonCharge) => LessonAction[][] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmLesson, reinstateLesson, skipNotes } = useConfirmLessons();
  const togglePaid = useTogglePaid();
  const listScheduleActions = useLessonScheduleActions();
  const { id: lessonId, status, isCharged } = lesson;
  const hasStarted = lesson.startTimeMs <= nowMs;
  const hasEnded = lesson.endTimeMs <= nowMs;
  const availableStatuses: ConfirmedLessonStatus[] = hasStarted
    ? ['held', 'noShow', 'cancelled']
    : ['cancelled'];

  function listStatusActions(charge: LessonCharge): OptionalAction[] {
    // A cancellation that came from the calendar follows its event, so it cannot be reinstated here.
    const canReinstate = status === 'cancelled' && !hasEnded && charge.confirmedAtMs !== null;
    return [
      ...availableStatuses.map(
        (nextStatus) =>
          nextStatus !== status && {
            ...STATUS_TILES[nextStatus],
            label: hasStarted ? t(`common.lessonStatus.${nextStatus}`) : t('lessonActions.cancelLesson'),
            subtitle: isChargedByDefault(nextStatus)
              ? formatChargeSubtitle(t, charge, true)
              : t('common.notCharged'),
            onPress: () => confirmLesson(lessonId, nextStatus),
          },
      ),
      canReinstate && {
        label: t('lessonActions.reinstate'),
        icon: CalendarCheck,
        onPress: () => reinstateLesson(lessonId),
      },
    ];
  }

  function listChargeActions(charge: LessonCharge): OptionalAction[] {
    if (status === 'scheduled')
      return availableStatuses.map((nextStatus) => ({
        label: t(`lessonActions.oppositeCharge.${nextStatus}`),
        icon: isChargedByDefault(nextStatus) ? Gift : Coins,
        onPress: () => confirmLesson(lessonId, nextStatus, !isChargedByDefault(nextStatus)),
      }));

    const isPaidDirectly =
      isCharged && charge.platform === 'private' && charge.packageShareMinorUnits === null;
    return [
      isPaidDirectly && {
        label: t(charge.paidAtMs === null ? 'unpaid.markPaid' : 'unpaid.markUnpaid'),
        icon: Wallet,
        onPress: () => togglePaid.run(charge),
      },
      {
        label: t(isCharged ? 'lessonActions.removeCharge' : 'lessonActions.addCharge'),
        subtitle: formatChargeSubtitle(t, charge, !isCharged),
        icon: isCharged ? Gift : Coins,
        onPress: () => confirmLesson(lessonId, status, !isCharged),
      },
    ];
  }

  return function listActionGroups(charge) {
    const needsNote = hasEnded && !lesson.isNoteResolved && (status === 'scheduled' || status === 'held');
    const priceAction = {
      label: t('lessonActions.setPrice'),
      icon: Tag,
      onPress: () => navigation.navigate('LessonPrice', { lessonId }),
    };
    const groups: OptionalAction[][] = [
      listStatusActions(charge),
      [...listChargeActions(charge), priceAction],
      [
        needsNote && {
          label: t('lessonActions.skipNote'),
          icon: PenOff,
          onPress: () => skipNotes([lessonId]),
        },
        ...listScheduleActions(lesson),
      ],
    ];
    return groups
      .map((group) => group.filter((action) => action !== false))
      .filter((group) => group.length > 0);
  };
}
