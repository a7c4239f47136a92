export const atRisk = {};
