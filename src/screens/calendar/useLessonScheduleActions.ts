import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { useTranslation } from 'react-i18next';
import { findLinkTarget } from '../../database/eventRules';
import type { LessonSummary } from '../../database/lessonSummaries';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import type { SheetAction } from '../../ui/ActionSheet';
import { useSaveEventChoice } from './useSaveEventChoice';

/** The returned function lists the actions that change when a lesson is, or whose it is. */
export function useLessonScheduleActions(): (lesson: LessonSummary) => SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useStores();
  const saveChoice = useSaveEventChoice();
  const ignoreEvent = useAsyncAction(async (lessonId: string) => {
    const target = await database.read((handle) => findLinkTarget(handle, { lessonId }));
    if (target) await saveChoice({ target, scope: 'occurrence', student: null });
  });

  return ({ id: lessonId, source, status }) => {
    if (source === 'calendar') {
      return [
        {
          label: t('calendar.changeStudent'),
          icon: UserRoundPen,
          onPress: () => navigation.navigate('LinkEvent', { lessonId }),
        },
        {
          label: t('calendar.notALesson'),
          icon: EyeOff,
          isDestructive: true,
          onPress: () => ignoreEvent.run(lessonId),
        },
      ];
    }
    const rescheduleAction = {
      label: t('lessonForm.reschedule'),
      icon: CalendarClock,
      onPress: () => navigation.navigate('LessonForm', { lessonId }),
    };
    const deleteAction = {
      label: t('lessonForm.deleteTitle'),
      icon: Trash,
      isDestructive: true,
      onPress: () => navigation.navigate('LessonForm', { lessonId, isDeleting: true }),
    };
    return status === 'scheduled' ? [rescheduleAction, deleteAction] : [deleteAction];
  };
}
