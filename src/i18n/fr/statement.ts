import type { statement as english } from '../en/statement';

export const statement: typeof english = {};
