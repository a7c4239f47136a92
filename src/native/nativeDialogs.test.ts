import { Alert } from 'react-native';
import { nativeDialogs } from './nativeDialogs';

function showDialog() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
  const result = nativeDialogs.requestConfirmation({
    title: 'Delete?',
    message: '',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
  });
  const [, , buttons, options] = alertSpy.mock.lastCall;
  return { result, buttons, options };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a press on %s to %s', async (label, expectedResult) => {
  const { result, buttons } = showDialog();

  buttons.find(({ text }) => text === label).onPress();

  expect(await result).toBe(expectedResult);
});

test('resolves to false when the dialog is dismissed', async () => {
  const { result, options } = showDialog();

  options.onDismiss();

  expect(await result).toBe(false);
});
