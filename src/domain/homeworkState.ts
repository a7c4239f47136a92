export const HOMEWORK_STATES = ['open', 'toReview', 'done'] as const;
export type HomeworkState = (typeof HOMEWORK_STATES)[number];
