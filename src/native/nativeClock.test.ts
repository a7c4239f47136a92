import { nativeClock } from './nativeClock';

beforeEach(() => jest.useFakeTimers({ now: 400 }));
afterEach(() => jest.useRealTimers());

test('ticks on each whole second', () => {
  const tickTimesMs = [];
  nativeClock.subscribeToTicks(() => tickTimesMs.push(nativeClock.getNowMs()));

  jest.advanceTimersByTime(2000);

  expect(tickTimesMs).toEqual([1000, 2000]);
});

test('stops ticking after unsubscribing', () => {
  const listener = jest.fn();
  nativeClock.subscribeToTicks(listener)();

  jest.advanceTimersByTime(2000);

  expect(listener).not.toHaveBeenCalled();
});
