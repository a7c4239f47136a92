import { TextInput } from 'react-native';
import { formatPickerText, parsePickerText } from '../dev/fakes/pickerText';

/** Confirms as soon as its text changes. */
export function FakeDateTimePicker(props) {
  return (
    <TextInput
      testID="system-picker"
      value={formatPickerText(props.mode, props.initialValue)}
      onChangeText={(text) => props.onConfirm(parsePickerText(props, text))}
    />
  );
}
