import SystemPicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useFormatters } from '../stores/useFormatters';
import type { DateTimePickerProps } from '../services/DateTimePicker';
import { PickerSheet } from '../ui/PickerSheet';
import { useTheme } from '../ui/theme/useTheme';

function IosPicker({
  title,
  initialValue,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  const { colors, isDark } = useTheme();
  const { languageTag } = useFormatters();

  return (
    <PickerSheet title={title} onConfirm={() => onConfirm(value)} onCancel={onCancel}>
      <SystemPicker
        {...pickerProps}
        value={value}
        display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
        locale={languageTag}
        accentColor={colors.accent}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, selectedValue) => setValue(selectedValue)}
      />
    </PickerSheet>
  );
}

function AndroidPicker(props: DateTimePickerProps): ReactElement {
  // The library reopens its dialog whenever a callback prop changes, so the first render's element is reused.
  const [dialog] = useState(() => (
    <SystemPicker
      mode={props.mode}
      value={props.initialValue}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      onValueChange={(_event, selectedValue) => props.onConfirm(selectedValue)}
      onDismiss={props.onCancel}
    />
  ));
  return dialog;
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'ios' ? <IosPicker {...props} /> : <AndroidPicker {...props} />;
}
