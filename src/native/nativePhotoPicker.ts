import type { PhotoPicker } from '../services/PhotoPicker';

// SKELETON
export const nativePhotoPicker = {} as PhotoPicker;
