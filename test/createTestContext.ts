import { setImmediate } from 'node:timers/promises';
import { createNodeServices } from '../dev/node/createNodeServices';
import { seedScenario, type ScenarioName } from '../dev/scenarios/seedScenario';
import type { DateTimePicker } from '../src/services/DateTimePicker';
import { openRootStore } from '../src/stores/openRootStore';
import { registerCleanup } from './cleanup';

/** A Tuesday. Tests run in Europe/Madrid. */
export const TEST_TIME = '2027-01-12T10:18';

export interface TestContextOptions {
  /** Local time, in ISO 8601. */
  now?: string;
  scenario?: ScenarioName;
  DateTimePicker?: DateTimePicker;
}

/** Fakes and stores over a real SQLite file. Call `startStores` to run the synchronization jobs. */
export async function createTestContext({
  now = TEST_TIME,
  scenario = 'empty',
  DateTimePicker,
}: TestContextOptions = {}) {
  const { services, rootDirectory, deleteRootDirectory } = createNodeServices(
    Date.parse(now),
    DateTimePicker,
  );
  registerCleanup(async () => {
    // No fake waits on a timer, so a job that is still running ends before the next macrotask.
    await setImmediate();
    deleteRootDirectory();
  });
  await seedScenario(services, scenario);

  const stores = await openRootStore(services);
  registerCleanup(() => stores.database.close());
  return {
    services,
    stores,
    database: stores.database,
    rootDirectory,
    startStores: () => registerCleanup(stores.start()),
  };
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;
