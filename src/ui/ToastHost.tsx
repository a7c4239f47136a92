import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Toast } from '../stores/ToastStore';
import { useStores } from '../stores/useStores';
import { Icon } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, radius, spacing } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';
import { Touchable } from './Touchable';
import { useTransitionValue } from './useTransitionValue';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;
/** Clears a screen's footer. */
const BOTTOM_OFFSET = 84;

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const { toasts } = useStores();
  const { kind, message, action } = toast;
  const progress = useTransitionValue(1, 0);
  const entryStyle = useAnimatedStyle(
    () => ({ opacity: progress.get(), transform: [{ translateY: (1 - progress.get()) * spacing.lg }] }),
    [progress],
  );

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.kind === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(() => toasts.dismissToast(), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, toasts]);

  return (
    <Animated.View role="alert" style={[styles.toast, kind === 'error' && styles.errorToast, entryStyle]}>
      <Icon icon={kind === 'error' ? CircleAlert : CircleCheck} color="background" />
      <Text variant="secondary" color="background" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => toasts.runToastAction(action)} style={styles.action}>
          <Text variant="secondaryStrong" color="background" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

export const ToastHost = observer(function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useStores().toasts.currentToast;
  if (!toast) return null;

  return (
    <View
      pointerEvents={toast.action ? 'box-none' : 'none'}
      style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ToastView key={toast.message} toast={toast} />
      </KeyboardStickyView>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: '0 8px 20px rgba(0, 0, 0, 0.22)',
  },
  errorToast: { backgroundColor: colors.danger },
  message: { flex: 1, paddingVertical: spacing.lg },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: '45%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline', textAlign: 'right' },
}));
