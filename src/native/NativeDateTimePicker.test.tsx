import SystemPicker from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { registerCleanup } from '../../test/cleanup';
import { pressButton } from '../../test/renderApp';
import { Formatters } from '../i18n/Formatters';
import { PresentationProvider } from '../ui/PresentationProvider';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const SELECTED_DATE = new Date('2027-02-01');

function renderPicker(platformName) {
  const platform = jest.replaceProperty(Platform, 'OS', platformName);
  registerCleanup(() => platform.restore());
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <PresentationProvider
      formatters={new Formatters('en', { regionCode: 'GB' })}
      themeName="forest"
      colorScheme="light"
    >
      <NativeDateTimePicker mode="date" title="Date" initialValue={new Date('2027-01-12')} {...callbacks} />
    </PresentationProvider>,
  );
  return { ...callbacks, pickerProps: SystemPicker.mock.lastCall[0] };
}

test('confirms the selected date with Done on iOS', async () => {
  const { onConfirm, pickerProps } = renderPicker('ios');

  act(() => pickerProps.onValueChange({}, SELECTED_DATE));
  await pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
});

test('confirms the date of the Android dialog', () => {
  const { onConfirm, pickerProps } = renderPicker('android');

  pickerProps.onValueChange({}, SELECTED_DATE);

  expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});

test('cancels when the Android dialog is dismissed', () => {
  const { onCancel, pickerProps } = renderPicker('android');

  pickerProps.onDismiss();

  expect(onCancel).toHaveBeenCalled();
});
