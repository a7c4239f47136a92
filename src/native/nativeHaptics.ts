import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticFeedback, Haptics } from '../services/Haptics';

const feedbackPlayers: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const nativeHaptics: Haptics = {
  playFeedback(feedback) {
    feedbackPlayers[feedback]().catch(console.warn);
  },
};
