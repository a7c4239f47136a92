import { useTranslation } from 'react-i18next';
import { findStudent } from '../../database/students';
import { getUnpaidStatement } from '../../database/unpaid';
import { createStatementDocument } from '../../documents/createStatementDocument';
import { createDocumentContext } from '../../documents/DocumentContext';
import { sharePdf } from '../../documents/sharePdf';
import type { Language } from '../../domain/language';
import { useAsyncAction, type AsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';

/** Shares the PDF of what the student owes. `language` defaults to the student's. */
export function useShareStatement(studentId: string, language?: Language): AsyncAction<[]> {
  const { t } = useTranslation();
  const { database, settings, clock, services, toasts } = useStores();

  return useAsyncAction(async () => {
    const { student, statement } = await database.read(async (handle) => ({
      student: await findStudent(handle, { studentId }),
      statement: await getUnpaidStatement(handle, { studentId }),
    }));
    if (!student || statement.items.length === 0) {
      toasts.showToast({ kind: 'error', message: t('statement.nothingOwed') });
      return;
    }
    const statementDocument = createStatementDocument(
      { studentName: student.name, statement, issueDate: clock.todayDate },
      createDocumentContext(settings, language ?? student.language),
    );
    await sharePdf(services, statementDocument);
  }, t('report.pdfFailed'));
}
