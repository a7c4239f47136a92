import { copyFileSync, mkdirSync } from 'node:fs';
import { SCHEMA_VERSION } from '../../src/database/applyMigrations';
import { createErrorTag } from '../../src/database/errorTags';
import { saveNoteDraft } from '../../src/database/noteDrafts';
import { coverPhotos } from '../../src/database/schema/settings';
import { createEmptyNoteContent } from '../../src/domain/noteContent';
import { openRootStore } from '../../src/stores/openRootStore';
import { seedScenario } from '../scenarios/seedScenario';
import { createNodeServices } from './createNodeServices';

const FIXTURE_DIRECTORY = 'test/fixtures/backups';

/** Exports the sample working day, after a calendar sync, with a draft, a custom tag and a cover photo. */
async function writeBackupFixture(): Promise<void> {
  const nowMs = Date.parse('2027-01-12T10:18');
  const { services, deleteRootDirectory } = createNodeServices(nowMs);
  await seedScenario(services, 'working-day');
  const { backups, calendar, database } = await openRootStore(services);
  await calendar.syncCalendar();
  await database.write(async (handle) => {
    const { id: errorTagId } = await createErrorTag(handle, { label: 'Ser y estar' });
    const content = { ...createEmptyNoteContent(), coveredText: 'Unsaved draft', errorTagIds: [errorTagId] };
    const values = { ...content, status: 'held' as const, isCharged: true };
    await saveNoteDraft(handle, { lessonId: 'amelie-week0', values, nowMs });
    await handle.insert(coverPhotos).values({ dataUri: 'data:image/jpeg;base64,/9j/2Q==' });
  });

  const fixturePath = `${FIXTURE_DIRECTORY}/schema-${SCHEMA_VERSION}.sqlite`;
  mkdirSync(FIXTURE_DIRECTORY, { recursive: true });
  copyFileSync(services.databaseFiles.getAbsolutePath(await backups.createExportFile()), fixturePath);
  await database.close();
  deleteRootDirectory();
  console.log(`Wrote ${fixturePath}`);
}

void writeBackupFixture();
