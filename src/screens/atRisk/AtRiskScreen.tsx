import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { listLapsedStudents, type LapsedStudent } from '../../database/atRisk';
import { RISK_CATEGORIES } from '../../domain/studentRisk';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen, useScreenContentStyle } from '../../ui/Screen';
import { LargeTitle } from '../../ui/ScreenHeader';
import { SectionHeading } from '../../ui/SectionHeading';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { LapsedStudentCard } from './LapsedStudentCard';

interface LapsedStudentListProps {
  lapsedStudents: LapsedStudent[];
  thresholdDays: number;
}

function LapsedStudentList({ lapsedStudents, thresholdDays }: LapsedStudentListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sections = RISK_CATEGORIES.map((category) => ({
    key: category,
    data: lapsedStudents.filter((student) => student.category === category),
  })).filter(({ data }) => data.length > 0);

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={useScreenContentStyle()}
      ListHeaderComponent={
        <Column gap="xs" style={styles.spaced}>
          <LargeTitle title={t('common.drawer.AtRisk')} />
          {sections.length > 0 && (
            <Text variant="secondary" color="textSecondary" style={styles.description}>
              {t('atRisk.description', { days: thresholdDays })}
            </Text>
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          illustration="messages"
          title={t('students.emptyFilters.atRisk.title')}
          message={t('atRisk.emptyMessage', { days: thresholdDays })}
        >
          <Button
            label={t('atRisk.changeThreshold')}
            variant="secondary"
            size="medium"
            onPress={() => navigation.navigate('Main', { screen: 'Settings' }, { pop: true })}
          />
        </EmptyState>
      }
      renderSectionHeader={({ section }) => (
        <Column style={styles.spaced}>
          <SectionHeading
            title={t(`atRisk.sections.${section.key}`)}
            detail={<Badge label={String(section.data.length)} />}
          />
        </Column>
      )}
      renderItem={({ item }) => (
        <Column style={styles.spaced}>
          <LapsedStudentCard student={item} />
        </Column>
      )}
    />
  );
}

export const AtRiskScreen = observer(function AtRiskScreen(): ReactElement {
  const { clock, settings } = useStores();
  const thresholdDays = settings.values.atRiskThresholdDays;
  const query = useLiveQuery(listLapsedStudents, { nowMs: clock.minuteStartMs, thresholdDays });

  return (
    <Screen header={{ navigationButton: 'menu' }}>
      <QueryView query={query}>
        {(lapsedStudents) => (
          <LapsedStudentList lapsedStudents={lapsedStudents} thresholdDays={thresholdDays} />
        )}
      </QueryView>
    </Screen>
  );
});

const styles = StyleSheet.create({
  spaced: { marginBottom: spacing.md },
  description: { paddingLeft: spacing.xs },
});
