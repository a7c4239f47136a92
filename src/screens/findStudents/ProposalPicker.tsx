import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countAvailableStudentSlots } from '../../domain/studentLimit';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { ListCardItem } from '../../ui/Card';
import { Screen, ScreenList } from '../../ui/Screen';
import type { ScreenHeaderProps } from '../../ui/ScreenHeader';
import { ProposalListHeader } from './ProposalListHeader';
import { ProposalRow } from './ProposalRow';
import { useCreateStudents } from './useCreateStudents';
import type { StudentProposals } from './useStudentProposals';

interface ProposalPickerProps extends StudentProposals {
  header: ScreenHeaderProps;
  onAdded: () => void;
}

export const ProposalPicker = observer(function ProposalPicker(props: ProposalPickerProps): ReactElement {
  const { proposals, activeStudentCount, header, onAdded } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { purchase, toasts } = useStores();
  const createStudents = useCreateStudents();
  const { isUnlocked } = purchase;
  const availableSlotCount = countAvailableStudentSlots({ activeStudentCount, isUnlocked });
  const [choicesByName, setChoicesByName] = useState(new Map<string, boolean>());

  // The default follows the limit, so that a purchase ticks the remaining likely students.
  const selectedProposals = proposals.filter(
    ({ name, isLikelyStudent }, index) =>
      choicesByName.get(name) ?? (isLikelyStudent && index < availableSlotCount),
  );

  const count = selectedProposals.length;
  const needsUnlock = count > availableSlotCount;
  const likelyStudentCount = proposals.filter(({ isLikelyStudent }) => isLikelyStudent).length;

  const addStudents = useAsyncAction(async () => {
    if (needsUnlock) return navigation.navigate('Unlock');

    await createStudents(selectedProposals);
    toasts.showSuccess(t('findStudents.added', { count }));
    onAdded();
  });

  const addLabel = t(needsUnlock ? 'findStudents.unlockToAdd' : 'findStudents.add', { count });

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={count === 0 ? t('findStudents.emptySelection') : addLabel}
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
        ListHeaderComponent={<ProposalListHeader isOverLimit={likelyStudentCount > availableSlotCount} />}
        renderItem={({ item: proposal, index }) => (
          <ListCardItem index={index} itemCount={proposals.length}>
            <ProposalRow
              proposal={proposal}
              isChecked={selectedProposals.includes(proposal)}
              onChange={(isChecked) => setChoicesByName(new Map(choicesByName).set(proposal.name, isChecked))}
            />
          </ListCardItem>
        )}
      />
    </Screen>
  );
});
