import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Toast } from '../../stores/ToastStore';
import { useStores } from '../../stores/useStores';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { Touchable } from '../Touchable';
import { useIsCompactLayout } from '../useIsCompactLayout';
import { useTransitionValue } from '../useTransitionValue';

/** A toast covers content and does not scroll, so it grows less than other text. */
const MAX_FONT_SCALE = 1.5;

export function ToastView({ toast: { kind, message, action } }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const { toasts } = useStores();
  const isCompact = useIsCompactLayout();
  const progress = useTransitionValue(1, 0);
  const entryStyle = useAnimatedStyle(
    () => ({ opacity: progress.get(), transform: [{ translateY: (1 - progress.get()) * spacing.lg }] }),
    [progress],
  );
  const textProps = { color: 'background', maxFontSizeMultiplier: MAX_FONT_SCALE } as const;

  return (
    <Animated.View role="alert" style={[styles.toast, kind === 'error' && styles.errorToast, entryStyle]}>
      {!isCompact && <Icon icon={kind === 'error' ? CircleAlert : CircleCheck} color="background" />}
      <Text {...textProps} variant="secondary" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => toasts.runToastAction(action)} style={styles.action}>
          <Text {...textProps} variant="secondaryStrong" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: '0 8px 20px rgba(0, 0, 0, 0.22)',
  },
  errorToast: { backgroundColor: colors.danger },
  // The action moves to a second line when it would leave the message less than this basis.
  message: { flexGrow: 1, flexBasis: 140, paddingVertical: spacing.lg },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline', textAlign: 'right' },
}));
