import { launchImageLibrary } from 'react-native-image-picker';
import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

test('returns the bytes as a data URI', async () => {
  launchImageLibrary.mockResolvedValueOnce({ assets: [{ base64: 'AAAA', type: 'image/png' }] });

  expect(await nativePhotoPicker.pickPhoto()).toBe('data:image/png;base64,AAAA');
});

test('returns null on cancel', async () => {
  launchImageLibrary.mockResolvedValueOnce({ didCancel: true });

  expect(await nativePhotoPicker.pickPhoto()).toBeNull();
});

test('rejects when the library resolves with an error code', async () => {
  launchImageLibrary.mockResolvedValueOnce({ errorCode: 'others' });

  await expect(nativePhotoPicker.pickPhoto()).rejects.toThrow('errorCode others');
});
