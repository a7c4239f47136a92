import type { lessonActions as english } from '../en/lessonActions';

export const lessonActions: typeof english = {};
