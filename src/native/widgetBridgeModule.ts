import { requireNativeModule } from 'expo';

/** Implemented in modules/widget-bridge. */
interface WidgetBridgeModule {
  writeSnapshot(snapshotJson: string): Promise<void>;
  /** iOS only. */
  showActivity(countdownJson: string): Promise<void>;
  /** iOS only. */
  endActivities(): Promise<void>;
  /** Android never emits this event, because its launcher shortcuts are ordinary deep links. */
  addListener(eventName: 'onShortcutUrl', listener: (event: { url: string }) => void): { remove(): void };
}

export const widgetBridgeModule = requireNativeModule<WidgetBridgeModule>('WidgetBridge');
