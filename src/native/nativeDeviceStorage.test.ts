import { nativeDeviceStorage } from './nativeDeviceStorage';

jest.mock('expo-file-system', () => {
  const contentsByName = new Map();
  return {
    Paths: {},
    Directory: jest.fn(),
    File: jest.fn((_directory, name) => ({
      exists: contentsByName.has(name),
      create: () => contentsByName.set(name, ''),
      write: (text) => contentsByName.set(name, text),
      textSync: () => contentsByName.get(name),
    })),
  };
});

test('returns null for a key without a file', () => {
  expect(nativeDeviceStorage.getValue('missing')).toBeNull();
});

test('returns the last value that was set', async () => {
  await nativeDeviceStorage.setValue('key', 'first');
  await nativeDeviceStorage.setValue('key', 'second');

  expect(nativeDeviceStorage.getValue('key')).toBe('second');
});
