export const studentDetail = {};
