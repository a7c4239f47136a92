import type { Services } from '../services/Services';
import { nativeAppLifecycle } from './nativeAppLifecycle';
import { nativeBackgroundTasks } from './nativeBackgroundTasks';
import { nativeBackupStore } from './nativeBackupStore';
import { nativeCalendar } from './nativeCalendar';
import { nativeClock } from './nativeClock';
import { nativeDatabaseFiles } from './nativeDatabaseFiles';
import { nativeDeviceLocale } from './nativeDeviceLocale';
import { nativeDeviceStorage } from './nativeDeviceStorage';
import { nativeDialogs } from './nativeDialogs';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeHaptics } from './nativeHaptics';
import { nativeKeepAwake } from './nativeKeepAwake';
import { nativeLessonCountdown } from './nativeLessonCountdown';
import { nativeLinks } from './nativeLinks';
import { nativeNotifications } from './nativeNotifications';
import { nativePermissions } from './nativePermissions';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativePrinter } from './nativePrinter';
import { nativePurchaseGateway } from './nativePurchaseGateway';
import { nativeSharing } from './nativeSharing';
import { nativeSpeechRecognizer } from './nativeSpeechRecognizer';
import { nativeViewCapture } from './nativeViewCapture';
import { nativeWidgetBridge } from './nativeWidgetBridge';
import { NativeDateTimePicker } from './NativeDateTimePicker';

export const nativeServices: Services = {
  clock: nativeClock,
  appLifecycle: nativeAppLifecycle,
  deviceLocale: nativeDeviceLocale,
  permissions: nativePermissions,
  dialogs: nativeDialogs,
  haptics: nativeHaptics,
  links: nativeLinks,
  sharing: nativeSharing,
  filePicker: nativeFilePicker,
  keepAwake: nativeKeepAwake,
  databaseFiles: nativeDatabaseFiles,
  backupStore: nativeBackupStore,
  calendar: nativeCalendar,
  speechRecognizer: nativeSpeechRecognizer,
  notifications: nativeNotifications,
  backgroundTasks: nativeBackgroundTasks,
  widgetBridge: nativeWidgetBridge,
  lessonCountdown: nativeLessonCountdown,
  printer: nativePrinter,
  viewCapture: nativeViewCapture,
  purchaseGateway: nativePurchaseGateway,
  photoPicker: nativePhotoPicker,
  deviceStorage: nativeDeviceStorage,
  DateTimePicker: NativeDateTimePicker,
};
