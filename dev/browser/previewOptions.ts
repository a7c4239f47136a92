import { SCENARIO_NAMES, type ScenarioName } from '../scenarios/seedScenario';

export interface PreviewOptions {
  scenarioName: ScenarioName;
  /** null lets the clock run. */
  fixedTimeMs: number | null;
  languageTag: string;
  /** Adds a phone's safe-area insets. */
  hasInsets: boolean;
  fontScale: number;
}

export function parsePreviewOptions(queryString: string): PreviewOptions {
  const parameters = new URLSearchParams(queryString);
  const requestedScenario = parameters.get('scenario') ?? 'working-day';
  const scenarioName = SCENARIO_NAMES.find((name) => name === requestedScenario);
  if (!scenarioName)
    throw new Error(`scenario "${requestedScenario}" is not one of ${SCENARIO_NAMES.join(', ')}`);

  const timeText = parameters.get('now');
  const fixedTimeMs = timeText === null ? null : Date.parse(timeText);
  if (Number.isNaN(fixedTimeMs)) throw new Error(`now "${timeText}" is not an ISO 8601 date and time`);

  return {
    scenarioName,
    fixedTimeMs,
    languageTag: parameters.get('locale') ?? 'en-GB',
    hasInsets: parameters.has('insets'),
    fontScale: Number(parameters.get('fontScale') ?? 1),
  };
}
