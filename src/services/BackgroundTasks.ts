// SKELETON
export type BackgroundTasks = object;
