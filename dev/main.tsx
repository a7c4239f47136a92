import { createRoot } from 'react-dom/client';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { navigationRef } from '../src/navigation/navigationRef';
import { createDatabaseFailureSwitch } from './browser/createDatabaseFailureSwitch';
import { createPreviewServices, type PreviewServices } from './browser/createPreviewServices';
import { emulateFontScale } from './browser/emulateFontScale';
import { parsePreviewOptions } from './browser/previewOptions';
import { showPhoneFrame } from './browser/showPhoneFrame';
import { trackDatabaseActivity } from './browser/trackDatabaseActivity';
import { FakeDialogView } from './fakes/FakeDialogView';
import { Panel } from './panel/Panel';

declare global {
  interface Window {
    /** Lets the Chromium tests drive the fakes and open a route. */
    previewServices: PreviewServices;
    previewNavigation: typeof navigationRef;
    getDatabaseIdleMs: () => number;
    setDatabaseFailure: (shouldFail: boolean) => void;
  }
}

const MIN_PANEL_WINDOW_WIDTH = 860;
const PHONE_INSETS = { top: 50, bottom: 24, left: 0, right: 0 };
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

async function startPreview(rootElement: HTMLElement): Promise<void> {
  const options = parsePreviewOptions(location.search);
  const services = await createPreviewServices(options);
  window.previewServices = services;
  window.previewNavigation = navigationRef;
  window.getDatabaseIdleMs = trackDatabaseActivity(services.databaseFiles);
  window.setDatabaseFailure = createDatabaseFailureSwitch(services.databaseFiles);
  document.documentElement.lang = options.languageTag;
  if (options.fontScale !== 1) emulateFontScale(options.fontScale);

  createRoot(rootElement).render(
    <SafeAreaInsetsContext value={options.hasInsets ? PHONE_INSETS : NO_INSETS}>
      <App services={services} />
      <FakeDialogView dialogs={services.dialogs} />
    </SafeAreaInsetsContext>,
  );

  const panelElement = window.parent.document.getElementById('panel');
  if (panelElement) {
    // The parent page outlives a reload of the frame, so each load needs a container without a React root.
    const container = window.parent.document.createElement('div');
    panelElement.replaceChildren(container);
    createRoot(container).render(<Panel services={services} options={options} />);
  }
}

const rootElement = document.getElementById('root') as HTMLElement;

if (window.parent === window && window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  showPhoneFrame();
} else {
  // The SQLite files allow one page at a time. The lock is held until this page closes.
  void navigator.locks.request('preview-storage', async () => {
    rootElement.textContent = 'Preparing sample data…';
    await startPreview(rootElement).catch((error: unknown) => {
      rootElement.textContent = String(error);
    });
    await new Promise(() => undefined);
  });
}
