import { useNavigation } from '@react-navigation/native';
import { useDiscardConfirmation } from '../../ui/form/useDiscardConfirmation';

/** Asks before a changed form is left. The returned function leaves without asking, after a successful write. */
export function useCloseForm(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const { allowLeaving } = useDiscardConfirmation(hasChanges);
  return function closeForm() {
    allowLeaving();
    navigation.goBack();
  };
}
