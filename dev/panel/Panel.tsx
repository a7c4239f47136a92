import type { ReactElement } from 'react';
import type { PreviewOptions } from '../browser/previewOptions';
import { BackupsSection } from './BackupsSection';
import { CalendarSection } from './CalendarSection';
import { ClockSection } from './ClockSection';
import { NotificationsSection } from './NotificationsSection';
import type { SectionProps } from './PanelSection';
import { PermissionsSection } from './PermissionsSection';
import { PurchaseSection } from './PurchaseSection';
import { ScenarioSection } from './ScenarioSection';
import { SharingSection } from './SharingSection';
import { SpeechSection } from './SpeechSection';
import { WidgetsSection } from './WidgetsSection';

export function Panel({ services, options }: SectionProps & { options: PreviewOptions }): ReactElement {
  return (
    <>
      <ScenarioSection options={options} />
      <ClockSection services={services} />
      <CalendarSection services={services} />
      <PermissionsSection services={services} />
      <SpeechSection services={services} />
      <SharingSection services={services} />
      <NotificationsSection services={services} />
      <WidgetsSection services={services} />
      <BackupsSection services={services} />
      <PurchaseSection services={services} />
    </>
  );
}
