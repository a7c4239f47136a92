import type { atRisk as english } from '../en/atRisk';

export const atRisk: typeof english = {};
