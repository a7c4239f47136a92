import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../services/Permissions';

function listSystemPermissions(name: Exclude<PermissionName, 'notifications'>): Permission[] {
  const { IOS, ANDROID } = PERMISSIONS;
  if (name === 'calendar') {
    return Platform.OS === 'ios' ? [IOS.CALENDARS] : [ANDROID.READ_CALENDAR, ANDROID.WRITE_CALENDAR];
  }
  return Platform.OS === 'ios' ? [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION] : [ANDROID.RECORD_AUDIO];
}

function toPermissionStatus(systemStatus: SystemStatus): PermissionStatus {
  if (systemStatus === 'granted') return 'granted';
  return systemStatus === 'denied' ? 'requestable' : 'blocked';
}

/** Stops at the first permission that is not granted, so that a refusal shows no second prompt. */
async function resolvePermissions(
  permissions: Permission[],
  resolvePermission: (permission: Permission) => Promise<SystemStatus>,
): Promise<PermissionStatus> {
  for (const permission of permissions) {
    const status = toPermissionStatus(await resolvePermission(permission));
    if (status !== 'granted') return status;
  }
  return 'granted';
}

export const nativePermissions: Permissions = {
  async getStatus(name) {
    if (name === 'notifications') return toPermissionStatus((await checkNotifications()).status);
    return resolvePermissions(listSystemPermissions(name), check);
  },
  async requestPermission(name) {
    if (name === 'notifications')
      return toPermissionStatus((await requestNotifications(['alert', 'sound'])).status);
    return resolvePermissions(listSystemPermissions(name), request);
  },
  openSystemSettings: () => openSettings('application'),
};
