export const studentForm = {};
