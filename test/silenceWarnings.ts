import { registerCleanup } from './cleanup';

/** For a test that injects a failure, which the app logs. */
export function silenceWarnings() {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  registerCleanup(() => warnSpy.mockRestore());
}
