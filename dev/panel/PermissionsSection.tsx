import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { PERMISSION_NAMES, type PermissionStatus } from '../../src/services/Permissions';
import { PanelSection, PanelSelect, type SectionProps } from './PanelSection';

const PERMISSION_STATUSES: PermissionStatus[] = ['granted', 'requestable', 'blocked'];

export const PermissionsSection = observer(function PermissionsSection({
  services,
}: SectionProps): ReactElement {
  const { permissions, appLifecycle } = services;
  return (
    <PanelSection title="Permissions">
      {PERMISSION_NAMES.map((name) => (
        <PanelSelect
          key={name}
          label={name}
          values={PERMISSION_STATUSES}
          value={permissions.state[name]}
          onChange={(status) => {
            permissions.setStatus(name, status);
            appLifecycle.reopenApp();
          }}
        />
      ))}
      <output>The app opened the system settings {permissions.settingsOpenCount} times.</output>
    </PanelSection>
  );
});
