import type { dailySummary as english } from '../en/dailySummary';

export const dailySummary: typeof english = {};
