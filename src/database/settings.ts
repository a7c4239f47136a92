import type { DatabaseHandle } from './Database';
import { settings, type Settings } from './schema/settings';

export type SettingsChanges = Partial<Omit<Settings, 'id'>>;

export async function getSettings(handle: DatabaseHandle): Promise<Settings> {
  const row = await handle.select().from(settings).get();
  if (!row) throw new Error('settings row with id 1 does not exist');
  return row;
}

/** Creates the singleton row unless it exists. */
export async function initializeSettings(
  handle: DatabaseHandle,
  defaults: Pick<Settings, 'currencyCode' | 'trackingStartDate'>,
): Promise<void> {
  await handle
    .insert(settings)
    .values({ id: 1, ...defaults })
    .onConflictDoNothing();
}

export async function updateSettings(handle: DatabaseHandle, changes: SettingsChanges): Promise<void> {
  await handle.update(settings).set(changes);
}
