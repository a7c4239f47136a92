import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findEditableLesson, getLessonFormOptions, type EditableLesson } from '../../database/appLessons';
import type { LocalDate } from '../../domain/localDate';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useRetainedQuery } from '../../stores/useRetainedQuery';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useDeviceCalendars } from '../calendar/useDeviceCalendars';
import { AddLessonForm } from './AddLessonForm';
import { DeleteLessonForm } from './DeleteLessonForm';
import { RescheduleLessonForm } from './RescheduleLessonForm';

type LessonFormParams = {
  /** With `date`, prefills a new lesson. */
  studentId?: string;
  date?: LocalDate;
  /** Reschedules this lesson, or deletes it when `isDeleting` is true. */
  lessonId?: string;
  isDeleting?: boolean;
};

const NewLessonScreen = observer(function NewLessonScreen({
  studentId,
  date,
  onRetry,
}: LessonFormParams & { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const optionsQuery = useRetainedQuery(useLiveQuery(getLessonFormOptions, { studentId }));
  const calendarsQuery = useDeviceCalendars();
  const options = optionsQuery.data;

  // A calendar that cannot be listed leaves the form usable for a lesson that is only in the app.
  if (options?.students.length && calendarsQuery.status !== 'loading') {
    const calendars = (calendarsQuery.data ?? []).filter(
      ({ isWritable, isVisible, isSelected }) => isWritable && isVisible && isSelected,
    );
    return <AddLessonForm options={options} calendars={calendars} studentId={studentId} date={date} />;
  }
  return (
    <Screen header={{ navigationButton: 'close', title: t('lessonForm.addTitle') }}>
      <QueryView query={{ ...optionsQuery, retry: onRetry }}>
        {({ students }) =>
          students.length === 0 && (
            <EmptyState
              illustration="students"
              title={t('lessonForm.noStudentsTitle')}
              message={t('lessonForm.noStudentsMessage')}
              action={{
                label: t('lessonForm.addStudent'),
                icon: Plus,
                onPress: () => navigation.navigate('StudentForm', {}),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
});

function ExistingLessonScreen({
  lessonId,
  isDeleting,
}: LessonFormParams & { lessonId: string }): ReactElement {
  const { t } = useTranslation();
  const lessonQuery = useLiveQuery(findEditableLesson, { lessonId });
  // A deleted lesson stays on screen during the exit transition.
  const [editableLesson, setEditableLesson] = useState<EditableLesson | null>(null);
  if (lessonQuery.data && lessonQuery.data !== editableLesson) setEditableLesson(lessonQuery.data);

  if (editableLesson)
    return isDeleting ? (
      <DeleteLessonForm editableLesson={editableLesson} />
    ) : (
      <RescheduleLessonForm editableLesson={editableLesson} />
    );
  return (
    <Screen header={{ navigationButton: 'close' }}>
      <QueryView query={lessonQuery}>
        {() => (
          <EmptyState
            illustration="calendar"
            title={t('common.lessonMissingTitle')}
            message={t('common.lessonMissingMessage')}
          />
        )}
      </QueryView>
    </Screen>
  );
}

export function LessonFormScreen({ route }: StaticScreenProps<LessonFormParams>): ReactElement {
  const { lessonId } = route.params;
  // A retry remounts the screen, so that the form waits for the calendars again before it selects one.
  const [retryCount, setRetryCount] = useState(0);
  return lessonId === undefined ? (
    <NewLessonScreen key={retryCount} {...route.params} onRetry={() => setRetryCount(retryCount + 1)} />
  ) : (
    <ExistingLessonScreen {...route.params} lessonId={lessonId} />
  );
}
