import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../../domain/localDate';
import { Card } from '../../ui/Card';
import { DateField } from '../../ui/form/DateTimeFields';
import { Field } from '../../ui/form/Field';
import { SegmentedControl } from '../../ui/SegmentedControl';

interface EffectiveDateCardProps {
  /** null is "from the first lesson". */
  value: LocalDate | null;
  /** Applied when the tutor switches from the first lesson to a date. */
  fallbackDate: LocalDate;
  errorMessage?: string;
  onChange: (value: LocalDate | null) => void;
}

export function EffectiveDateCard({
  value,
  fallbackDate,
  errorMessage,
  onChange,
}: EffectiveDateCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Field label={t('prices.appliesFrom')} errorMessage={value === null ? errorMessage : undefined}>
        <SegmentedControl
          label={t('prices.appliesFrom')}
          options={[
            { value: 'firstLesson', label: t('prices.firstLesson') },
            { value: 'date', label: t('prices.aDate') },
          ]}
          value={value === null ? 'firstLesson' : 'date'}
          onChange={(option) => onChange(option === 'date' ? (value ?? fallbackDate) : null)}
        />
      </Field>
      {value !== null && (
        <DateField
          label={t('prices.startDate')}
          hint={t('prices.startDateHint')}
          errorMessage={errorMessage}
          value={value}
          onChange={onChange}
        />
      )}
    </Card>
  );
}
