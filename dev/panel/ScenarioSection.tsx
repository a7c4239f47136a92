import type { ReactElement } from 'react';
import { resetPreview } from '../browser/createPreviewServices';
import type { PreviewOptions } from '../browser/previewOptions';
import { SCENARIO_NAMES } from '../scenarios/seedScenario';
import { PanelSection, PanelSelect } from './PanelSection';

const LANGUAGE_TAGS = ['en-GB', 'en-US', 'es-ES', 'fr-FR'];

function setPageParameter(name: string, value: string): void {
  const pageUrl = new URL(window.parent.location.href);
  pageUrl.searchParams.set(name, value);
  window.parent.location.assign(pageUrl);
}

export function ScenarioSection({ options }: { options: PreviewOptions }): ReactElement {
  return (
    <PanelSection title="Scenario" isOpen>
      <PanelSelect
        label="Data"
        values={SCENARIO_NAMES}
        value={options.scenarioName}
        onChange={(name) => setPageParameter('scenario', name)}
      />
      <PanelSelect
        label="Phone language"
        values={LANGUAGE_TAGS}
        value={options.languageTag}
        onChange={(tag) => setPageParameter('locale', tag)}
      />
      <button onClick={resetPreview}>Reset the scenario</button>
    </PanelSection>
  );
}
