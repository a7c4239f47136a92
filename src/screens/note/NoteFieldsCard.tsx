import type { ReactElement, ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { StoredErrorTag } from '../../database/errorTags';
import type { NoteEditorData } from '../../database/lessonViews';
import { toggleErrorTagId } from '../../domain/errorTagRules';
import type { NoteTextField, NoteValues } from '../../domain/noteContent';
import { ListCard } from '../../ui/Card';
import { ErrorTagPicker } from '../errorTags/ErrorTagPicker';
import { NoteField } from './NoteField';

const COLLAPSED_TAG_COUNT = 5;

interface FormNoteFieldProps {
  control: Control<NoteValues>;
  name: NoteTextField;
  plannedText?: string;
  children?: ReactNode;
}

function FormNoteField({ control, name, ...props }: FormNoteFieldProps): ReactElement {
  const { field } = useController({ control, name });
  return (
    <NoteField {...props} name={name} ref={field.ref} value={field.value} onChangeText={field.onChange} />
  );
}

function FormTagPicker({
  control,
  errorTags,
}: {
  control: Control<NoteValues>;
  errorTags: StoredErrorTag[];
}): ReactElement {
  const { field } = useController({ control, name: 'errorTagIds' });
  return (
    <ErrorTagPicker
      errorTags={errorTags}
      selectedIds={field.value}
      collapsedTagCount={COLLAPSED_TAG_COUNT}
      canCreateTags
      onToggle={(errorTagId) => field.onChange(toggleErrorTagId(field.value, errorTagId))}
    />
  );
}

export function NoteFieldsCard({
  control,
  data,
}: {
  control: Control<NoteValues>;
  data: NoteEditorData;
}): ReactElement {
  return (
    <ListCard>
      <FormNoteField control={control} name="coveredText" plannedText={data.planText} />
      <FormNoteField control={control} name="errorsText">
        <FormTagPicker control={control} errorTags={data.errorTags} />
      </FormNoteField>
      <FormNoteField control={control} name="homeworkText" />
      <FormNoteField control={control} name="planText" />
      <FormNoteField control={control} name="otherNotesText" />
    </ListCard>
  );
}
