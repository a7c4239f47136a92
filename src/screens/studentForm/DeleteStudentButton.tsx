import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countStudentRecords, deleteStudent } from '../../database/deleteStudent';
import type { Student } from '../../database/schema/students';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { formatDeleteMessage } from './formatDeleteMessage';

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
    await backups.createSafetyBackup();
    await database.write((handle) => deleteStudent(handle, { studentId }));
    toasts.showSuccess(t('studentForm.deleted', { name }));
    onDeleted();
  }, t('studentForm.deleteFailed'));

  const confirmAction = useAsyncAction(async () => {
    const counts = await database.read((handle) => countStudentRecords(handle, { studentId }));
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: t('studentForm.deleteTitle', { name }),
      message: formatDeleteMessage(counts, t),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteAction.run();
  });

  return (
    <Button
      label={t('studentForm.delete')}
      icon={Trash}
      variant="danger"
      isBusy={deleteAction.isRunning}
      onPress={confirmAction.run}
    />
  );
}
