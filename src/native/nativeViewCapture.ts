import type { ViewCapture } from '../services/ViewCapture';

// SKELETON
export const nativeViewCapture = {} as ViewCapture;
