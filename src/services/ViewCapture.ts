// SKELETON
export type ViewCapture = object;
