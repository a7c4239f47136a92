import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Formatters } from './i18n/Formatters';
import { selectLanguage } from './i18n/translator';
import { AppNavigator } from './navigation/AppNavigator';
import { useResetNavigationAfterRestore } from './screens/backups/useResetNavigationAfterRestore';
import { CrashScreen } from './screens/failure/CrashScreen';
import { DatabaseErrorScreen } from './screens/failure/DatabaseErrorScreen';
import type { Services } from './services/Services';
import type { RootStore } from './stores/RootStore';
import { useAppStartup } from './stores/useAppStartup';
import { RootStoreContext } from './stores/useStores';
import { ErrorBoundary } from './ui/ErrorBoundary';
import { PresentationProvider } from './ui/PresentationProvider';
import { ProgressProvider } from './ui/ProgressOverlay';
import { ToastProvider } from './ui/toast/ToastProvider';

const ReadyApp = observer(function ReadyApp({ rootStore }: { rootStore: RootStore }): ReactElement {
  const { settings } = rootStore;
  useResetNavigationAfterRestore(rootStore);
  return (
    <RootStoreContext value={rootStore}>
      <PresentationProvider
        formatters={settings.getFormatters()}
        themeName={settings.values.themeName}
        colorScheme={settings.values.colorScheme}
      >
        <ErrorBoundary renderFallback={(retry) => <CrashScreen onRetry={retry} />}>
          <ProgressProvider>
            <ToastProvider>
              <AppNavigator />
            </ToastProvider>
          </ProgressProvider>
        </ErrorBoundary>
      </PresentationProvider>
    </RootStoreContext>
  );
});

function AppContent({ services }: { services: Services }): ReactElement | null {
  const { startup, retryStartup } = useAppStartup(services);
  if (startup.status === 'loading') return null;
  if (startup.status === 'ready') return <ReadyApp rootStore={startup.rootStore} />;

  const localeSettings = services.deviceLocale.getLocaleSettings();
  const formatters = new Formatters(selectLanguage(localeSettings.languageCodes), localeSettings);
  return (
    <PresentationProvider formatters={formatters} themeName="forest" colorScheme="system">
      <ProgressProvider>
        <DatabaseErrorScreen services={services} error={startup.error} onRetry={retryStartup} />
      </ProgressProvider>
    </PresentationProvider>
  );
}

/** The entry point provides the services and the safe-area insets. */
export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppContent services={services} />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
