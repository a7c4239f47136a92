import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EditableLesson } from '../../database/appLessons';
import type { TimeSpan } from '../../domain/calendarEvent';
import { listRescheduledSpans } from '../../domain/lessonSchedule';
import { getMinuteOfDay, MINUTE_MS } from '../../domain/localDate';
import { rescheduleLessons } from '../../stores/lessonScheduling';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useDiscardConfirmation } from '../../ui/form/useDiscardConfirmation';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { CalendarPermissionBanner } from '../calendar/CalendarPermissionBanner';
import {
  createLessonFormSchema,
  isValidDuration,
  toLessonTime,
  type LessonFormValues,
} from './lessonFormSchema';
import { LessonTimeFields } from './LessonTimeFields';
import { OverlapWarning } from './OverlapWarning';
import { SeriesScopeCard, type SeriesScope } from './SeriesScopeCard';

export function RescheduleLessonForm({ editableLesson }: { editableLesson: EditableLesson }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const { lesson, followingLessons } = editableLesson;
  const [scope, setScope] = useState<SeriesScope>('single');
  const { control, formState, handleSubmit, watch } = useForm<LessonFormValues>({
    defaultValues: {
      studentId: lesson.studentId,
      date: lesson.localDate,
      minuteOfDay: getMinuteOfDay(lesson.startTimeMs),
      durationText: String(Math.round((lesson.endTimeMs - lesson.startTimeMs) / MINUTE_MS)),
      calendarId: lesson.calendarId,
      isWeekly: false,
      endDate: lesson.localDate,
    },
    resolver: zodResolver(createLessonFormSchema(t)),
  });
  const { allowLeaving } = useDiscardConfirmation(formState.isDirty);
  const lessons = scope === 'single' ? [lesson] : [lesson, ...followingLessons];

  function listSpans(values: LessonFormValues): TimeSpan[] {
    if (!isValidDuration(values.durationText)) return [];
    return listRescheduledSpans(
      lessons.map(({ localDate }) => localDate),
      toLessonTime(values),
    );
  }

  async function saveLessons(values: LessonFormValues): Promise<void> {
    await rescheduleLessons(stores, lessons, listSpans(values));
    stores.toasts.showSuccess(t('lessonForm.moved', { count: lessons.length }));
    allowLeaving();
    navigation.goBack();
  }

  const saveAction = useAsyncAction(() => handleSubmit(saveLessons)(), t('lessonForm.moveFailed'));

  return (
    <Screen
      header={{ navigationButton: 'close', title: t('lessonForm.reschedule') }}
      footer={
        <Button
          label={t('lessonForm.move', { count: lessons.length })}
          onPress={saveAction.run}
          isBusy={saveAction.isRunning}
          shouldFill
        />
      }
    >
      <ScreenScrollView>
        {lesson.calendarId !== null && <CalendarPermissionBanner message={t('lessonForm.accessNeeded')} />}
        <SeriesScopeCard editableLesson={editableLesson} scope={scope} onChange={setScope} />
        <Card>
          <LessonTimeFields control={control} />
        </Card>
        <OverlapWarning spans={listSpans(watch())} excludedLessonIds={lessons.map(({ id }) => id)} />
      </ScreenScrollView>
    </Screen>
  );
}
