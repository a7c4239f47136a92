import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LessonFormOptions } from '../../database/appLessons';
import type { TimeSpan } from '../../domain/calendarEvent';
import type { DeviceCalendar } from '../../domain/calendarSelection';
import { getMaxSeriesEndDate, listWeeklySpans } from '../../domain/lessonSchedule';
import { getMinuteOfDay, MINUTE_MS, toLocalDate, type LocalDate } from '../../domain/localDate';
import { sortByName } from '../../domain/sortByName';
import { addLessons } from '../../stores/lessonScheduling';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SelectField } from '../../ui/form/SelectField';
import { useDiscardConfirmation } from '../../ui/form/useDiscardConfirmation';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import {
  createLessonFormSchema,
  isValidDuration,
  toLessonTime,
  type LessonFormValues,
} from './lessonFormSchema';
import { LessonTimeFields } from './LessonTimeFields';
import { OverlapWarning } from './OverlapWarning';
import { TargetCalendarField } from './TargetCalendarField';
import { WeeklyRepeatFields } from './WeeklyRepeatFields';

const DEFAULT_DURATION_MINUTES = 60;
const START_STEP_MS = 30 * MINUTE_MS;

interface AddLessonFormProps {
  options: LessonFormOptions;
  /** The calendars that can take the events. */
  calendars: DeviceCalendar[];
  studentId?: string;
  date?: LocalDate;
}

function getDefaultValues(
  { options, calendars, studentId, date }: AddLessonFormProps,
  nowMs: number,
): LessonFormValues {
  const { students, latestCalendarId } = options;
  const student = students.length === 1 ? students[0] : students.find(({ id }) => id === studentId);
  const startTimeMs = Math.ceil(nowMs / START_STEP_MS) * START_STEP_MS;
  const startDate = date ?? toLocalDate(startTimeMs);
  return {
    studentId: student?.id ?? '',
    date: startDate,
    minuteOfDay: getMinuteOfDay(startTimeMs),
    durationText: String(student?.durationMinutes ?? DEFAULT_DURATION_MINUTES),
    calendarId: (calendars.find(({ id }) => id === latestCalendarId) ?? calendars[0])?.id ?? null,
    isWeekly: false,
    endDate: startDate,
  };
}

/** Empty while the duration or the end date is invalid. */
function listSpans(values: LessonFormValues): TimeSpan[] {
  const endDate = values.isWeekly ? values.endDate : values.date;
  const isValid = isValidDuration(values.durationText) && endDate <= getMaxSeriesEndDate(values.date);
  return isValid ? listWeeklySpans(toLessonTime(values), endDate) : [];
}

export function AddLessonForm(props: AddLessonFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const { control, formState, handleSubmit, setValue, watch } = useForm<LessonFormValues>({
    defaultValues: getDefaultValues(props, stores.services.clock.getNowMs()),
    resolver: zodResolver(createLessonFormSchema(t)),
  });
  const { allowLeaving } = useDiscardConfirmation(formState.isDirty);
  const { field: studentField, fieldState: studentState } = useController({ control, name: 'studentId' });
  const students = sortByName(props.options.students);
  const spans = listSpans(watch());
  const isDurationEdited = formState.dirtyFields.durationText === true;

  function selectStudent(studentId: string): void {
    studentField.onChange(studentId);
    const durationText = String(students.find(({ id }) => id === studentId)?.durationMinutes);
    if (!isDurationEdited && isValidDuration(durationText)) setValue('durationText', durationText);
  }

  async function saveLessons(values: LessonFormValues): Promise<void> {
    const { studentId, calendarId } = values;
    const name = students.find(({ id }) => id === studentId)?.name ?? '';
    const eventTitle = t('lessonForm.eventTitle', { name });
    const count = await addLessons(stores, { studentId, calendarId, eventTitle, spans: listSpans(values) });
    if (count === 0)
      return stores.toasts.showToast({ kind: 'error', message: t('lessonForm.alreadyBooked', { name }) });
    stores.toasts.showSuccess(t('lessonForm.added', { count }));
    allowLeaving();
    navigation.goBack();
  }

  const saveAction = useAsyncAction(() => handleSubmit(saveLessons)(), t('lessonForm.addFailed'));
  const saveLabel =
    spans.length > 1 ? t('lessonForm.addSeries', { count: spans.length }) : t('lessonForm.add');

  return (
    <Screen
      header={{ navigationButton: 'close', title: t('lessonForm.addTitle') }}
      footer={<Button label={saveLabel} onPress={saveAction.run} isBusy={saveAction.isRunning} shouldFill />}
    >
      <ScreenScrollView>
        <Card>
          <SelectField
            label={t('lessonForm.student')}
            options={students.map((student) => ({
              value: student.id,
              label: student.name,
              leading: <Avatar student={student} size={32} />,
            }))}
            value={studentField.value}
            onChange={selectStudent}
            errorMessage={studentState.error?.message}
          />
          <LessonTimeFields control={control} />
        </Card>
        <WeeklyRepeatFields control={control} />
        <OverlapWarning spans={spans} excludedLessonIds={[]} />
        <TargetCalendarField control={control} calendars={props.calendars} />
      </ScreenScrollView>
    </Screen>
  );
}
