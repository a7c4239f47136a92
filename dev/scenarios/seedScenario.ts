import type { DatabaseHandle } from '../../src/database/Database';
import { insertRows } from '../../src/database/insertRows';
import { openDatabase } from '../../src/database/openDatabase';
import { lessons } from '../../src/database/schema/lessons';
import { packages, priceRecords } from '../../src/database/schema/money';
import { homework, noteErrorTags, notes } from '../../src/database/schema/notes';
import { students } from '../../src/database/schema/students';
import { initializeSettings, updateSettings } from '../../src/database/settings';
import { addLocalDays, toLocalDate } from '../../src/domain/localDate';
import { PERMISSION_NAMES, type PermissionStatus } from '../../src/services/Permissions';
import { UNLOCK_STORAGE_KEY } from '../../src/stores/PurchaseStore';
import type { FakeServices } from '../fakes/createFakeServices';
import { createSampleRows, type SampleRows } from './createSampleRows';
import { generateStudents, SAMPLE_STUDENTS, SAMPLE_TUTOR_NAME, type SampleStudent } from './sampleStudents';
import { seedCalendar } from './seedCalendar';

interface Scenario {
  students: SampleStudent[];
  isUnlocked: boolean;
  permissionStatus?: PermissionStatus;
  /** Leaves the database absent, so that the students exist only as calendar events. */
  isFirstRun?: boolean;
  hasEmptyCalendar?: boolean;
}

const LONG_NAME_SUFFIX = ' de la Rochefoucauld-Montmorency';

const SCENARIOS = {
  'working-day': { students: SAMPLE_STUDENTS, isUnlocked: true },
  'first-run': {
    students: SAMPLE_STUDENTS,
    isUnlocked: false,
    permissionStatus: 'requestable',
    isFirstRun: true,
  },
  'first-run-30-students': {
    students: generateStudents(1),
    isUnlocked: true,
    permissionStatus: 'requestable',
    isFirstRun: true,
  },
  empty: { students: [], isUnlocked: false, hasEmptyCalendar: true },
  'free-limit': { students: SAMPLE_STUDENTS.slice(0, 5), isUnlocked: false },
  'permissions-denied': { students: [], isUnlocked: false, permissionStatus: 'blocked' },
  'long-names': {
    students: SAMPLE_STUDENTS.map((student) => ({ ...student, name: student.name + LONG_NAME_SUFFIX })),
    isUnlocked: true,
  },
  'one-year': { students: generateStudents(1), isUnlocked: true },
  'ten-years': { students: generateStudents(10), isUnlocked: true },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

async function insertSampleRows(handle: DatabaseHandle, rows: SampleRows, nowMs: number): Promise<void> {
  await initializeSettings(handle, {
    currencyCode: 'EUR',
    trackingStartDate: addLocalDays(toLocalDate(nowMs), -30),
  });
  await updateSettings(handle, { isOnboardingComplete: true, tutorName: SAMPLE_TUTOR_NAME });
  await insertRows(handle, students, rows.students);
  await insertRows(handle, priceRecords, rows.priceRecords);
  await insertRows(handle, packages, rows.packages);
  await insertRows(handle, lessons, rows.lessons);
  await insertRows(handle, notes, rows.notes);
  await insertRows(handle, noteErrorTags, rows.noteErrorTags);
  await insertRows(handle, homework, rows.homework);
}

/** Fills the fakes and the database file, which must not be open. Dates are relative to the fake clock. */
export async function seedScenario(services: FakeServices, scenarioName: ScenarioName): Promise<void> {
  const scenario: Scenario = SCENARIOS[scenarioName];
  const nowMs = services.clock.getNowMs();
  const rows = createSampleRows(scenario.students, nowMs);

  for (const name of PERMISSION_NAMES)
    services.permissions.setStatus(name, scenario.permissionStatus ?? 'granted');
  if (!scenario.hasEmptyCalendar) seedCalendar(services.calendar, rows.lessons, nowMs);
  if (scenario.isUnlocked) await services.deviceStorage.setValue(UNLOCK_STORAGE_KEY, 'true');
  if (scenario.isFirstRun) return;

  const database = await openDatabase(services.databaseFiles);
  await database.write((handle) => insertSampleRows(handle, rows, nowMs));
  await database.close();
}
