import UserRound from 'lucide-react-native/icons/user-round';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSingleSubmit } from '../../stores/useSingleSubmit';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { TextField } from '../../ui/form/TextField';
import { Sheet, type CloseSheet } from '../../ui/Sheet';
import { SettingRow } from './SettingRows';

function TutorNameSheet({
  initialName,
  onClose,
}: {
  initialName: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { settings, toasts } = useStores();
  const submitOnce = useSingleSubmit();
  const [tutorName, setTutorName] = useState(initialName);
  const [failureMessage, setFailureMessage] = useState<string>();

  async function saveName(closeSheet: CloseSheet): Promise<void> {
    try {
      await submitOnce(async () => {
        await settings.updateSettings({ tutorName: tutorName.trim() });
        closeSheet();
      });
    } catch (error) {
      console.warn(error);
      setFailureMessage(toasts.describeFailure(error, t('common.saveFailed')));
    }
  }

  return (
    <Sheet
      title={t('settings.aboutYou')}
      onClose={onClose}
      renderFooter={(closeSheet) => (
        <Button label={t('common.save')} onPress={() => saveName(closeSheet)} shouldFill />
      )}
    >
      {(closeSheet) => (
        <Card>
          <TextField
            label={t('settings.tutorName')}
            hint={t('settings.tutorNameHint')}
            errorMessage={failureMessage}
            value={tutorName}
            onChangeText={setTutorName}
            onSubmitEditing={() => saveName(closeSheet)}
            autoCapitalize="words"
            autoComplete="name"
            enterKeyHint="done"
            autoFocus
          />
        </Card>
      )}
    </Sheet>
  );
}

export const TutorNameRow = observer(function TutorNameRow(): ReactElement {
  const { t } = useTranslation();
  const { tutorName } = useStores().settings.values;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingRow
        icon={UserRound}
        title={t('settings.tutorName')}
        subtitle={tutorName || t('settings.notSet')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TutorNameSheet initialName={tutorName} onClose={() => setIsOpen(false)} />}
    </>
  );
});
