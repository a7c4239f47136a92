import { getMinuteOfDay, toLocalDate, toTimeMs } from '../../src/domain/localDate';
import type { DateTimePickerProps } from '../../src/services/DateTimePicker';

/** YYYY-MM-DD or HH:mm, the formats of HTML date and time inputs. */
export function formatPickerText(mode: DateTimePickerProps['mode'], value: Date): string {
  return mode === 'date' ? toLocalDate(value) : value.toTimeString().slice(0, 5);
}

/** Clamps to the picker's limits, as the system pickers do. */
export function parsePickerText(props: DateTimePickerProps, text: string): Date {
  const { mode, initialValue, minimumDate, maximumDate } = props;
  if (text === '') return initialValue;
  const timeMs =
    mode === 'date'
      ? toTimeMs(text, getMinuteOfDay(initialValue))
      : Date.parse(`${toLocalDate(initialValue)}T${text}`);
  return new Date(
    Math.min(Math.max(timeMs, minimumDate?.getTime() ?? -Infinity), maximumDate?.getTime() ?? Infinity),
  );
}
