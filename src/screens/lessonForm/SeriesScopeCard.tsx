import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditableLesson } from '../../database/appLessons';
import { Field } from '../../ui/form/Field';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { EventCard } from '../calendar/EventCard';

const SERIES_SCOPES = ['single', 'following'] as const;
export type SeriesScope = (typeof SERIES_SCOPES)[number];

interface SeriesScopeCardProps {
  editableLesson: EditableLesson;
  scope: SeriesScope;
  onChange: (scope: SeriesScope) => void;
}

/** Shows a lesson, and offers to include the rest of its series when it has one. */
export function SeriesScopeCard({ editableLesson, scope, onChange }: SeriesScopeCardProps): ReactElement {
  const { t } = useTranslation();
  const { lesson, studentName, followingLessons } = editableLesson;
  const options = SERIES_SCOPES.map((value) => ({ value, label: t(`lessonForm.scopes.${value}`) }));

  return (
    <EventCard title={studentName} span={lesson} student={{ id: lesson.studentId, name: studentName }}>
      {followingLessons.length > 0 && (
        <Field
          label={t('calendar.scope')}
          hint={t('lessonForm.followingCount', { count: followingLessons.length })}
        >
          <SegmentedControl label={t('calendar.scope')} options={options} value={scope} onChange={onChange} />
        </Field>
      )}
    </EventCard>
  );
}
