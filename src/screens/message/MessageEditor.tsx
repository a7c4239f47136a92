import FileText from 'lucide-react-native/icons/file-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MessageData } from '../../database/messageData';
import { recordMessageOpened } from '../../database/students';
import { composeMessage } from '../../documents/composeMessage';
import { createDocumentContext } from '../../documents/DocumentContext';
import { LANGUAGES, type Language } from '../../domain/language';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { TextInput } from '../../ui/form/TextInput';
import { useDiscardConfirmation } from '../../ui/form/useDiscardConfirmation';
import { IconButton } from '../../ui/IconButton';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import type { ScreenHeaderProps } from '../../ui/ScreenHeader';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { typography } from '../../ui/theme/tokens';
import { LanguageSwitch } from './LanguageSwitch';
import { useShareStatement } from './useShareStatement';

interface MessageEditorProps {
  header: ScreenHeaderProps;
  data: MessageData;
}

export const MessageEditor = observer(function MessageEditor({
  header,
  data,
}: MessageEditorProps): ReactElement {
  const { student, content } = data;
  const { t } = useTranslation();
  const { settings, clock, database, services, toasts } = useStores();
  const [language, setLanguage] = useState(student.language);
  // Each language keeps its own edits, so switching loses nothing.
  const [editedTexts, setEditedTexts] = useState<Partial<Record<Language, string>>>({});
  const [hasUnsharedEdits, setHasUnsharedEdits] = useState(false);
  const editedLanguages = LANGUAGES.filter((candidate) => editedTexts[candidate] !== undefined);
  const isEdited = editedLanguages.includes(language);
  const text =
    editedTexts[language] ?? composeMessage(data, clock.todayDate, createDocumentContext(settings, language));
  useDiscardConfirmation(hasUnsharedEdits && editedLanguages.length > 0);

  const shareStatement = useShareStatement(student.id, language);
  const shareMessage = useAsyncAction(async () => {
    await services.sharing.shareText(text);
    setHasUnsharedEdits(false);
    if (content.kind === 'winBack') {
      const nowMs = services.clock.getNowMs();
      await database.write((handle) => recordMessageOpened(handle, { studentId: student.id, nowMs }));
    }
  });

  function setEditedText(editedText: string | undefined): void {
    setEditedTexts((texts) => ({ ...texts, [language]: editedText }));
    setHasUnsharedEdits(true);
  }

  function resetText(): void {
    setEditedText(undefined);
    toasts.showUndo(t('messages.wasReset'), async () => setEditedText(text));
  }

  return (
    <Screen
      header={{
        ...header,
        actions: isEdited && <IconButton icon={RotateCcw} label={t('messages.reset')} onPress={resetText} />,
      }}
      footer={
        <>
          {content.kind === 'paymentReminder' && (
            <Button
              label={t('messages.shareStatement')}
              icon={FileText}
              variant="secondary"
              isBusy={shareStatement.isRunning}
              onPress={shareStatement.run}
              shouldFill
            />
          )}
          <Button
            label={t('common.share')}
            icon={Share}
            isDisabled={text.trim() === ''}
            onPress={shareMessage.run}
            shouldFill
          />
        </>
      }
    >
      <ScreenScrollView>
        <Row shouldWrap gap="md">
          <Row gap="md" style={styles.recipient}>
            <Avatar student={student} />
            <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {student.name}
            </Text>
          </Row>
          <LanguageSwitch value={language} onChange={setLanguage} />
        </Row>
        {!isEdited && editedLanguages.length > 0 && (
          <Text role="alert" variant="secondary" color="warning">
            {t('messages.editsKept', { languages: editedLanguages.join(', ').toUpperCase() })}
          </Text>
        )}
        <Card style={styles.fill}>
          <TextInput
            multiline
            label={t('messages.text')}
            value={text}
            onChangeText={setEditedText}
            style={styles.input}
          />
        </Card>
        <Text variant="caption" color="textSecondary" isCentered>
          {t('messages.hint')}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
});

const styles = StyleSheet.create({
  recipient: { flexGrow: 4, flexBasis: 170 },
  name: { flex: 1, minWidth: 0 },
  fill: { flexGrow: 1 },
  input: { flexGrow: 1, minHeight: 240, lineHeight: typography.body.lineHeight },
});
