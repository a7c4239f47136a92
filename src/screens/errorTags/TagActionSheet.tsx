import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DatabaseOperation } from '../../database/Database';
import {
  deleteErrorTag,
  restoreErrorTag,
  updateErrorTag,
  type ErrorTagUsage,
} from '../../database/errorTags';
import type { ErrorTag } from '../../domain/errorTag';
import { areLabelsEqual, isBuiltInTag } from '../../domain/errorTagRules';
import { getErrorTagLabel } from '../../i18n/getErrorTagLabel';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';

interface TagActionSheetProps {
  errorTag: ErrorTagUsage;
  errorTags: ErrorTag[];
  onRename: () => void;
  onClose: () => void;
}

export function TagActionSheet({
  errorTag,
  errorTags,
  onRename,
  onClose,
}: TagActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { database, toasts } = useStores();
  const { id, isArchived, isUsed } = errorTag;
  const isBuiltIn = isBuiltInTag(errorTag);

  const { run: changeTag } = useAsyncAction(async (message: string, mutation: DatabaseOperation<void>) => {
    await database.write(mutation);
    toasts.showUndo(message, () => database.write((handle) => restoreErrorTag(handle, errorTag)));
  });

  const actions: SheetAction[] = [{ label: t('errorTags.rename'), icon: Pencil, onPress: onRename }];

  const originalLabel = isBuiltIn ? getErrorTagLabel(t, { id, customLabel: null }) : null;
  if (originalLabel && !errorTags.some((tag) => areLabelsEqual(getErrorTagLabel(t, tag), originalLabel))) {
    actions.push({
      label: t('errorTags.resetLabel'),
      subtitle: originalLabel,
      icon: RotateCcw,
      onPress: () =>
        changeTag(t('errorTags.renamed'), (handle) => updateErrorTag(handle, { id, customLabel: null })),
    });
  }

  actions.push({
    ...(isArchived
      ? { label: t('errorTags.restore'), icon: ArchiveRestore }
      : { label: t('errorTags.archive'), subtitle: t('errorTags.archiveHint'), icon: Archive }),
    onPress: () =>
      changeTag(isArchived ? t('errorTags.restored') : t('errorTags.archived'), (handle) =>
        updateErrorTag(handle, { id, isArchived: !isArchived }),
      ),
  });

  if (!isBuiltIn && !isUsed) {
    actions.push({
      label: t('common.delete'),
      subtitle: t('errorTags.deleteHint'),
      icon: Trash,
      isDestructive: true,
      onPress: () => changeTag(t('errorTags.deleted'), (handle) => deleteErrorTag(handle, { id })),
    });
  }

  return <ActionSheet title={getErrorTagLabel(t, errorTag)} actions={actions} onClose={onClose} />;
}
