import { useState, type ReactElement } from 'react';
import type { DateTimePickerProps } from '../../src/services/DateTimePicker';
import { PickerSheet } from '../../src/ui/PickerSheet';
import { formatPickerText, parsePickerText } from '../fakes/pickerText';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, initialValue, onConfirm, onCancel } = props;
  const [text, setText] = useState(formatPickerText(mode, initialValue));

  return (
    <PickerSheet title={title} onConfirm={() => onConfirm(parsePickerText(props, text))} onCancel={onCancel}>
      <input
        className="system-picker"
        data-testid="system-picker"
        aria-label={title}
        type={mode}
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
    </PickerSheet>
  );
}
