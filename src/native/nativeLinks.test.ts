import { Linking } from 'react-native';
import { nativeLinks } from './nativeLinks';

test('returns null when no link launched the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(undefined);

  expect(await nativeLinks.getInitialUrl()).toBeNull();
});

test('passes the URL of a link event to the listener', () => {
  const listener = jest.fn();
  nativeLinks.subscribeToUrls(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: 'lessonnotes://today' });

  expect(listener).toHaveBeenCalledWith('lessonnotes://today');
});

test('rejects when no app can open the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('no handler'));

  await expect(nativeLinks.openUrl('https://meet.example.com')).rejects.toThrow('no handler');
});
