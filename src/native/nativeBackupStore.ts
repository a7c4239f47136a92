import type { BackupStore } from '../services/BackupStore';

// SKELETON
export const nativeBackupStore = {} as BackupStore;
