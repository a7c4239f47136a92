import type { lessonForm as english } from '../en/lessonForm';

export const lessonForm: typeof english = {};
