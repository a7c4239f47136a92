import type { Calendar } from '../services/Calendar';

// SKELETON
export const nativeCalendar = {} as Calendar;
