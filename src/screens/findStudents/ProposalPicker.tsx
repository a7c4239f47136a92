import { useNavigation } from '@react-navigation/native';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStudents } from '../../database/students';
import { PLATFORM_PRESETS } from '../../domain/platformPresets';
import { countAvailableStudentSlots, FREE_ACTIVE_STUDENT_LIMIT } from '../../domain/studentLimit';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListCardItem } from '../../ui/Card';
import { CheckboxRow } from '../../ui/CheckboxRow';
import { Hero } from '../../ui/Hero';
import { Screen, ScreenList } from '../../ui/Screen';
import type { ScreenHeaderProps } from '../../ui/ScreenHeader';
import type { StudentProposals } from './useStudentProposals';

interface ProposalPickerProps extends StudentProposals {
  header: ScreenHeaderProps;
  onAdded: () => void;
}

export const ProposalPicker = observer(function ProposalPicker(props: ProposalPickerProps): ReactElement {
  const { proposals, activeStudentCount, header, onAdded } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database, purchase, settings, services, toasts } = useStores();
  const { isUnlocked } = purchase;
  const availableSlotCount = countAvailableStudentSlots({ activeStudentCount, isUnlocked });
  const [choicesByName, setChoicesByName] = useState(new Map<string, boolean>());

  // The default follows the limit, so that a purchase ticks the remaining likely students.
  const selectedProposals = proposals.filter(
    ({ name, isLikelyStudent }, index) =>
      choicesByName.get(name) ?? (isLikelyStudent && index < availableSlotCount),
  );

  const addStudents = useAsyncAction(async () => {
    if (selectedProposals.length > availableSlotCount) return navigation.navigate('Unlock');

    const students = selectedProposals.map(({ name, platform }) => ({
      name,
      language: settings.language,
      price: {
        platform,
        priceMinorUnits: null,
        currencyCode: settings.values.currencyCode,
        commissionBasisPoints: PLATFORM_PRESETS[platform].commissionBasisPoints,
      },
    }));
    await database.write((handle) =>
      createStudents(handle, { students, isUnlocked, nowMs: services.clock.getNowMs() }),
    );
    toasts.showSuccess(t('findStudents.added', { count: students.length }));
    onAdded();
  });

  const count = selectedProposals.length;
  const addLabel = count === 0 ? t('findStudents.selectNone') : t('findStudents.add', { count });

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={addLabel}
          isDisabled={count === 0}
          isBusy={addStudents.isRunning}
          onPress={addStudents.run}
          shouldFill
        />
      }
    >
      <ScreenList
        data={proposals}
        extraData={selectedProposals}
        keyExtractor={(proposal) => proposal.name}
        ListHeaderComponent={
          <>
            <Hero
              illustration="students"
              title={t('findStudents.heading')}
              message={t('findStudents.message')}
            />
            {proposals.length > availableSlotCount && (
              <Banner
                icon={LockOpen}
                tone="accent"
                title={t('findStudents.limitTitle', { limit: FREE_ACTIVE_STUDENT_LIMIT })}
                message={t('findStudents.limitMessage')}
                action={{ label: t('unlock.buy'), onPress: () => navigation.navigate('Unlock') }}
              />
            )}
          </>
        }
        renderItem={({ item: proposal, index }) => (
          <ListCardItem index={index} itemCount={proposals.length}>
            <CheckboxRow
              label={proposal.name}
              subtitle={t('common.lessonCount', { count: proposal.lessonCount })}
              trailing={<Badge label={t(`common.platforms.${proposal.platform}`)} />}
              isChecked={selectedProposals.includes(proposal)}
              onChange={(isChecked) => setChoicesByName(new Map(choicesByName).set(proposal.name, isChecked))}
            />
          </ListCardItem>
        )}
      />
    </Screen>
  );
});
