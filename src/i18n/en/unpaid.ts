export const unpaid = {};
