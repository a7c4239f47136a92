import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_FILE_MEGABYTES, MAX_STUDENT_ROW_COUNT } from '../../documents/studentFile/StudentFileError';
import { LANGUAGE_NAMES } from '../../domain/language';
import { useFormatters } from '../../stores/useFormatters';
import { Card } from '../../ui/Card';
import { FieldLabel } from '../../ui/FieldLabel';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { createStylesHook } from '../../ui/theme/useTheme';

const COLUMN_KINDS = ['name', 'price', 'commission', 'language'] as const;

export const ExampleSheet = observer(function ExampleSheet(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const exampleCells = {
    name: ['Ana Silva', 'Leo Marín'],
    price: [formatNumber(30), formatNumber(25)],
    commission: [formatPercent(2000), formatPercent(0)],
    language: [LANGUAGE_NAMES.en, LANGUAGE_NAMES.es],
  };

  return (
    <Card>
      <FieldLabel label={t('studentImport.exampleTitle')} />
      <View style={styles.grid}>
        {COLUMN_KINDS.map((kind, columnIndex) => (
          <View key={kind} accessible style={[styles.column, columnIndex > 0 && styles.laterColumn]}>
            {[t(`studentImport.columns.${kind}`), ...exampleCells[kind]].map((text, rowIndex) => (
              <Text
                key={text}
                variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
                color={rowIndex === 0 ? 'accent' : 'text'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={[styles.cell, rowIndex === 0 ? styles.headerCell : styles.bodyCell]}
              >
                {text}
              </Text>
            ))}
          </View>
        ))}
      </View>
      <Text variant="secondary" color="textSecondary">
        {t('studentImport.exampleHint')}{' '}
        {t('studentImport.limitsHint', {
          rowCount: formatNumber(MAX_STUDENT_ROW_COUNT),
          megabytes: MAX_FILE_MEGABYTES,
        })}
      </Text>
    </Card>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: spacing.sm,
    overflow: 'hidden',
  },
  column: { flexGrow: 1, flexShrink: 1 },
  laterColumn: { borderLeftWidth: 1, borderLeftColor: colors.border },
  cell: { paddingLeft: 6, paddingVertical: spacing.sm },
  headerCell: { backgroundColor: colors.accentMuted },
  bodyCell: { borderTopWidth: 1, borderTopColor: colors.border },
}));
