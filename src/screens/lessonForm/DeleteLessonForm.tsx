import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditableLesson } from '../../database/appLessons';
import { removeLessons } from '../../stores/lessonScheduling';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { CalendarPermissionBanner } from '../calendar/CalendarPermissionBanner';
import { SeriesScopeCard, type SeriesScope } from './SeriesScopeCard';

export function DeleteLessonForm({ editableLesson }: { editableLesson: EditableLesson }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const { lesson, followingLessons } = editableLesson;
  const [scope, setScope] = useState<SeriesScope>('single');
  const laterLessons = scope === 'single' ? [] : followingLessons;
  const lessons = [lesson, ...laterLessons.filter(({ hasRecords }) => !hasRecords)];
  const keptLessonCount = laterLessons.length + 1 - lessons.length;
  const count = lessons.length;

  const removeAction = useAsyncAction(async () => {
    await removeLessons(stores, lessons);
    stores.toasts.showSuccess(t('lessonForm.deleted', { count }));
    navigation.goBack();
  }, t('lessonForm.deleteFailed'));

  const consequences = [
    lesson.calendarId !== null && t('lessonForm.deleteEvents', { count }),
    lesson.hasRecords && t('lessonForm.deleteRecords'),
    keptLessonCount > 0 && t('lessonForm.keptLessons', { count: keptLessonCount }),
    t('lessonForm.cancelInstead'),
  ];

  return (
    <Screen
      header={{ navigationButton: 'close', title: t('lessonForm.deleteTitle') }}
      footer={
        <Button
          label={t('lessonForm.delete', { count })}
          icon={Trash}
          variant="danger"
          onPress={removeAction.run}
          isBusy={removeAction.isRunning}
          shouldFill
        />
      }
    >
      <ScreenScrollView>
        {lesson.calendarId !== null && <CalendarPermissionBanner message={t('lessonForm.accessNeeded')} />}
        <SeriesScopeCard editableLesson={editableLesson} scope={scope} onChange={setScope} />
        <Banner
          icon={Info}
          tone={lesson.hasRecords ? 'danger' : 'neutral'}
          title={t('lessonForm.irreversible')}
          message={consequences.filter(Boolean).join(' ')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
