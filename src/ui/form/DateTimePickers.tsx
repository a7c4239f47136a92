import type { ReactElement } from 'react';
import { getMinuteOfDay, toLocalDate, toTimeMs, type LocalDate } from '../../domain/localDate';
import { useServices } from '../../stores/useStores';

/** Any date without a daylight-saving change, to carry a time of day. */
export const TIME_REFERENCE_DATE: LocalDate = '2001-01-15';

interface PickerProps<Value> {
  title: string;
  value: Value;
  onChange: (value: Value) => unknown;
  /** Must unmount the picker. It is also called before `onChange`. */
  onClose: () => void;
}

export interface DateLimits {
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
}

export function DatePicker(props: PickerProps<LocalDate> & DateLimits): ReactElement {
  const { title, value, minimumDate, maximumDate, onChange, onClose } = props;
  const { DateTimePicker } = useServices();
  return (
    <DateTimePicker
      mode="date"
      title={title}
      initialValue={new Date(toTimeMs(value))}
      minimumDate={minimumDate ? new Date(toTimeMs(minimumDate)) : undefined}
      maximumDate={maximumDate ? new Date(toTimeMs(maximumDate)) : undefined}
      onCancel={onClose}
      onConfirm={(date) => {
        onClose();
        onChange(toLocalDate(date));
      }}
    />
  );
}

/** `value` is a minute of the day. */
export function TimePicker({ title, value, onChange, onClose }: PickerProps<number>): ReactElement {
  const { DateTimePicker } = useServices();
  return (
    <DateTimePicker
      mode="time"
      title={title}
      initialValue={new Date(toTimeMs(TIME_REFERENCE_DATE, value))}
      onCancel={onClose}
      onConfirm={(date) => {
        onClose();
        onChange(getMinuteOfDay(date));
      }}
    />
  );
}
