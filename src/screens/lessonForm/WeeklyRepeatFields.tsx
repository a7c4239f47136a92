import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMaxSeriesEndDate } from '../../domain/lessonSchedule';
import { addLocalDays } from '../../domain/localDate';
import { useFormatters } from '../../stores/useFormatters';
import { ListCard } from '../../ui/Card';
import { DateField } from '../../ui/form/DateTimeFields';
import { SwitchRow } from '../../ui/SwitchRow';
import { spacing } from '../../ui/theme/tokens';
import type { LessonFormValues } from './lessonFormSchema';

const DEFAULT_SERIES_LESSON_COUNT = 10;

export function WeeklyRepeatFields({ control }: { control: Control<LessonFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const date = useWatch({ control, name: 'date' });
  const { field: isWeekly } = useController({ control, name: 'isWeekly' });
  const { field: endDate, fieldState } = useController({ control, name: 'endDate' });

  function setIsWeekly(value: boolean): void {
    if (value) endDate.onChange(addLocalDays(date, (DEFAULT_SERIES_LESSON_COUNT - 1) * 7));
    isWeekly.onChange(value);
  }

  return (
    <ListCard>
      <SwitchRow
        title={t('lessonForm.repeatWeekly')}
        subtitle={t('lessonForm.everyWeekday', { weekday: formatDate(date, 'weekday') })}
        value={isWeekly.value}
        onChange={setIsWeekly}
      />
      {isWeekly.value && (
        <View style={styles.endDate}>
          <DateField
            label={t('lessonForm.endDate')}
            value={endDate.value}
            onChange={endDate.onChange}
            minimumDate={date}
            maximumDate={getMaxSeriesEndDate(date)}
            errorMessage={fieldState.error?.message}
          />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ endDate: { paddingTop: spacing.md, paddingBottom: spacing.lg } });
