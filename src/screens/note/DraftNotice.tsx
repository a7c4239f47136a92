import FilePen from 'lucide-react-native/icons/file-pen';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoteValues } from '../../domain/noteContent';
import { useStores } from '../../stores/useStores';
import { Banner } from '../../ui/Banner';
import type { NoteFormState } from './useNoteForm';

interface DraftNoticeProps {
  formState: NoteFormState;
  savedValues: NoteValues;
}

/** Offers to discard a draft that differs from the saved note. */
export const DraftNotice = observer(function DraftNotice({
  formState: { form, autosaver },
  savedValues,
}: DraftNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { toasts } = useStores();
  if (autosaver.status === 'none') return null;

  function replaceValues(values: NoteValues): Promise<void> {
    form.reset(values);
    return autosaver.flushDraft();
  }

  async function discardDraft(): Promise<void> {
    const draftValues = { ...form.getValues() };
    await replaceValues(savedValues);
    if (!autosaver.hasFailed) toasts.showUndo(t('note.changesDiscarded'), () => replaceValues(draftValues));
  }

  return (
    <Banner
      icon={FilePen}
      title={t('note.unsavedTitle')}
      message={t('note.unsavedChanges')}
      action={{ label: t('note.discardChanges'), onPress: discardDraft }}
    />
  );
});
