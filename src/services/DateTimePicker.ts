import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** The platform's picker. It is presented for as long as it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
