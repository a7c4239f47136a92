import type { ReactElement } from 'react';
import { useController, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LessonSummary } from '../../database/lessonSummaries';
import { isChargedByDefault } from '../../domain/lessonCharge';
import type { ConfirmedLessonStatus } from '../../domain/lessonStatus';
import type { NoteValues } from '../../domain/noteContent';
import { ListCard } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { useChargeSubtitle } from '../lessonActions/useChargeSubtitle';

const STATUSES: ConfirmedLessonStatus[] = ['held', 'cancelled', 'noShow'];

export function StatusControl({ form }: { form: UseFormReturn<NoteValues> }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'status' });

  function selectStatus(status: ConfirmedLessonStatus): void {
    if (status === field.value) return;
    field.onChange(status);
    form.setValue('isCharged', isChargedByDefault(status));
  }

  return (
    <SegmentedControl
      label={t('note.status')}
      options={STATUSES.map((status) => ({ value: status, label: t(`common.lessonStatus.${status}`) }))}
      value={field.value}
      onChange={selectStatus}
    />
  );
}

export function ChargedSwitch({
  control,
  lesson,
}: {
  control: Control<NoteValues>;
  lesson: LessonSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'isCharged' });
  const subtitle = useChargeSubtitle({ lessonId: lesson.id, isCharged: field.value });
  return (
    <ListCard>
      <SwitchRow
        title={t('common.charged')}
        subtitle={subtitle}
        value={field.value}
        onChange={field.onChange}
      />
    </ListCard>
  );
}
