import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudentListItem } from '../../database/studentList';
import { useFormatters } from '../../stores/useFormatters';
import { useStores } from '../../stores/useStores';
import { Badge } from '../../ui/Badge';
import { formatStudentSubtitle } from './formatStudentSubtitle';
import { StudentLinkRow } from './StudentLinkRow';

export const StudentRow = observer(function StudentRow({
  student,
}: {
  student: StudentListItem;
}): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { clock } = useStores();
  const { isAtRisk, packageBalance, unpaidAmounts } = student;

  return (
    <StudentLinkRow
      student={student}
      subtitle={formatStudentSubtitle(student, { t, formatters, nowMs: clock.minuteStartMs })}
      badges={
        <>
          {isAtRisk && <Badge label={t('common.drawer.AtRisk')} tone="danger" />}
          {unpaidAmounts.length > 0 && (
            <Badge
              label={t('students.owesBadge', {
                amount: unpaidAmounts.map(formatters.formatShortMoney).join(' + '),
              })}
              tone="warning"
            />
          )}
          {packageBalance && (
            <Badge
              label={t('students.creditBadge', { count: packageBalance.remainingLessonCount })}
              tone={packageBalance.isRenewalDue ? 'warning' : 'neutral'}
            />
          )}
        </>
      }
    />
  );
});
