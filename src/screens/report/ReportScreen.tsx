import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { findProgressReport, type ProgressReport } from '../../database/progressReport';
import { createReportDocument } from '../../documents/createReportDocument';
import { createDocumentContext } from '../../documents/DocumentContext';
import { formatFileName } from '../../documents/formatFileName';
import { sharePdf } from '../../documents/sharePdf';
import type { Language } from '../../domain/language';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { LanguageSwitch } from '../message/LanguageSwitch';
import { DeletedStudentState } from '../students/DeletedStudentState';
import { MAX_IMAGE_TOPIC_COUNT, ReportCard } from './ReportCard';
import { getTrailingMonthsRange, ReportRangeButton } from './ReportRangeButton';
import { ShareButton } from './ShareButton';

const DEFAULT_MONTH_COUNT = 3;

export const ReportScreen = observer(function ReportScreen({
  route,
}: StaticScreenProps<{ studentId: string }>): ReactElement {
  const { t } = useTranslation();
  const { clock, settings, services } = useStores();
  const { todayDate } = clock;
  const cardRef = useRef<View>(null);
  const [range, setRange] = useState(() => getTrailingMonthsRange(todayDate, DEFAULT_MONTH_COUNT));
  const [selectedLanguage, setSelectedLanguage] = useState<Language | null>(null);
  const query = useLiveQuery(findProgressReport, {
    studentId: route.params.studentId,
    ...range,
    nowMs: clock.minuteStartMs,
  });
  const report = query.status === 'ready' ? query.data : null;
  const language = selectedLanguage ?? report?.student.language ?? settings.language;
  const context = createDocumentContext(settings, language);

  const shareReportPdf = useAsyncAction(
    (sharedReport: ProgressReport) => sharePdf(services, createReportDocument(sharedReport, context)),
    t('report.pdfFailed'),
  );
  const shareReportImage = useAsyncAction(async ({ student }: ProgressReport) => {
    if (!cardRef.current) throw new Error('cardRef is not attached to a mounted view');
    await services.sharing.shareFile({
      fileName: formatFileName(`${context.t('report.document.title')} - ${student.name}`, 'png'),
      mimeType: 'image/png',
      contents: await services.viewCapture.captureView(cardRef.current),
    });
  }, t('report.imageFailed'));

  function renderReport(data: ProgressReport): ReactElement {
    const fullRange = data.firstLessonDate ? { startDate: data.firstLessonDate, endDate: todayDate } : null;
    return (
      <>
        <Row shouldWrap>
          <ReportRangeButton range={range} fullRange={fullRange} todayDate={todayDate} onChange={setRange} />
          <LanguageSwitch value={language} onChange={setSelectedLanguage} />
        </Row>
        {data.lessonCount > 0 ? (
          <ReportCard ref={cardRef} report={data} context={context} />
        ) : (
          <EmptyState
            illustration="chart"
            title={fullRange ? t('report.emptyRangeTitle') : t('report.noLessonsTitle')}
            message={fullRange ? t('report.emptyRangeMessage') : t('report.noLessonsMessage')}
            action={
              fullRange
                ? { label: t('report.showAllLessons'), onPress: () => setRange(fullRange) }
                : undefined
            }
          />
        )}
        {data.topics.length > MAX_IMAGE_TOPIC_COUNT && (
          <Text variant="caption" color="textSecondary" isCentered>
            {t('report.pdfListsAllTopics', { lessonCount: data.topics.length })}
          </Text>
        )}
      </>
    );
  }

  return (
    <Screen
      header={{ title: t('report.title') }}
      footer={
        !!report?.lessonCount && (
          <>
            <ShareButton
              format="image"
              isBusy={shareReportImage.isRunning}
              onPress={() => shareReportImage.run(report)}
            />
            <ShareButton
              format="pdf"
              isBusy={shareReportPdf.isRunning}
              onPress={() => shareReportPdf.run(report)}
            />
          </>
        )
      }
    >
      <ScreenScrollView>
        <QueryView query={query}>{(data) => (data ? renderReport(data) : <DeletedStudentState />)}</QueryView>
      </ScreenScrollView>
    </Screen>
  );
});
