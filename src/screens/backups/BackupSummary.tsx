import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RETAINED_BACKUP_COUNTS } from '../../domain/backupFile';
import type { Backup } from '../../stores/backups/backupFiles';
import { useFormatters } from '../../stores/useFormatters';
import { useStores } from '../../stores/useStores';
import { Card, Divider } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { getBackupIcon } from './backupIcons';
import { formatBackupStatus } from './backupText';

export const BackupSummary = observer(function BackupSummary({
  latestBackup,
}: {
  latestBackup: Backup;
}): ReactElement {
  const { t } = useTranslation();
  const { title, detail } = formatBackupStatus(useFormatters(), latestBackup, useStores().clock.todayDate);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={getBackupIcon(latestBackup)} />
        <Column shouldFill>
          <Text variant="smallTitle" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {detail}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Text variant="secondary" color="textSecondary">
        {t('backups.schedule', { count: RETAINED_BACKUP_COUNTS.automatic })}
      </Text>
    </Card>
  );
});
