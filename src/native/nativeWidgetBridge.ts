import type { WidgetBridge } from '../services/WidgetBridge';
import { widgetBridgeModule } from './widgetBridgeModule';

export const nativeWidgetBridge: WidgetBridge = {
  writeSnapshot: (snapshot) => widgetBridgeModule.writeSnapshot(JSON.stringify(snapshot)),
  subscribeToShortcutUrls(listener) {
    const subscription = widgetBridgeModule.addListener('onShortcutUrl', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
