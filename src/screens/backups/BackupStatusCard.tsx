import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../stores/useFormatters';
import { useStores } from '../../stores/useStores';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { getBackupIcon } from './backupIcons';
import { formatBackupStatus } from './backupText';

/** The latest backup, for the foot of the drawer. It opens the Backups screen. */
export const BackupStatusCard = observer(function BackupStatusCard(): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const { backups, clock } = useStores();
  const { latestBackup, warning } = backups;
  if (backups.listStatus === 'loading') return null;

  const { title, detail } = formatBackupStatus(formatters, latestBackup, clock.todayDate);
  return (
    <Touchable onPress={() => navigation.navigate('Backups')}>
      <Card style={styles.card}>
        <Icon
          icon={warning ? TriangleAlert : getBackupIcon(latestBackup)}
          color={warning ? 'warning' : 'accent'}
        />
        <Column shouldFill>
          <Text variant="secondaryStrong">{title}</Text>
          <Text variant="caption" color={warning ? 'warning' : 'textSecondary'}>
            {warning ? t(`backups.warnings.${warning}.title`) : detail}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
});
