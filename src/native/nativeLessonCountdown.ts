import type { LessonCountdown } from '../services/LessonCountdown';

// SKELETON
export const nativeLessonCountdown = {} as LessonCountdown;
