import { action, makeObservable, observableRef } from 'mobx';
import type { Haptics } from '../services/Haptics';
import { isStorageFullError } from './isStorageFullError';
import type { SettingsStore } from './SettingsStore';

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

export interface Toast {
  kind: 'success' | 'error';
  message: string;
  action?: ToastAction;
}

export class ToastStore {
  currentToast: Toast | null = null;

  constructor(
    private readonly haptics: Haptics,
    private readonly settings: SettingsStore,
  ) {
    makeObservable(this, { currentToast: observableRef, showToast: action, dismissToast: action });
  }

  showToast(toast: Toast): void {
    this.currentToast = toast;
    this.haptics.playFeedback(toast.kind);
  }

  showSuccess(message: string, toastAction?: ToastAction): void {
    this.showToast({ kind: 'success', message, action: toastAction });
  }

  showUndo(message: string, undo: () => Promise<unknown>): void {
    this.showSuccess(message, { label: this.settings.translate('common.undo'), onPress: undo });
  }

  /** Returns `message`, unless `error` has a cause that the tutor can fix. */
  describeFailure(error: unknown, message: string): string {
    return isStorageFullError(error) ? this.settings.translate('common.storageFull') : message;
  }

  showFailure(error: unknown, message: string): void {
    console.warn(error);
    this.showToast({ kind: 'error', message: this.describeFailure(error, message) });
  }

  dismissToast(): void {
    this.currentToast = null;
  }

  async runToastAction({ onPress }: ToastAction): Promise<void> {
    this.dismissToast();
    try {
      await onPress();
    } catch (error) {
      this.showFailure(error, this.settings.translate('common.actionFailed'));
    }
  }
}
