import { openDatabase } from '../database/openDatabase';
import { getSettings, initializeSettings } from '../database/settings';
import { CURRENCY_CODES } from '../domain/currency';
import { toLocalDate } from '../domain/localDate';
import type { Services } from '../services/Services';
import { RootStore } from './RootStore';

/** Opens the database and creates the stores, which are not yet started. */
export async function openRootStore(services: Services): Promise<RootStore> {
  const database = await openDatabase(services.databaseFiles);
  try {
    const { currencyCodes } = services.deviceLocale.getLocaleSettings();
    const initialSettings = await database.writeWithoutRevision(async (handle) => {
      await initializeSettings(handle, {
        currencyCode: currencyCodes.find((code) => CURRENCY_CODES.includes(code)) ?? 'USD',
        trackingStartDate: toLocalDate(services.clock.getNowMs()),
      });
      return getSettings(handle);
    });
    return new RootStore(services, database, initialSettings);
  } catch (error) {
    await database.close();
    throw error;
  }
}
