import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../stores/useFormatters';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';

const COUNT_NAMES = [
  'activeCount',
  'archivedCount',
  'overLimitCount',
  'deselectedCount',
  'duplicateCount',
  'invalidCount',
] as const;

/** Every row of the file is in exactly one count. */
export type ImportCounts = Record<(typeof COUNT_NAMES)[number], number>;

export function ImportResult({ counts }: { counts: ImportCounts }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();

  return (
    <Screen
      header={{ title: t('studentImport.title') }}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} shouldFill />}
    >
      <ScreenScrollView>
        <EmptyState
          illustration="students"
          title={t('studentImport.resultTitle', { count: counts.activeCount + counts.archivedCount })}
          message={t('studentImport.resultMessage')}
        />
        <ListCard>
          {COUNT_NAMES.filter((countName) => counts[countName] > 0).map((countName) => (
            <Row
              key={countName}
              accessible
              aria-label={`${t(`studentImport.result.${countName}`)}, ${counts[countName]}`}
              role="group"
              style={styles.row}
            >
              <Text style={styles.label}>{t(`studentImport.result.${countName}`)}</Text>
              <Text variant="bodyStrong" isTabular>
                {formatNumber(counts[countName])}
              </Text>
            </Row>
          ))}
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.lg },
  label: { flex: 1 },
});
