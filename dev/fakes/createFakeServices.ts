import type { Services } from '../../src/services/Services';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBackgroundTasks } from './FakeBackgroundTasks';
import { FakeCalendar } from './FakeCalendar';
import { FakeClock } from './FakeClock';
import { FakeDeviceLocale } from './FakeDeviceLocale';
import { FakeDeviceStorage } from './FakeDeviceStorage';
import { FakeDialogs } from './FakeDialogs';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeepAwake } from './FakeKeepAwake';
import { FakeLessonCountdown } from './FakeLessonCountdown';
import { FakeLinks } from './FakeLinks';
import { FakeNotifications } from './FakeNotifications';
import { FakePermissions } from './FakePermissions';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakePrinter } from './FakePrinter';
import { FakePurchaseGateway } from './FakePurchaseGateway';
import { FakeSharing } from './FakeSharing';
import { FakeSpeechRecognizer } from './FakeSpeechRecognizer';
import { FakeViewCapture } from './FakeViewCapture';
import { FakeWidgetBridge } from './FakeWidgetBridge';

/** The services whose fakes differ between Node and the browser. */
export type HostServices = Pick<Services, 'databaseFiles' | 'backupStore' | 'DateTimePicker'>;

export type FakeServices<Host extends HostServices = HostServices> = Host & {
  clock: FakeClock;
  appLifecycle: FakeAppLifecycle;
  deviceLocale: FakeDeviceLocale;
  permissions: FakePermissions;
  dialogs: FakeDialogs;
  haptics: FakeHaptics;
  links: FakeLinks;
  sharing: FakeSharing;
  filePicker: FakeFilePicker;
  keepAwake: FakeKeepAwake;
  calendar: FakeCalendar;
  speechRecognizer: FakeSpeechRecognizer;
  notifications: FakeNotifications;
  backgroundTasks: FakeBackgroundTasks;
  widgetBridge: FakeWidgetBridge;
  lessonCountdown: FakeLessonCountdown;
  printer: FakePrinter;
  viewCapture: FakeViewCapture;
  purchaseGateway: FakePurchaseGateway;
  photoPicker: FakePhotoPicker;
  deviceStorage: FakeDeviceStorage;
};

/** A fake keeps what must survive a reload of the preview in an observable, JSON-serializable `state`. */
export function createFakeServices<Host extends HostServices>(
  hostServices: Host,
  nowMs: number,
): FakeServices<Host> {
  const dependencies = { clock: new FakeClock(nowMs), permissions: new FakePermissions() };
  return {
    ...hostServices,
    ...dependencies,
    appLifecycle: new FakeAppLifecycle(),
    deviceLocale: new FakeDeviceLocale(),
    dialogs: new FakeDialogs(),
    haptics: new FakeHaptics(),
    links: new FakeLinks(),
    sharing: new FakeSharing(),
    filePicker: new FakeFilePicker(),
    keepAwake: new FakeKeepAwake(),
    calendar: new FakeCalendar(dependencies),
    speechRecognizer: new FakeSpeechRecognizer(dependencies),
    notifications: new FakeNotifications(dependencies),
    backgroundTasks: new FakeBackgroundTasks(dependencies),
    widgetBridge: new FakeWidgetBridge(dependencies),
    lessonCountdown: new FakeLessonCountdown(dependencies),
    printer: new FakePrinter(),
    viewCapture: new FakeViewCapture(),
    purchaseGateway: new FakePurchaseGateway(),
    photoPicker: new FakePhotoPicker(),
    deviceStorage: new FakeDeviceStorage(),
  };
}
