import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a stable function that calls the latest `callback`. React 19.2's useEffectEvent keeps its first closure
 * in a memoized component, which every observer is. Replace this hook once that is fixed.
 */
export function useLatestCallback<Arguments extends unknown[], Result>(
  callback: (...callbackArguments: Arguments) => Result,
): (...callbackArguments: Arguments) => Result {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...callbackArguments) => callbackRef.current(...callbackArguments), []);
}
