export const errorTags = {};
