import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countActiveStudents } from '../../database/students';
import { countAvailableStudentSlots, FREE_ACTIVE_STUDENT_LIMIT } from '../../domain/studentLimit';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { Banner } from '../../ui/Banner';
import { ArchiveStudentSheet } from '../students/ArchiveStudentSheet';

/** Explains a save that the free limit blocked, until a slot is available. */
export function StudentLimitBanner(): ReactElement | null {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeStudentCount = useLiveQuery(countActiveStudents).data ?? 0;
  if (countAvailableStudentSlots({ activeStudentCount, isUnlocked: false }) > 0) return null;

  return (
    <>
      <Banner
        icon={LockKeyhole}
        title={t('studentForm.limitTitle')}
        message={t('studentForm.limitMessage', { limit: FREE_ACTIVE_STUDENT_LIMIT })}
        action={{ label: t('students.archiveOne'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <ArchiveStudentSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
