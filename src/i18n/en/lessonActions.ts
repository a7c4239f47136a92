export const lessonActions = {};
