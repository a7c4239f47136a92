// SKELETON
export type LessonCountdown = object;
