import type { Printer } from '../services/Printer';

// SKELETON
export const nativePrinter = {} as Printer;
