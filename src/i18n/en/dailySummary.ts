export const dailySummary = {};
