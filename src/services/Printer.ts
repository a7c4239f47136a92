// SKELETON
export type Printer = object;
