import './src/i18n/installPluralRules';
import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { nativeServices } from './src/native/nativeServices';
import { reloadOnTimeZoneChange } from './src/native/reloadOnTimeZoneChange';
import { runDailyTask } from './src/stores/runDailyTask';

reloadOnTimeZoneChange(nativeServices);
nativeServices.backgroundTasks.registerDailyTask(() => runDailyTask(nativeServices)).catch(console.warn);
registerRootComponent(() => (
  <SafeAreaProvider>
    <App services={nativeServices} />
  </SafeAreaProvider>
));
