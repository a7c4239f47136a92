import { useTranslation } from 'react-i18next';
import { createNotesCsvFile } from '../../documents/createNotesCsvFile';
import { useAsyncAction, type AsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { useRunWithProgress } from '../../ui/ProgressOverlay';

/** Shares the notes of one student as a CSV file, or everyone's when `studentId` is omitted. Shows its own progress. */
export function useExportNotes(): AsyncAction<[studentId?: string]> {
  const { database, services, settings, clock, toasts } = useStores();
  const { t } = useTranslation();
  const runWithProgress = useRunWithProgress();

  return useAsyncAction(async (studentId?: string) => {
    const file = await runWithProgress((showProgress) =>
      createNotesCsvFile(database, {
        studentId,
        t,
        localeSettings: settings.localeSettings,
        todayDate: clock.todayDate,
        onProgress: (fraction) => showProgress({ label: t('notesExport.progress'), fraction }),
      }),
    );
    if (file) await services.sharing.shareFile(file);
    else toasts.showToast({ kind: 'error', message: t('notesExport.empty') });
  }, t('notesExport.failed'));
}
