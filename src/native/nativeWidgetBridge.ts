import type { WidgetBridge } from '../services/WidgetBridge';

// SKELETON
export const nativeWidgetBridge = {} as WidgetBridge;
