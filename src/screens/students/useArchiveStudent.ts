import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { writeArchivedTime, setStudentArchived } from '../../database/students';
import { StudentLimitError } from '../../domain/studentLimit';
import { useAsyncAction, type AsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';

/** Archives or unarchives with Undo. Unarchiving beyond the free limit opens Unlock. */
export function useArchiveStudent(): AsyncAction<[{ studentId: string; isArchived: boolean }]> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database, purchase, services, toasts } = useStores();

  return useAsyncAction(async ({ studentId, isArchived }) => {
    const nowMs = services.clock.getNowMs();
    try {
      const previousStudent = await database.write((handle) =>
        setStudentArchived(handle, { studentId, isArchived, isUnlocked: purchase.isUnlocked, nowMs }),
      );
      toasts.showUndo(
        t(isArchived ? 'students.archived' : 'students.unarchived', { name: previousStudent.name }),
        () => database.write((handle) => writeArchivedTime(handle, previousStudent)),
      );
    } catch (error) {
      if (!(error instanceof StudentLimitError)) throw error;
      navigation.navigate('Unlock');
    }
  });
}
