export const lessonForm = {};
