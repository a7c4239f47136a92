import type { studentForm as english } from '../en/studentForm';

export const studentForm: typeof english = {};
