import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countAvailableStudentSlots, FREE_ACTIVE_STUDENT_LIMIT } from '../../domain/studentLimit';
import { useStores } from '../../stores/useStores';
import { Badge } from '../../ui/Badge';
import { spacing } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

export const StudentLimitBadge = observer(function StudentLimitBadge({
  activeStudentCount,
}: {
  activeStudentCount: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isUnlocked } = useStores().purchase;
  if (isUnlocked) return null;

  const isAtLimit = countAvailableStudentSlots({ activeStudentCount, isUnlocked }) === 0;
  const values = { total: activeStudentCount, limit: FREE_ACTIVE_STUDENT_LIMIT };
  return (
    <Touchable
      aria-label={t('students.limitLabel', values)}
      hitSlop={spacing.md}
      onPress={() => navigation.navigate('Unlock')}
    >
      <Badge label={t('students.limitBadge', values)} tone={isAtLimit ? 'warning' : 'accent'} />
    </Touchable>
  );
});
