import { useTranslation } from 'react-i18next';
import { listEarningsLessons } from '../../database/earnings';
import { createEarningsCsv } from '../../documents/createEarningsCsv';
import type { DateRange } from '../../domain/localDate';
import { getDecimalSeparator } from '../../i18n/getDecimalSeparator';
import { useAsyncAction, type AsyncAction } from '../../stores/useAsyncAction';
import { useServices, useStores } from '../../stores/useStores';

export function useExportEarnings(range: DateRange): AsyncAction<[]> {
  const { t } = useTranslation();
  const { database, clock, settings } = useStores();
  const { sharing } = useServices();

  return useAsyncAction(async () => {
    const lessons = await database.read((handle) =>
      listEarningsLessons(handle, { ...range, nowMs: clock.nowMs }),
    );
    // A spreadsheet program follows the device's locale, whichever interface language the tutor chose.
    const { languageCodes, regionCode } = settings.localeSettings;
    const decimalSeparator = getDecimalSeparator(`${languageCodes[0] ?? settings.language}-${regionCode}`);
    await sharing.shareFile(createEarningsCsv(lessons, { range, t, decimalSeparator }));
  }, t('earnings.exportFailed'));
}
