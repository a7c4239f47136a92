import { useTranslation } from 'react-i18next';
import type { DatabaseHandle } from '../../database/Database';
import { saveCurrentPrice } from '../../database/prices';
import { createStudents, setStudentArchived, updateStudentProfile } from '../../database/students';
import { useStores } from '../../stores/useStores';
import { useConfirmEarningsChange } from '../prices/useConfirmEarningsChange';
import type { StudentFormOutput } from './studentSchema';

interface SaveRequest {
  /** undefined for a new student. */
  studentId: string | undefined;
  output: StudentFormOutput;
  isPriceChanged: boolean;
}

/**
 * The returned function resolves to false when the tutor declines a price change, and rejects with
 * StudentLimitError at the free limit. Nothing is written in either case.
 */
export function useSaveStudent(): (request: SaveRequest) => Promise<boolean> {
  const { t } = useTranslation();
  const { clock, database, purchase, toasts } = useStores();
  const confirmEarningsChange = useConfirmEarningsChange();

  return async function saveStudent({ studentId, output, isPriceChanged }) {
    const { isActive, price, ...profile } = output;
    const { nowMs, todayDate } = clock;
    const { isUnlocked } = purchase;
    const isArchived = !isActive;

    if (studentId === undefined) {
      const students = [{ ...profile, isArchived, price }];
      await database.write((handle) => createStudents(handle, { students, isUnlocked, nowMs }));
      toasts.showSuccess(t('studentForm.added', { name: profile.name }));
      return true;
    }

    const savePrice = (handle: DatabaseHandle): Promise<void> =>
      saveCurrentPrice(handle, { studentId, terms: price, todayDate });
    if (isPriceChanged && !(await confirmEarningsChange({ studentId, mutation: savePrice }))) return false;

    await database.write(async (handle) => {
      await setStudentArchived(handle, { studentId, isArchived, isUnlocked, nowMs });
      await updateStudentProfile(handle, { studentId, profile });
      if (isPriceChanged) await savePrice(handle);
    });
    toasts.showSuccess(t('studentForm.saved'));
    return true;
  };
}
