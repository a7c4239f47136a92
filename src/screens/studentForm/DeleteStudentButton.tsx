import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countStudentRecords, deleteStudent } from '../../database/deleteStudent';
import type { Student } from '../../database/schema/students';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';

interface DeleteStudentButtonProps {
  student: Student;
  onDeleted: () => void;
}

export function DeleteStudentButton({
  student: { id: studentId, name },
  onDeleted,
}: DeleteStudentButtonProps): ReactElement {
  const { t } = useTranslation();
  const { backups, database, services, toasts } = useStores();

  const deleteAction = useAsyncAction(async () => {
    const counts = await database.read((handle) => countStudentRecords(handle, { studentId }));
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: t('studentForm.deleteTitle', { name }),
      message: t('studentForm.deleteMessage', {
        lessons: t('common.lessonCount', { count: counts.lessonCount }),
        notes: t('common.noteCount', { count: counts.noteCount }),
        packages: t('studentForm.packageCount', { count: counts.packageCount }),
      }),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await backups.createSafetyBackup();
    await database.write((handle) => deleteStudent(handle, { studentId }));
    toasts.showSuccess(t('studentForm.deleted', { name }));
    onDeleted();
  }, t('studentForm.deleteFailed'));

  return (
    <Button
      label={t('studentForm.delete')}
      icon={Trash}
      variant="danger"
      isBusy={deleteAction.isRunning}
      onPress={deleteAction.run}
    />
  );
}
