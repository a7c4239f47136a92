import { runInThisContext } from 'node:vm';
import { registerCleanup } from './cleanup';

/** Changes the time zone of Date until the end of the current test. */
export function setTimeZone(timeZone: string) {
  // Jest's process.env is a copy. Only an assignment to the real one resets the engine's zone cache.
  const { env } = runInThisContext('process');
  const previousTimeZone = env.TZ;
  env.TZ = timeZone;
  registerCleanup(() => (env.TZ = previousTimeZone));
}
