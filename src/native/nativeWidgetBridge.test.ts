import { requireNativeModule } from 'expo';
import { nativeWidgetBridge } from './nativeWidgetBridge';

jest.mock('expo', () => {
  const nativeModule = { writeSnapshot: jest.fn(), addListener: jest.fn() };
  return { requireNativeModule: () => nativeModule };
});

const nativeModule = requireNativeModule('WidgetBridge');

beforeEach(() => jest.resetAllMocks());

test('passes the snapshot as JSON', async () => {
  await nativeWidgetBridge.writeSnapshot({ nextLesson: null, todayCount: 2 });

  expect(nativeModule.writeSnapshot).toHaveBeenCalledWith('{"nextLesson":null,"todayCount":2}');
});

test('rejects when the native write fails', async () => {
  nativeModule.writeSnapshot.mockRejectedValue(new Error('missing app group'));

  await expect(nativeWidgetBridge.writeSnapshot({})).rejects.toThrow('missing app group');
});

test('passes the URL of a shortcut event to the listener', () => {
  const listener = jest.fn();
  nativeModule.addListener.mockImplementation((_, emitEvent) => emitEvent({ url: 'lessonnotes://new-note' }));

  nativeWidgetBridge.subscribeToShortcutUrls(listener);

  expect(listener).toHaveBeenCalledWith('lessonnotes://new-note');
});

test('removes the native listener on unsubscribing', () => {
  const remove = jest.fn();
  nativeModule.addListener.mockReturnValue({ remove });
  const unsubscribe = nativeWidgetBridge.subscribeToShortcutUrls(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
