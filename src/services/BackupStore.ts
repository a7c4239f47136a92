// SKELETON
export type BackupStore = object;
