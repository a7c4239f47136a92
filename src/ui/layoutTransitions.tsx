import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn, LayoutAnimationConfig, LinearTransition } from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from './theme/tokens';

// Reanimated skips both under Reduce Motion.
export const LAYOUT_TRANSITION = LinearTransition.duration(TRANSITION_DURATION_MS);
const ENTRY_TRANSITION = FadeIn.duration(TRANSITION_DURATION_MS);

/** Fades in when it is added, and slides when a sibling moves it. Its initial descendants do not fade separately. */
export function TransitionView({ children, ...props }: ViewProps): ReactElement {
  return (
    <Animated.View {...props} entering={ENTRY_TRANSITION} layout={LAYOUT_TRANSITION}>
      <LayoutAnimationConfig skipEntering>{children}</LayoutAnimationConfig>
    </Animated.View>
  );
}
