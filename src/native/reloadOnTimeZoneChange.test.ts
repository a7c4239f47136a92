import { reloadAppAsync } from 'expo';
import { FakeAppLifecycle } from '../../dev/fakes/FakeAppLifecycle';
import { reloadOnTimeZoneChange } from './reloadOnTimeZoneChange';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn(async () => undefined) }));

test.each([
  ['America/Bogota', 1],
  ['Europe/Madrid', 0],
])('reloads from Europe/Madrid to %s %i times', (timeZone, expectedReloadCount) => {
  reloadAppAsync.mockClear();
  const appLifecycle = new FakeAppLifecycle();
  const getLocaleSettings = jest.fn(() => ({ timeZone })).mockReturnValueOnce({ timeZone: 'Europe/Madrid' });
  reloadOnTimeZoneChange({ appLifecycle, deviceLocale: { getLocaleSettings } });

  appLifecycle.reopenApp();

  expect(reloadAppAsync).toHaveBeenCalledTimes(expectedReloadCount);
});
