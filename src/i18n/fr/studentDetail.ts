import type { studentDetail as english } from '../en/studentDetail';

export const studentDetail: typeof english = {};
