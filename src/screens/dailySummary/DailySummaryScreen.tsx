import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDailySummary, type DailySummary } from '../../database/dailySummary';
import { createDailySummaryDocument } from '../../documents/createDailySummaryDocument';
import { createDocumentContext } from '../../documents/DocumentContext';
import { formatDailySummary } from '../../documents/formatDailySummary';
import { sharePdf } from '../../documents/sharePdf';
import type { LocalDate } from '../../domain/localDate';
import { capitalizeText } from '../../i18n/Formatters';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { LargeTitle } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { ShareButton } from '../report/ShareButton';
import { SummaryLessonCard } from './SummaryLessonCard';

export const DailySummaryScreen = observer(function DailySummaryScreen({
  route,
}: StaticScreenProps<{ date: LocalDate }>): ReactElement {
  const { date } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, settings, services } = useStores();
  const context = createDocumentContext(settings, settings.language);
  const query = useLiveQuery(getDailySummary, { date, nowMs: clock.minuteStartMs });

  const printSummary = useAsyncAction(
    (summary: DailySummary) => services.printer.print(createDailySummaryDocument(summary, context)),
    t('dailySummary.printFailed'),
  );
  const shareSummary = useAsyncAction(
    (summary: DailySummary) => sharePdf(services, createDailySummaryDocument(summary, context)),
    t('report.pdfFailed'),
  );

  function renderSummary(summary: DailySummary): ReactElement {
    const { dateText, totalsText, entries } = formatDailySummary(summary, context);
    if (entries.length === 0) {
      return (
        <EmptyState
          illustration="calendar"
          title={t('dailySummary.emptyTitle')}
          message={dateText}
          action={{
            label: t('dailySummary.addLesson'),
            icon: Plus,
            onPress: () => navigation.navigate('LessonForm', { date }),
          }}
        />
      );
    }
    return (
      <>
        <LargeTitle title={capitalizeText(context.formatters.formatRelativeDate(date, clock.todayDate))}>
          <Text variant="secondary" color="textSecondary">
            {totalsText}
          </Text>
        </LargeTitle>
        {entries.map((entry) => (
          <SummaryLessonCard key={entry.lesson.id} {...entry} />
        ))}
      </>
    );
  }

  return (
    <Screen
      header={{ title: t('dailySummary.title') }}
      footer={
        query.status === 'ready' &&
        query.data.entries.length > 0 && (
          <>
            <Button
              label={t('dailySummary.print')}
              icon={Printer}
              variant="secondary"
              isBusy={printSummary.isRunning}
              onPress={() => printSummary.run(query.data)}
              shouldFill
            />
            <ShareButton
              format="pdf"
              isBusy={shareSummary.isRunning}
              onPress={() => shareSummary.run(query.data)}
            />
          </>
        )
      }
    >
      <ScreenScrollView>
        <QueryView query={query}>{renderSummary}</QueryView>
      </ScreenScrollView>
    </Screen>
  );
});
