import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { toTimeMs, type LocalDate } from '../../domain/localDate';
import { useFormatters } from '../../stores/useFormatters';
import { DatePicker, TIME_REFERENCE_DATE, TimePicker, type DateLimits } from './DateTimePickers';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface ValueFieldProps<Value> extends FieldProps {
  value: Value;
  onChange: (value: Value) => unknown;
}

export function DateField(props: ValueFieldProps<LocalDate> & DateLimits): ReactElement {
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...props}
        valueText={formatDate(props.value, 'dayMonthYear')}
        icon={CalendarDays}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DatePicker {...props} title={props.label} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** `value` is a minute of the day. */
export function TimeField(props: ValueFieldProps<number>): ReactElement {
  const { formatTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...props}
        valueText={formatTime(toTimeMs(TIME_REFERENCE_DATE, props.value))}
        icon={Clock}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TimePicker {...props} title={props.label} onClose={() => setIsOpen(false)} />}
    </>
  );
}
