import { setTimeout as sleep } from 'node:timers/promises';

/** Retries `assertion` until it passes. Screen tests use the testing library's waitFor instead. */
export async function waitUntil(assertion: () => unknown, timeoutMs = 15_000) {
  const deadlineMs = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
      await sleep(5);
    }
  }
}
