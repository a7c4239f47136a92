import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { radius, spacing, TRANSITION_DURATION_MS } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';
import { SheetErrorToast } from './toast/SheetErrorToast';
import { useLatestCallback } from './useLatestCallback';
import { useTransitionValue } from './useTransitionValue';

const SLIDE_DISTANCE = 80;

/** Plays the exit transition, unmounts the sheet through `onClose`, and then calls `afterClose`. */
export type CloseSheet = (afterClose?: () => unknown) => void;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  children: (closeSheet: CloseSheet) => ReactNode;
  /** Buttons below the scrolling content. */
  renderFooter?: (closeSheet: CloseSheet) => ReactNode;
}

/** A bottom sheet that is presented for as long as it is mounted. It covers every toast except an error. */
export function Sheet({ title, subtitle, onClose, children, renderFooter }: SheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [closeRequest, setCloseRequest] = useState<{ afterClose?: () => unknown } | null>(null);
  const progress = useTransitionValue(closeRequest ? 0 : 1, 0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }), [progress]);
  const panelStyle = useAnimatedStyle(
    () => ({ opacity: progress.get(), transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }] }),
    [progress],
  );

  const finishClosing = useLatestCallback(() => {
    onClose();
    // iOS cannot present a share sheet or another modal until this one is unmounted.
    if (closeRequest?.afterClose) setTimeout(closeRequest.afterClose);
  });

  useEffect(() => {
    if (!closeRequest) return undefined;
    const timeoutId = setTimeout(finishClosing, TRANSITION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [closeRequest, finishClosing]);

  const closeSheet: CloseSheet = (afterClose) => setCloseRequest((request) => request ?? { afterClose });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => closeSheet()}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable tabIndex={-1} onPress={() => closeSheet()} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.container, { marginTop: insets.top }]}
      >
        <Animated.View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }, panelStyle]}>
          <Row style={styles.header}>
            <Column shouldFill>
              <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
              {!!subtitle && (
                <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4}>
                  {subtitle}
                </Text>
              )}
            </Column>
            <IconButton icon={X} label={t('common.close')} onPress={closeSheet} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children(closeSheet)}
          </ScrollView>
          <SheetErrorToast />
          {renderFooter && (
            <Row shouldWrap style={styles.footer}>
              {renderFooter(closeSheet)}
            </Row>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    // Separates the panel from the backdrop in the dark color scheme.
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  header: { padding: spacing.lg, paddingLeft: spacing.lg + spacing.xs, paddingBottom: spacing.md },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs, gap: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
