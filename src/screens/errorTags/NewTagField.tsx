import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createErrorTag, updateErrorTag, type StoredErrorTag } from '../../database/errorTags';
import { areLabelsEqual } from '../../domain/errorTagRules';
import { getErrorTagLabel } from '../../i18n/getErrorTagLabel';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/form/TextField';
import { Column, Row } from '../../ui/Stack';
import { useTagLabelForm } from './useTagLabelForm';

interface NewTagFieldProps {
  errorTags: StoredErrorTag[];
  /** Receives null when the tutor cancels. */
  onFinish: (errorTagId: string | null) => void;
}

/** Creates a tag in place. The label of an existing tag selects that tag, and restores it from the archive. */
export function NewTagField({ errorTags, onFinish }: NewTagFieldProps): ReactElement {
  const { t } = useTranslation();
  const { database } = useStores();
  const form = useTagLabelForm('', []);

  async function addTag({ label }: { label: string }): Promise<void> {
    const existingTag = errorTags.find((tag) => areLabelsEqual(getErrorTagLabel(t, tag), label));
    if (existingTag)
      await database.write((handle) => updateErrorTag(handle, { id: existingTag.id, isArchived: false }));
    const { id } = existingTag ?? (await database.write((handle) => createErrorTag(handle, { label })));
    onFinish(id);
  }

  const addAction = useAsyncAction(() => form.handleSubmit(addTag)(), t('common.saveFailed'));

  return (
    <Column gap="sm">
      <FormTextField
        control={form.control}
        name="label"
        label={t('errorTags.newTag')}
        placeholder={t('errorTags.labelPlaceholder')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={addAction.run}
      />
      <Row shouldWrap>
        <Button label={t('common.add')} size="small" onPress={addAction.run} />
        <Button label={t('common.cancel')} size="small" variant="plain" onPress={() => onFinish(null)} />
      </Row>
    </Column>
  );
}
