import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FREE_ACTIVE_STUDENT_LIMIT } from '../../domain/studentLimit';
import { Banner } from '../../ui/Banner';
import { ListCard } from '../../ui/Card';
import { SwitchRow } from '../../ui/SwitchRow';
import type { ImportSelection } from './useImportSelection';

interface ImportLimitCardsProps {
  selection: ImportSelection;
  availableSlotCount: number;
}

export function ImportLimitCards({ selection, availableSlotCount }: ImportLimitCardsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSlots = availableSlotCount > 0;

  return (
    <>
      <Banner
        icon={LockKeyhole}
        title={
          hasSlots
            ? t('studentImport.limitTitle', { count: availableSlotCount })
            : t('studentImport.limitReachedTitle')
        }
        message={t(hasSlots ? 'studentImport.limitMessage' : 'studentImport.limitReachedMessage', {
          limit: FREE_ACTIVE_STUDENT_LIMIT,
        })}
        action={{ label: t('studentImport.unlock'), onPress: () => navigation.navigate('Unlock') }}
      />
      <ListCard>
        <SwitchRow
          title={t(hasSlots ? 'studentImport.archiveRest' : 'studentImport.archiveAll')}
          subtitle={t('common.studentCount', { count: selection.unselectedCount })}
          value={selection.shouldArchiveRest}
          onChange={selection.setShouldArchiveRest}
        />
      </ListCard>
    </>
  );
}
