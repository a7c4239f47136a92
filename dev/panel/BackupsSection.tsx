import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { BACKUP_STORE_CONDITIONS } from '../fakes/FakeBackupStore';
import { PanelSection, PanelSelect, type SectionProps } from './PanelSection';

const PLATFORM_LOCATIONS = { iOS: 'cloud', Android: 'directory' } as const;

export const BackupsSection = observer(function BackupsSection({ services }: SectionProps): ReactElement {
  const { backupStore, appLifecycle } = services;
  const { location, condition } = backupStore.state;
  return (
    <PanelSection title="Backups">
      <PanelSelect
        label="Platform"
        values={['iOS', 'Android'] as const}
        value={location === 'cloud' ? 'iOS' : 'Android'}
        onChange={(platform) => {
          const newLocation = PLATFORM_LOCATIONS[platform];
          backupStore.setCondition(BACKUP_STORE_CONDITIONS[newLocation][0], newLocation);
          appLifecycle.reopenApp();
        }}
      />
      <PanelSelect
        label={location === 'cloud' ? 'iCloud' : 'Directory'}
        values={BACKUP_STORE_CONDITIONS[location]}
        value={condition}
        onChange={(newCondition) => {
          backupStore.setCondition(newCondition);
          appLifecycle.reopenApp();
        }}
      />
      <output>iCloud reports a full account only after the next backup fails to upload.</output>
    </PanelSection>
  );
});
