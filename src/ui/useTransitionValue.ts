import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from './theme/tokens';

/** A shared value that animates to `targetValue`. Under Reduce Motion, withTiming jumps to the target. */
export function useTransitionValue(targetValue: number, initialValue = targetValue): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(targetValue, { duration: TRANSITION_DURATION_MS }));
  }, [targetValue, value]);
  return value;
}
