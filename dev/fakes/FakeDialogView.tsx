import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import type { FakeDialogs } from './FakeDialogs';

/** Imitates the system alert. */
export const FakeDialogView = observer(function FakeDialogView({
  dialogs,
}: {
  dialogs: FakeDialogs;
}): ReactElement | null {
  const request = dialogs.pendingRequest;
  if (!request) return null;

  return (
    <Modal transparent aria-label={request.title} onRequestClose={() => dialogs.answerRequest(false)}>
      <View style={styles.backdrop}>
        <View testID="system-dialog" style={styles.dialog}>
          <Text style={styles.title}>{request.title}</Text>
          <Text style={styles.message}>{request.message}</Text>
          <Pressable role="button" onPress={() => dialogs.answerRequest(true)} style={styles.button}>
            <Text style={[styles.label, request.isDestructive && styles.destructiveLabel]}>
              {request.confirmLabel}
            </Text>
          </Pressable>
          <Pressable role="button" onPress={() => dialogs.answerRequest(false)} style={styles.button}>
            <Text style={styles.label}>{request.cancelLabel}</Text>
          </Pressable>
        </View>
      </View>
    </Modal>
  );
});

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.4)',
  },
  dialog: { width: 280, borderRadius: 16, backgroundColor: '#F4F4F5' },
  title: { paddingHorizontal: 16, paddingTop: 20, fontSize: 17, fontWeight: '600', textAlign: 'center' },
  message: { padding: 16, paddingTop: 6, fontSize: 13, lineHeight: 18, textAlign: 'center' },
  button: { minHeight: 46, justifyContent: 'center', borderTopWidth: 1, borderTopColor: '#D4D4D8' },
  label: { fontSize: 17, color: '#0A5FD0', textAlign: 'center' },
  destructiveLabel: { color: '#C4201A' },
});
