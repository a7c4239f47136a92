import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { Banner } from '../../ui/Banner';
import { useChooseDirectory, useCreateBackup } from './useBackupActions';

/** Says why backups are at risk and offers the fix. Renders nothing when all is well. */
export const BackupWarningBanner = observer(function BackupWarningBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { backups, services } = useStores();
  const createBackup = useCreateBackup();
  const chooseDirectory = useChooseDirectory();
  const openSettings = useAsyncAction(() => services.permissions.openSystemSettings());
  const { warning } = backups;
  if (!warning) return null;

  const settingsAction = { label: t('common.openSettings'), onPress: openSettings.run };
  const directoryAction = { label: t('backups.chooseDirectory'), onPress: chooseDirectory.run };
  const retryAction = { label: t('common.retry'), onPress: createBackup.run };
  const { icon, action } = {
    signedOut: { icon: CloudOff, action: settingsAction },
    cloudFull: { icon: CloudOff, action: settingsAction },
    cloudUnreachable: { icon: CloudOff, action: retryAction },
    directoryUnreachable: { icon: TriangleAlert, action: directoryAction },
    autoBackupLimit: { icon: TriangleAlert, action: directoryAction },
    storageFull: { icon: TriangleAlert, action: retryAction },
    failed: { icon: TriangleAlert, action: retryAction },
  }[warning];

  return (
    <Banner
      icon={icon}
      title={t(`backups.warnings.${warning}.title`)}
      message={t(`backups.warnings.${warning}.message`)}
      action={action}
    />
  );
});
