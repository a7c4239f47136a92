import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStores } from '../../stores/useStores';
import { spacing } from '../theme/tokens';
import { AddToastAnchorContext, type ToastAnchor } from './toastAnchors';
import { ToastView } from './ToastView';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

const ToastHost = observer(function ToastHost({ anchors }: { anchors: ToastAnchor[] }): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { toasts } = useStores();
  const toast = toasts.currentToast;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.kind === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(() => toasts.dismissToast(), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, toasts]);

  const isSheetOpen = anchors.some(({ kind }) => kind === 'sheet');
  if (!toast || (toast.kind === 'error' && isSheetOpen)) return null;

  const footerHeights = anchors.flatMap((anchor) => (anchor.kind === 'footer' ? [anchor.height] : []));
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      pointerEvents={toast.action ? 'box-none' : 'none'}
      style={[styles.host, { bottom: Math.max(insets.bottom, ...footerHeights) + spacing.md }]}
    >
      <ToastView key={toast.message} toast={toast} />
    </KeyboardStickyView>
  );
});

/** Shows the current toast over `children`, above the focused screen's footer or the home indicator. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [anchors, setAnchors] = useState<ToastAnchor[]>([]);
  const addAnchor = useCallback((anchor: ToastAnchor) => {
    setAnchors((currentAnchors) => [...currentAnchors, anchor]);
    return () => setAnchors((currentAnchors) => currentAnchors.filter((candidate) => candidate !== anchor));
  }, []);

  return (
    <AddToastAnchorContext value={addAnchor}>
      {children}
      <ToastHost anchors={anchors} />
    </AddToastAnchorContext>
  );
}

const styles = StyleSheet.create({ host: { position: 'absolute', left: spacing.lg, right: spacing.lg } });
