import type { ReactElement, ReactNode } from 'react';
import { useController, useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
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

interface ChargedSwitchProps {
  control: Control<NoteValues>;
  lessonId: string;
}

function ChargedSwitch({ control, lessonId }: ChargedSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'isCharged' });
  const subtitle = useChargeSubtitle({ lessonId, isCharged: field.value });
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

/** Adds the switch below `children`, or above them for a missed lesson, where the charge is the main decision. */
export function ChargedSwitchLayout({
  children,
  ...props
}: ChargedSwitchProps & { children: ReactNode }): ReactElement {
  const isHeld = useWatch({ control: props.control, name: 'status' }) === 'held';
  return (
    <>
      {!isHeld && <ChargedSwitch {...props} />}
      {children}
      {isHeld && <ChargedSwitch {...props} />}
    </>
  );
}
