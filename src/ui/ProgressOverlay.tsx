import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { spacing } from './theme/tokens';
import { useTransitionValue } from './useTransitionValue';

const CARD_DELAY_MS = 200;

export interface Progress {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** null hides the overlay, for example while a dialog is open. */
export type ShowProgress = (progress: Progress | null) => void;

const ShowProgressContext = createContext<ShowProgress | null>(null);

function ProgressCard({ label, fraction }: Progress): ReactElement {
  const opacity = useTransitionValue(1, 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}>
      <Card variant="raised" style={styles.card}>
        <Text variant="bodyStrong" aria-live="polite" isCentered>
          {label}
        </Text>
        <ProgressBar label={label} fraction={fraction} />
      </Card>
    </Animated.View>
  );
}

/** Blocks input at once, and shows the card after a delay, so that fast work does not flash. */
function ProgressOverlay(progress: Progress): ReactElement {
  const [isCardVisible, setIsCardVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsCardVisible(true), CARD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View accessibilityViewIsModal={isCardVisible} style={StyleSheet.absoluteFill}>
      {isCardVisible && <ProgressCard {...progress} />}
    </View>
  );
}

/** The overlay is a view and not a Modal, because iOS cannot present a share sheet while a modal is closing. */
export function ProgressProvider({ children }: { children: ReactNode }): ReactElement {
  const [progress, setProgress] = useState<Progress | null>(null);
  return (
    <ShowProgressContext value={setProgress}>
      {children}
      {progress && <ProgressOverlay {...progress} />}
    </ShowProgressContext>
  );
}

/** Returns a function that runs long work behind the overlay, and hides the overlay when the work settles. */
export function useRunWithProgress(): <Result>(
  operation: (showProgress: ShowProgress) => Promise<Result>,
) => Promise<Result> {
  const showProgress = useContext(ShowProgressContext);
  if (!showProgress) throw new Error('useRunWithProgress was called outside ProgressProvider');
  return (operation) => operation(showProgress).finally(() => showProgress(null));
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'center', padding: spacing.xxl, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  card: { padding: spacing.xl, gap: spacing.lg },
});
