import FolderOpen from 'lucide-react-native/icons/folder-open';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { importStudents } from '../../database/importStudents';
import type { StudentName } from '../../database/students';
import type { ParsedStudentFile } from '../../documents/parseStudentFile';
import { convertToNewStudent } from '../../documents/studentFile/convertToNewStudent';
import { findDuplicates } from '../../documents/studentFile/findDuplicates';
import { countAvailableStudentSlots } from '../../domain/studentLimit';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useSingleSubmit } from '../../stores/useSingleSubmit';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { ListCardItem } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { useRunWithProgress } from '../../ui/ProgressOverlay';
import { Screen, ScreenList } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ImportLimitCards } from './ImportLimitCards';
import type { ImportCounts } from './ImportResult';
import { ImportRow, type PreviewRow } from './ImportRow';
import { useImportSelection } from './useImportSelection';

const GROUP_NAMES = ['new', 'duplicate', 'invalid'] as const;
type GroupName = (typeof GROUP_NAMES)[number];

interface ImportPreviewProps {
  fileName: string;
  parsedFile: ParsedStudentFile;
  existingStudents: StudentName[];
  onChooseFile: () => unknown;
  onImported: (counts: ImportCounts) => void;
}

export const ImportPreview = observer(function ImportPreview(props: ImportPreviewProps): ReactElement {
  const { fileName, parsedFile, existingStudents, onChooseFile, onImported } = props;
  const { invalidRows, ignoredHeaders, sheetName } = parsedFile;
  const { t } = useTranslation();
  const { database, purchase, settings, services } = useStores();
  const { isUnlocked } = purchase;
  const [selectedGroupName, setSelectedGroupName] = useState<GroupName | null>(null);
  const runWithProgress = useRunWithProgress();

  const { newStudents, duplicateRows } = useMemo(
    () =>
      findDuplicates(
        parsedFile.students,
        existingStudents.map(({ name }) => name),
      ),
    [parsedFile, existingStudents],
  );
  const activeStudentCount = existingStudents.filter(({ isArchived }) => !isArchived).length;
  const availableSlotCount = countAvailableStudentSlots({ activeStudentCount, isUnlocked });
  const selection = useImportSelection(newStudents, availableSlotCount);
  const { selectedRowNumbers, unselectedCount, shouldArchiveRest, isOverLimit } = selection;
  const importCount = shouldArchiveRest ? newStudents.length : selectedRowNumbers.size;

  const rowsByGroup: Record<GroupName, PreviewRow[]> = {
    new: newStudents,
    duplicate: duplicateRows,
    invalid: invalidRows,
  };
  const groupNames = GROUP_NAMES.filter((name) => rowsByGroup[name].length > 0);
  const groupName = selectedGroupName ?? groupNames[0] ?? 'new';
  const rows = rowsByGroup[groupName];

  async function importSelection(): Promise<void> {
    const students = newStudents.flatMap((student) => {
      const isArchived = !selectedRowNumbers.has(student.rowNumber);
      return isArchived && !shouldArchiveRest
        ? []
        : convertToNewStudent(student, { defaultLanguage: settings.language, isArchived });
    });
    const nowMs = services.clock.getNowMs();
    await runWithProgress((showProgress) => {
      const onProgress = (fraction: number): void =>
        showProgress({ label: t('studentImport.importing'), fraction });
      onProgress(0);
      return database.write((handle) => importStudents(handle, { students, isUnlocked, nowMs, onProgress }));
    });
    services.haptics.playFeedback('success');

    const skippedCount = newStudents.length - students.length;
    onImported({
      activeCount: selectedRowNumbers.size,
      archivedCount: shouldArchiveRest ? unselectedCount : 0,
      overLimitCount: isOverLimit ? skippedCount : 0,
      deselectedCount: isOverLimit ? 0 : skippedCount,
      duplicateCount: duplicateRows.length,
      invalidCount: invalidRows.length,
    });
  }

  const submitOnce = useSingleSubmit();
  const runImport = useAsyncAction(() => submitOnce(importSelection), t('studentImport.importFailed'));

  const listHeader = (
    <>
      <Row role="radiogroup" aria-label={t('studentImport.rowGroups')} shouldWrap>
        {groupNames.map((name) => (
          <Chip
            key={name}
            role="radio"
            variant="surface"
            label={`${t(`studentImport.groups.${name}`)} ${rowsByGroup[name].length}`}
            isSelected={name === groupName}
            onPress={() => setSelectedGroupName(name)}
          />
        ))}
      </Row>
      {groupName === 'new' && isOverLimit && (
        <ImportLimitCards selection={selection} availableSlotCount={availableSlotCount} />
      )}
      <Column gap="xs">
        <Text variant="secondary" color="textSecondary">
          {t(`studentImport.groupHints.${groupName}`)}
        </Text>
        {groupName === 'new' && ignoredHeaders.length > 0 && (
          <Text variant="secondary" color="textSecondary" numberOfLines={3}>
            {t('studentImport.ignoredColumns', { headers: ignoredHeaders.join(', ') })}
          </Text>
        )}
      </Column>
    </>
  );

  return (
    <Screen
      header={{
        title: t('studentImport.title'),
        subtitle: sheetName ? `${fileName} · ${sheetName}` : fileName,
        actions: (
          <IconButton icon={FolderOpen} label={t('studentImport.chooseAnotherFile')} onPress={onChooseFile} />
        ),
      }}
      footer={
        <Button
          label={
            importCount > 0
              ? t('studentImport.import', { count: importCount })
              : t('studentImport.nothingSelected')
          }
          isDisabled={importCount === 0}
          onPress={runImport.run}
          shouldFill
        />
      }
    >
      <ScreenList
        data={rows}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        ListHeaderComponent={listHeader}
        renderItem={({ item, index }) => (
          <ListCardItem index={index} itemCount={rows.length}>
            <ImportRow row={item} selection={selection} />
          </ListCardItem>
        )}
      />
    </Screen>
  );
});
