import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createErrorTag, updateErrorTag } from '../../database/errorTags';
import type { ErrorTag } from '../../domain/errorTag';
import { getErrorTagLabel } from '../../i18n/getErrorTagLabel';
import { useSingleSubmit } from '../../stores/useSingleSubmit';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/form/TextField';
import { Sheet, type CloseSheet } from '../../ui/Sheet';
import { useTagLabelForm } from './useTagLabelForm';

interface TagLabelSheetProps {
  /** null creates a tag. */
  errorTag: ErrorTag | null;
  errorTags: ErrorTag[];
  onClose: () => void;
}

export function TagLabelSheet({ errorTag, errorTags, onClose }: TagLabelSheetProps): ReactElement {
  const { t } = useTranslation();
  const { database, toasts } = useStores();
  const submitOnce = useSingleSubmit();
  const otherLabels = errorTags
    .filter(({ id }) => id !== errorTag?.id)
    .map((tag) => getErrorTagLabel(t, tag));
  const form = useTagLabelForm(errorTag ? getErrorTagLabel(t, errorTag) : '', otherLabels);

  async function writeLabel(label: string): Promise<void> {
    if (!errorTag) {
      await database.write((handle) => createErrorTag(handle, { label }));
    } else if (label !== getErrorTagLabel(t, errorTag)) {
      // An unchanged label is not stored, so that a built-in tag stays translated.
      await database.write((handle) => updateErrorTag(handle, { id: errorTag.id, customLabel: label }));
    }
  }

  async function submitLabel(closeSheet: CloseSheet): Promise<void> {
    await form.handleSubmit(async ({ label }) => {
      try {
        await submitOnce(async () => {
          await writeLabel(label);
          closeSheet(() => toasts.showSuccess(errorTag ? t('errorTags.renamed') : t('errorTags.added')));
        });
      } catch (error) {
        console.warn(error);
        form.setError('label', { message: toasts.describeFailure(error, t('common.saveFailed')) });
      }
    })();
  }

  return (
    <Sheet
      title={errorTag ? t('errorTags.rename') : t('errorTags.newTag')}
      onClose={onClose}
      renderFooter={(closeSheet) => (
        <Button label={t('common.save')} shouldFill onPress={() => submitLabel(closeSheet)} />
      )}
    >
      {(closeSheet) => (
        <Card>
          <FormTextField
            control={form.control}
            name="label"
            label={t('errorTags.label')}
            placeholder={t('errorTags.labelPlaceholder')}
            autoFocus
            enterKeyHint="done"
            onSubmitEditing={() => submitLabel(closeSheet)}
          />
        </Card>
      )}
    </Sheet>
  );
}
