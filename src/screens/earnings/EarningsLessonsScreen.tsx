import type { StaticScreenProps } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listEarningsLessons } from '../../database/earnings';
import { findLessonSummary } from '../../database/lessonSummaries';
import type { EarningsLesson } from '../../domain/calculateEarnings';
import { sumByCurrency } from '../../domain/sumByCurrency';
import { useFormatters } from '../../stores/useFormatters';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { ListCardItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen, ScreenList } from '../../ui/Screen';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { LessonActionSheet } from '../lessonActions/LessonActionSheet';
import { useConfirmLessons } from '../lessonActions/useConfirmLessons';
import { EarningsLessonRow } from './EarningsLessonRow';
import { formatDateRange } from './formatDateRange';
import { selectLessons, type LessonSelection } from './selectLessons';

const CATEGORY_ORDER = ['toConfirm', 'earned', 'upcoming'] as const;

const VARIANTS = {
  all: { title: 'earnings.lessonsTitle', illustration: 'chart', emptyKey: 'emptyPeriod' },
  toConfirm: { title: 'earnings.categories.toConfirm', illustration: 'checklist', emptyKey: 'allConfirmed' },
  unpriced: { title: 'prices.noPrice', illustration: 'wallet', emptyKey: 'allPriced' },
} as const;

function CategoryHeading({ lessons }: { lessons: EarningsLesson[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const totals = sumByCurrency(
    lessons.flatMap(({ amount }) =>
      amount ? { amountMinorUnits: amount.netMinorUnits, currencyCode: amount.currencyCode } : [],
    ),
  );
  if (!lessons[0]) return null;
  return (
    <View style={styles.heading}>
      <SectionHeading
        title={t(`earnings.categories.${lessons[0].category}`)}
        action={
          <Text variant="secondaryStrong" color="textSecondary" isTabular style={styles.total}>
            {totals.map(formatMoney).join(' + ')}
          </Text>
        }
      />
    </View>
  );
}

function SelectedLessonSheet({
  lessonId,
  onClose,
}: {
  lessonId: string;
  onClose: () => void;
}): ReactElement | null {
  const lesson = useLiveQuery(findLessonSummary, { lessonId }).data;
  return lesson ? <LessonActionSheet lesson={lesson} onClose={onClose} /> : null;
}

export const EarningsLessonsScreen = observer(function EarningsLessonsScreen({
  route,
}: StaticScreenProps<Readonly<LessonSelection>>): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { clock } = useStores();
  const { confirmLesson, confirmAll } = useConfirmLessons();
  const [selectedLessonId, setSelectedLessonId] = useState<string | null>(null);
  const { startDate, endDate, filter } = route.params;
  const query = useLiveQuery(listEarningsLessons, { startDate, endDate, nowMs: clock.minuteStartMs });

  const lessons = selectLessons(query.data ?? [], route.params);
  const rows = CATEGORY_ORDER.flatMap((category) =>
    lessons
      .filter((lesson) => lesson.category === category)
      .map((lesson, index, sectionLessons) => ({ lesson, index, sectionLessons })),
  );
  const toConfirmIds = lessons.filter((lesson) => lesson.category === 'toConfirm').map((lesson) => lesson.id);
  const { title, illustration, emptyKey } = VARIANTS[filter ?? 'all'];

  return (
    <Screen
      header={{ title: t(title), subtitle: formatDateRange(route.params, formatters) }}
      footer={
        toConfirmIds.length > 0 && (
          <Button
            label={t('earnings.confirmAll')}
            icon={CheckCheck}
            shouldFill
            onPress={() => confirmAll(toConfirmIds)}
          />
        )
      }
    >
      <QueryView query={query}>
        {() => (
          <ScreenList
            data={rows}
            keyExtractor={({ lesson }) => lesson.id}
            ListEmptyComponent={
              <EmptyState
                illustration={illustration}
                title={t(`earnings.${emptyKey}Title`)}
                message={t(`earnings.${emptyKey}Message`)}
              />
            }
            renderItem={({ item: { lesson, index, sectionLessons } }) => (
              <>
                {index === 0 && <CategoryHeading lessons={sectionLessons} />}
                <ListCardItem index={index} itemCount={sectionLessons.length}>
                  <EarningsLessonRow
                    lesson={lesson}
                    onPress={() => setSelectedLessonId(lesson.id)}
                    onMarkHeld={() => confirmLesson(lesson.id, 'held')}
                  />
                </ListCardItem>
              </>
            )}
          />
        )}
      </QueryView>
      {selectedLessonId !== null && (
        <SelectedLessonSheet lessonId={selectedLessonId} onClose={() => setSelectedLessonId(null)} />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.md },
  total: { flexShrink: 1, paddingRight: spacing.lg },
});
