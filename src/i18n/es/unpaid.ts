import type { unpaid as english } from '../en/unpaid';

export const unpaid: typeof english = {};
