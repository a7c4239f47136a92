export const LESSON_STATUSES = ['scheduled', 'held', 'cancelled', 'noShow'] as const;
export type LessonStatus = (typeof LESSON_STATUSES)[number];
export type ConfirmedLessonStatus = Exclude<LessonStatus, 'scheduled'>;
