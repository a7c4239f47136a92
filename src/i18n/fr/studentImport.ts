import type { studentImport as english } from '../en/studentImport';

export const studentImport: typeof english = {};
