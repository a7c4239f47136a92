import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DeviceCalendar } from '../../domain/calendarSelection';
import { Card } from '../../ui/Card';
import { SelectField } from '../../ui/form/SelectField';
import { useTheme } from '../../ui/theme/useTheme';
import { CalendarColorDot } from '../calendar/CalendarColorDot';
import type { LessonFormValues } from './lessonFormSchema';

interface TargetCalendarFieldProps {
  control: Control<LessonFormValues>;
  calendars: DeviceCalendar[];
}

export function TargetCalendarField({ control, calendars }: TargetCalendarFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field } = useController({ control, name: 'calendarId' });
  const options = [
    ...calendars.map(({ id, title, sourceName, color }) => ({
      value: id,
      label: sourceName === '' || sourceName === title ? title : `${title} · ${sourceName}`,
      leading: <CalendarColorDot color={color} />,
    })),
    { value: null, label: t('lessonForm.appOnly'), leading: <CalendarColorDot color={colors.border} /> },
  ];

  return (
    <Card>
      <SelectField<string | null>
        label={t('lessonForm.calendar')}
        hint={calendars.length === 0 ? t('lessonForm.noCalendarHint') : undefined}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
}
