import type { Language } from '../../src/domain/language';
import type { TeachingPlatform } from '../../src/domain/platform';
import type { StudentLevel } from '../../src/domain/studentLevel';

/** A student with one lesson a week. Week 0 holds the lesson that is `dayOffset` days from today. */
export interface SampleStudent {
  id: string;
  name: string;
  language: Language;
  platform: TeachingPlatform;
  priceMinorUnits: number;
  currencyCode: string;
  dayOffset: number;
  startMinuteOfDay: number;
  durationMinutes: number;
  firstWeek: number;
  lastWeek: number;
  /** The sample topic of week 0. */
  topicIndex: number;
  level?: StudentLevel;
  goal?: string;
  meetingUrl?: string;
  isArchived?: boolean;
  /** The student buys packages of ten, and has this many credits left. */
  remainingCreditCount?: number;
  unpaidLessonCount?: number;
  isLastNoteMissing?: boolean;
}

export const SAMPLE_TUTOR_NAME = 'Elena Ruiz';

const DEFAULTS = { language: 'en', currencyCode: 'EUR', durationMinutes: 50, lastWeek: 10 } as const;

export const SAMPLE_STUDENTS: SampleStudent[] = [
  {
    ...DEFAULTS,
    id: 'lucia',
    name: 'Lucía Ortega',
    language: 'es',
    platform: 'private',
    priceMinorUnits: 3000,
    dayOffset: 0,
    startMinuteOfDay: 600,
    firstWeek: -26,
    topicIndex: 0,
    level: 'B1',
    goal: 'Pass the B2 exam in June',
    meetingUrl: 'https://meet.example.com/lucia',
    remainingCreditCount: 3,
  },
  {
    ...DEFAULTS,
    id: 'kenji',
    name: 'Kenji Sato',
    platform: 'italki',
    priceMinorUnits: 3200,
    currencyCode: 'USD',
    dayOffset: 0,
    startMinuteOfDay: 690,
    firstWeek: -18,
    topicIndex: 1,
    level: 'B2',
    goal: 'Interview for jobs in London',
  },
  {
    ...DEFAULTS,
    id: 'amelie',
    name: 'Amélie Roux',
    language: 'fr',
    platform: 'preply',
    priceMinorUnits: 3600,
    dayOffset: -1,
    startMinuteOfDay: 1080,
    firstWeek: -21,
    topicIndex: 5,
    level: 'B1',
    isLastNoteMissing: true,
  },
  {
    ...DEFAULTS,
    id: 'tom',
    name: 'Tom Becker',
    platform: 'private',
    priceMinorUnits: 3500,
    dayOffset: 0,
    startMinuteOfDay: 900,
    durationMinutes: 60,
    firstWeek: -20,
    topicIndex: 2,
    level: 'A2',
    remainingCreditCount: 1,
  },
  {
    ...DEFAULTS,
    id: 'priya',
    name: 'Priya Nair',
    platform: 'private',
    priceMinorUnits: 3000,
    dayOffset: 2,
    startMinuteOfDay: 540,
    durationMinutes: 60,
    firstWeek: -12,
    topicIndex: 7,
    level: 'C1',
    unpaidLessonCount: 2,
  },
  {
    ...DEFAULTS,
    id: 'sofia',
    name: 'Sofia Lind',
    platform: 'preply',
    priceMinorUnits: 2800,
    dayOffset: 3,
    startMinuteOfDay: 960,
    firstWeek: -9,
    topicIndex: 4,
    level: 'B2',
  },
  {
    ...DEFAULTS,
    id: 'diego',
    name: 'Diego Fuentes',
    language: 'es',
    platform: 'verbling',
    priceMinorUnits: 2600,
    currencyCode: 'USD',
    dayOffset: 1,
    startMinuteOfDay: 1020,
    firstWeek: -7,
    topicIndex: 9,
    level: 'A2',
  },
  {
    ...DEFAULTS,
    id: 'marco',
    name: 'Marco Bianchi',
    platform: 'italki',
    priceMinorUnits: 2500,
    dayOffset: -2,
    startMinuteOfDay: 720,
    firstWeek: -16,
    lastWeek: -4,
    topicIndex: 3,
    level: 'B1',
  },
  {
    ...DEFAULTS,
    id: 'hana',
    name: 'Hana Novák',
    platform: 'preply',
    priceMinorUnits: 2500,
    dayOffset: -3,
    startMinuteOfDay: 840,
    firstWeek: -30,
    lastWeek: -15,
    topicIndex: 6,
    isArchived: true,
  },
];

const FIRST_NAMES =
  'Aiko Bruno Camille Dmitri Emeka Fatima Giulia Hugo Inés Jonas Kasia Liam Mei Nadia Omar Paula Rafael Selin Tariq Uma'.split(
    ' ',
  );
const LAST_NAMES =
  'Almeida Bauer Costa Dubois Eriksen Ferrari Gómez Haddad Ivanov Jansen Kowalski Lefèvre Müller Nguyen Okafor Petrov Quintero'.split(
    ' ',
  );
const PLATFORMS: TeachingPlatform[] = ['preply', 'italki', 'private'];
const ACTIVE_STUDENT_COUNT = 30;

/** Returns 30 students for each of `yearCount` years. Only the latest 30 are active. */
export function generateStudents(yearCount: number): SampleStudent[] {
  return Array.from({ length: yearCount * ACTIVE_STUDENT_COUNT }, (_, studentIndex) => {
    const yearsAgo = Math.floor(studentIndex / ACTIVE_STUDENT_COUNT);
    const slotIndex = studentIndex % ACTIVE_STUDENT_COUNT;
    const platform = PLATFORMS[studentIndex % PLATFORMS.length] as TeachingPlatform;
    return {
      ...DEFAULTS,
      id: `student-${studentIndex}`,
      name: `${FIRST_NAMES[studentIndex % FIRST_NAMES.length]} ${LAST_NAMES[studentIndex % LAST_NAMES.length]}`,
      platform,
      priceMinorUnits: 2000 + (studentIndex % 9) * 250,
      currencyCode: platform === 'private' ? 'EUR' : 'USD',
      dayOffset: (slotIndex % 6) - 2,
      startMinuteOfDay: 480 + Math.floor(slotIndex / 6) * 120,
      // 67 lessons a student make 2,000 lessons for each 30 students.
      firstWeek: -52 * yearsAgo - 67,
      lastWeek: yearsAgo === 0 ? 8 : -52 * yearsAgo - 1,
      topicIndex: studentIndex,
      isArchived: yearsAgo > 0,
      remainingCreditCount: studentIndex % 6 === 2 ? (yearsAgo === 0 ? 4 : 0) : undefined,
      unpaidLessonCount: yearsAgo === 0 && studentIndex % 6 === 5 ? 2 : 0,
    };
  });
}
