const cleanupCallbacks: (() => unknown)[] = [];

/** Runs `callback` after the current test, in reverse order of registration. */
export function registerCleanup(callback: () => unknown) {
  cleanupCallbacks.push(callback);
}

export async function runCleanups() {
  for (const callback of cleanupCallbacks.splice(0).reverse()) await callback();
}
