// The child process of processKill.test.ts. It repeats one operation until it is killed, and reports on stdout.
import { eq } from 'drizzle-orm';
import { writeSync } from 'node:fs';
import { TEACHING_CALENDAR_ID } from '../../dev/fakes/FakeCalendar';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createNodeStorage } from '../../dev/node/createNodeStorage';
import { saveNote } from '../../src/database/saveNote';
import { lessons } from '../../src/database/schema/lessons';
import { createStudents } from '../../src/database/students';
import { MINUTE_MS, SECOND_MS, toLocalDate } from '../../src/domain/localDate';
import { createEmptyNoteContent } from '../../src/domain/noteContent';
import { openRootStore } from '../../src/stores/openRootStore';
import { interceptStorageCalls } from '../interceptStorageCalls';

const {
  rootDirectory,
  startTimeMs,
  operationNames,
  firstWriteId,
  killCallIndex,
  isKilledByParent,
  baseline,
} = JSON.parse(process.argv[2]);
const services = createFakeServices(createNodeStorage(rootDirectory), startTimeMs);

function reportEvent(event: object) {
  writeSync(1, `${JSON.stringify(event)}\n`);
}

function addCalendarEvent(writeId: number) {
  const eventTimeMs = startTimeMs + writeId * 15 * MINUTE_MS;
  services.calendar.addEvent({
    id: String(writeId),
    calendarId: TEACHING_CALENDAR_ID,
    title: 'Lesson with Ana',
    startTimeMs: eventTimeMs,
    endTimeMs: eventTimeMs + 15 * MINUTE_MS,
  });
}

const OPERATIONS = {
  note: ({ database }, writeId) =>
    database.write(async (handle) => {
      const lessonId = `lesson-${writeId}`;
      const lessonTimes = { startTimeMs: writeId, endTimeMs: writeId + 1, localDate: toLocalDate(writeId) };
      await handle.insert(lessons).values({ id: lessonId, studentId: 'ana', source: 'app', ...lessonTimes });
      const content = { coveredText: String(writeId), homeworkText: 'Page 12 '.repeat(1000) };
      const values = { ...createEmptyNoteContent(), ...content, status: 'held', isCharged: true };
      await saveNote(handle, { lessonId, values, nowMs: startTimeMs });
    }),
  async sync({ calendar }, writeId) {
    addCalendarEvent(writeId);
    await calendar.syncCalendar();
  },
  import({ database }, writeId) {
    const students = Array.from({ length: 50 }, (_, index) => ({
      name: `Student ${writeId} ${index}`,
      language: 'en',
      goal: String(writeId),
    }));
    return database.write((handle) =>
      createStudents(handle, { students, isUnlocked: true, nowMs: startTimeMs }),
    );
  },
  backup: async ({ backups }) => (await backups.createManualBackup()).fileName,
  restore: async ({ backups }) => void (await backups.restoreBackup({ source: baseline })),
};

async function runUntilKilled() {
  const { openDriver } = services.databaseFiles;
  services.databaseFiles.openDriver = async (path) => {
    const driver = await openDriver(path);
    // A tiny cache spills uncommitted pages to the file, so that a kill leaves a journal to roll back.
    await driver.executeStatement('PRAGMA cache_size = 1');
    return driver;
  };
  let remainingCallCount = Infinity;
  interceptStorageCalls(services, () => {
    if (remainingCallCount-- !== 0) return;
    if (isKilledByParent) reportEvent({ type: 'killPoint' });
    else process.kill(process.pid, 'SIGKILL');
  });

  services.permissions.setStatus('calendar', 'granted');
  await services.deviceStorage.setValue('installationId', baseline.installationId);
  const stores = await openRootStore(services);
  const syncedLessons = await stores.database.read((handle) =>
    handle.select().from(lessons).where(eq(lessons.source, 'calendar')),
  );
  for (const { calendarEventId } of syncedLessons) addCalendarEvent(Number(calendarEventId));

  remainingCallCount = killCallIndex;
  for (let index = 0; ; index += 1) {
    const name = operationNames[index % operationNames.length];
    const writeId = firstWriteId + index;
    services.clock.setTime(startTimeMs + writeId * SECOND_MS);
    reportEvent({ type: 'started', name, writeId });
    const result = await OPERATIONS[name](stores, writeId);
    reportEvent({ type: 'acknowledged', name, writeId, result });
  }
}

void runUntilKilled();
