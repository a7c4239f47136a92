import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DuplicateRow } from '../../documents/studentFile/findDuplicates';
import type { InvalidRow, ParsedStudent } from '../../documents/studentFile/parseStudentRows';
import { useFormatters } from '../../stores/useFormatters';
import { useStores } from '../../stores/useStores';
import { Badge } from '../../ui/Badge';
import { CheckboxRow } from '../../ui/CheckboxRow';
import { ListRow } from '../../ui/ListRow';
import { describeSkippedRow, describeStudent } from './describeImport';
import type { ImportSelection } from './useImportSelection';

export type PreviewRow = ParsedStudent | DuplicateRow | InvalidRow;

export function ImportRow({ row, selection }: { row: PreviewRow; selection: ImportSelection }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { toasts } = useStores();
  const { name, rowNumber } = row;

  if (!('currencyCode' in row)) {
    return (
      <ListRow
        title={name || t('studentImport.noName')}
        subtitle={describeSkippedRow(row, t)}
        trailing={
          <Badge
            label={t('studentImport.row', { rowNumber })}
            tone={'reason' in row ? 'danger' : 'neutral'}
          />
        }
      />
    );
  }

  function changeSelection(isSelected: boolean): void {
    if (isSelected && selection.isFull) {
      const hasSelection = selection.selectedRowNumbers.size > 0;
      toasts.showToast({
        kind: 'error',
        message: t(hasSelection ? 'studentImport.selectionFull' : 'studentImport.limitReachedTitle'),
      });
    } else {
      selection.setRowSelected(rowNumber, isSelected);
    }
  }

  const isSelected = selection.selectedRowNumbers.has(rowNumber);
  return (
    <CheckboxRow
      label={name}
      subtitle={describeStudent(row, t, formatters)}
      isChecked={isSelected}
      onChange={changeSelection}
      trailing={
        !isSelected && selection.shouldArchiveRest && <Badge label={t('studentImport.willBeArchived')} />
      }
    />
  );
}
