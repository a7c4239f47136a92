import { observer } from 'mobx-react-lite';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RootStoreContext } from '../../stores/useStores';
import { spacing } from '../theme/tokens';
import { useSheetAnchor } from './toastAnchors';
import { ToastView } from './ToastView';

/** Shows the current error inside a sheet, whose modal covers the root view. The recovery sheet has no stores. */
export const SheetErrorToast = observer(function SheetErrorToast(): ReactElement | null {
  const toast = useContext(RootStoreContext)?.toasts.currentToast;
  useSheetAnchor();
  if (toast?.kind !== 'error') return null;

  return (
    <View style={styles.container}>
      <ToastView key={toast.message} toast={toast} />
    </View>
  );
});

const styles = StyleSheet.create({ container: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm } });
