export const studentImport = {};
