import { useState, type ReactElement } from 'react';
import type { StoredErrorTag } from '../../../database/errorTags';
import { toggleErrorTagId } from '../../../domain/errorTagRules';
import { NOTE_TEXT_FIELDS, type NoteContent } from '../../../domain/noteContent';
import { ListCard } from '../../../ui/Card';
import { ErrorTagPicker } from '../../errorTags/ErrorTagPicker';
import { NoteField } from '../NoteField';

const COLLAPSED_TAG_COUNT = 2;

interface DictationReviewProps {
  content: NoteContent;
  errorTags: StoredErrorTag[];
  onChange: (content: NoteContent) => void;
}

/** The fields and tags that the dictation filled, for correction. */
export function DictationReview({ content, errorTags, onChange }: DictationReviewProps): ReactElement {
  // A field stays visible when the tutor clears it.
  const [fieldNames] = useState(() =>
    NOTE_TEXT_FIELDS.filter(
      (name) => content[name] !== '' || (name === 'errorsText' && content.errorTagIds.length > 0),
    ),
  );

  return (
    <ListCard>
      {fieldNames.map((name) => (
        <NoteField
          key={name}
          name={name}
          value={content[name]}
          onChangeText={(text) => onChange({ ...content, [name]: text })}
        >
          {name === 'errorsText' && (
            <ErrorTagPicker
              errorTags={errorTags}
              selectedIds={content.errorTagIds}
              collapsedTagCount={COLLAPSED_TAG_COUNT}
              onToggle={(id) =>
                onChange({ ...content, errorTagIds: toggleErrorTagId(content.errorTagIds, id) })
              }
            />
          )}
        </NoteField>
      ))}
    </ListCard>
  );
}
