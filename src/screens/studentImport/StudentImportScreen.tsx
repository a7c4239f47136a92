import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listStudentNames } from '../../database/students';
import { parseStudentFile, type ParsedStudentFile } from '../../documents/parseStudentFile';
import {
  assertFileSize,
  StudentFileError,
  type StudentFileProblem,
} from '../../documents/studentFile/StudentFileError';
import type { PickedFile } from '../../services/FilePicker';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useFormatters } from '../../stores/useFormatters';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useRetainedQuery } from '../../stores/useRetainedQuery';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { describeFileProblem } from './describeImport';
import { ExampleSheet } from './ExampleSheet';
import { ImportPreview } from './ImportPreview';
import { ImportResult, type ImportCounts } from './ImportResult';

type ImportStep =
  | { name: 'start' }
  | { name: 'refused'; fileName: string; problem: StudentFileProblem }
  | { name: 'preview'; fileName: string; parsedFile: ParsedStudentFile }
  | { name: 'result'; counts: ImportCounts };

async function readPickedFile(
  { fileName, sizeBytes, readBytes }: PickedFile,
  currencyCode: string,
): Promise<ImportStep> {
  try {
    assertFileSize(sizeBytes);
    return { name: 'preview', fileName, parsedFile: await parseStudentFile(await readBytes(), currencyCode) };
  } catch (error) {
    if (error instanceof StudentFileError) return { name: 'refused', fileName, problem: error.problem };
    throw error;
  }
}

export const StudentImportScreen = observer(function StudentImportScreen(): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { services, settings } = useStores();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  // Keys the preview, whose selection holds the row numbers of one file.
  const [pickedFileCount, setPickedFileCount] = useState(0);
  const studentsQuery = useRetainedQuery(useLiveQuery(listStudentNames));

  const chooseFile = useAsyncAction(async () => {
    const file = await services.filePicker.pickFile();
    if (!file) return;
    setStep({ name: 'start' });
    setStep(await readPickedFile(file, settings.values.currencyCode));
    setPickedFileCount(pickedFileCount + 1);
  }, t('studentImport.openFailed'));

  if (step.name === 'result') return <ImportResult counts={step.counts} />;
  if (step.name === 'preview' && studentsQuery.status === 'ready') {
    return (
      <ImportPreview
        key={pickedFileCount}
        fileName={step.fileName}
        parsedFile={step.parsedFile}
        existingStudents={studentsQuery.data}
        onChooseFile={chooseFile.run}
        onImported={(counts) => setStep({ name: 'result', counts })}
      />
    );
  }

  const isRefused = step.name === 'refused';
  return (
    <Screen
      header={{ title: t('studentImport.title'), subtitle: isRefused ? step.fileName : undefined }}
      footer={
        studentsQuery.status !== 'failed' && (
          <Button
            label={t(isRefused ? 'studentImport.chooseAnotherFile' : 'studentImport.chooseFile')}
            icon={FileSpreadsheet}
            isBusy={chooseFile.isRunning}
            onPress={chooseFile.run}
            shouldFill
          />
        )
      }
    >
      <ScreenScrollView>
        <QueryView query={studentsQuery}>
          {() => (
            <>
              <EmptyState
                illustration={isRefused ? 'warning' : 'spreadsheet'}
                title={t(isRefused ? 'studentImport.refusedTitle' : 'studentImport.introTitle')}
                message={
                  isRefused
                    ? describeFileProblem(step.problem, t, formatters)
                    : t('studentImport.introMessage')
                }
              />
              <ExampleSheet />
            </>
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
});
