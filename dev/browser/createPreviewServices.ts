import { autorun, runInAction } from 'mobx';
import { SECOND_MS, toLocalDate, toTimeMs } from '../../src/domain/localDate';
import { createFakeServices, type FakeServices, type HostServices } from '../fakes/createFakeServices';
import { seedScenario } from '../scenarios/seedScenario';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { captureBrowserView } from './captureBrowserView';
import { createBrowserStorage, type BrowserStorage } from './createBrowserStorage';
import type { PreviewOptions } from './previewOptions';
import { selectBrowserFile } from './selectBrowserFile';
import { selectBrowserPhoto } from './selectBrowserPhoto';

export type PreviewServices = FakeServices<BrowserStorage & HostServices>;

const SCENARIO_STORAGE_KEY = 'scenario';
/** 10:18, when the sample tutor is in a lesson. */
const START_MINUTE_OF_DAY = 10 * 60 + 18;

function listFakeStates(services: PreviewServices): [string, object][] {
  return Object.entries(services).flatMap(([name, fake]) =>
    'state' in fake ? [[name, fake.state as object]] : [],
  );
}

function restoreFakeStates(services: PreviewServices): void {
  for (const [name, state] of listFakeStates(services)) {
    runInAction(() => Object.assign(state, JSON.parse(localStorage.getItem(name) ?? '{}')));
  }
}

function persistFakeStates(services: PreviewServices): void {
  for (const [name, state] of listFakeStates(services)) {
    autorun(() => localStorage.setItem(name, JSON.stringify(state)));
  }
}

/** Seeds the scenario on the first visit, and continues from the stored data on later ones. */
export async function createPreviewServices(options: PreviewOptions): Promise<PreviewServices> {
  const { scenarioName, fixedTimeMs, languageTag } = options;
  const services = createFakeServices(
    { ...createBrowserStorage(), DateTimePicker: BrowserDateTimePicker },
    fixedTimeMs ?? toTimeMs(toLocalDate(Date.now()), START_MINUTE_OF_DAY),
  );
  services.deviceLocale.setLanguageTag(languageTag);
  services.filePicker.selectFile = selectBrowserFile;
  services.photoPicker.selectPhoto = selectBrowserPhoto;
  services.viewCapture.captureView = captureBrowserView;

  if (localStorage.getItem(SCENARIO_STORAGE_KEY) === scenarioName) {
    restoreFakeStates(services);
  } else {
    localStorage.clear();
    await services.deleteAllFiles();
    await seedScenario(services, scenarioName);
    localStorage.setItem(SCENARIO_STORAGE_KEY, scenarioName);
  }
  persistFakeStates(services);

  if (fixedTimeMs === null) setInterval(() => services.clock.advanceTime(SECOND_MS), SECOND_MS);
  // A reload counts as backgrounding, as closing the app does on a phone.
  document.addEventListener('visibilitychange', () =>
    services.appLifecycle.setIsInForeground(!document.hidden),
  );
  return services;
}

/** Discards the stored data at the next page load. */
export function resetPreview(): void {
  localStorage.removeItem(SCENARIO_STORAGE_KEY);
  location.reload();
}
