import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoredErrorTag } from '../../database/errorTags';
import { getErrorTagLabel } from '../../i18n/getErrorTagLabel';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/Stack';
import { NewTagField } from './NewTagField';

interface ErrorTagPickerProps {
  /** In display order. An archived tag is shown only when it is selected. */
  errorTags: StoredErrorTag[];
  selectedIds: string[];
  onToggle: (errorTagId: string) => unknown;
  /** How many tags precede "More…", besides the selected ones. */
  collapsedTagCount: number;
  canCreateTags?: boolean;
}

export function ErrorTagPicker(props: ErrorTagPickerProps): ReactElement {
  const { errorTags, selectedIds, onToggle, collapsedTagCount, canCreateTags } = props;
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isCreating, setIsCreating] = useState(false);
  // A deselected chip stays, so that the grid does not shift under the thumb.
  const [toggledIds, setToggledIds] = useState<string[]>([]);

  const activeTags = errorTags.filter(({ isArchived }) => !isArchived);
  const offeredTags = isExpanded ? activeTags : activeTags.slice(0, collapsedTagCount);
  const visibleTags = errorTags.filter(
    (tag) => offeredTags.includes(tag) || selectedIds.includes(tag.id) || toggledIds.includes(tag.id),
  );
  const hasHiddenTags = activeTags.some((tag) => !visibleTags.includes(tag));

  function toggleTag(errorTagId: string): void {
    setToggledIds([...toggledIds, errorTagId]);
    onToggle(errorTagId);
  }

  function finishCreating(errorTagId: string | null): void {
    setIsCreating(false);
    if (errorTagId !== null && !selectedIds.includes(errorTagId)) toggleTag(errorTagId);
  }

  return (
    <Column gap="md">
      <Row shouldWrap>
        {visibleTags.map((tag) => (
          <Chip
            key={tag.id}
            role="checkbox"
            label={getErrorTagLabel(t, tag)}
            isSelected={selectedIds.includes(tag.id)}
            onPress={() => toggleTag(tag.id)}
          />
        ))}
        {hasHiddenTags && <Chip label={t('note.moreTags')} onPress={() => setIsExpanded(true)} />}
        {canCreateTags && !isCreating && (
          <Chip
            label={t('note.newTag')}
            accessibilityLabel={t('errorTags.newTag')}
            icon={Plus}
            variant="dashed"
            onPress={() => setIsCreating(true)}
          />
        )}
      </Row>
      {isCreating && <NewTagField errorTags={errorTags} onFinish={finishCreating} />}
    </Column>
  );
}
