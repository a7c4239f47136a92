import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui/Chip';
import { DateField, TimeField } from '../../ui/form/DateTimeFields';
import { FieldRow } from '../../ui/form/Field';
import { FormTextField } from '../../ui/form/TextField';
import { Row } from '../../ui/Stack';
import type { LessonFormValues } from './lessonFormSchema';

/** Two groups, so that a narrow screen wraps them into even rows. */
const COMMON_DURATION_GROUPS = [
  ['25', '30', '45'],
  ['50', '60', '90'],
];

export function LessonTimeFields({ control }: { control: Control<LessonFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { field: date } = useController({ control, name: 'date' });
  const { field: time } = useController({ control, name: 'minuteOfDay' });
  const { field: duration } = useController({ control, name: 'durationText' });

  return (
    <>
      <FieldRow>
        <DateField label={t('lessonForm.date')} value={date.value} onChange={date.onChange} shouldFill />
        <TimeField label={t('lessonForm.time')} value={time.value} onChange={time.onChange} shouldFill />
      </FieldRow>
      <FormTextField
        control={control}
        name="durationText"
        label={t('lessonForm.duration')}
        suffix={t('lessonForm.minutesUnit')}
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={3}
        selectTextOnFocus
      />
      <Row shouldWrap role="radiogroup" aria-label={t('lessonForm.commonDurations')}>
        {COMMON_DURATION_GROUPS.map((durationTexts) => (
          <Row key={durationTexts[0]}>
            {durationTexts.map((durationText) => (
              <Chip
                key={durationText}
                role="radio"
                label={durationText}
                isSelected={duration.value === durationText}
                onPress={() => duration.onChange(durationText)}
              />
            ))}
          </Row>
        ))}
      </Row>
    </>
  );
}
