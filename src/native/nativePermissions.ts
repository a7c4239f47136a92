import { getCalendarPermissions, requestCalendarPermissions, type PermissionResponse } from 'expo-calendar';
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
import type { Permissions, PermissionStatus } from '../services/Permissions';

function toPermissionStatus(systemStatus: SystemStatus): PermissionStatus {
  if (systemStatus === 'granted') return 'granted';
  return systemStatus === 'denied' ? 'requestable' : 'blocked';
}

function toCalendarStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

/** Stops at the first permission that is not granted, so that a refusal shows no second prompt. */
async function resolveMicrophoneStatus(
  resolvePermission: (permission: Permission) => Promise<SystemStatus>,
): Promise<PermissionStatus> {
  const { IOS, ANDROID } = PERMISSIONS;
  const permissions =
    Platform.OS === 'ios' ? [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION] : [ANDROID.RECORD_AUDIO];
  for (const permission of permissions) {
    const status = toPermissionStatus(await resolvePermission(permission));
    if (status !== 'granted') return status;
  }
  return 'granted';
}

export const nativePermissions: Permissions = {
  async getStatus(name) {
    if (name === 'calendar') return toCalendarStatus(await getCalendarPermissions());
    if (name === 'microphone') return resolveMicrophoneStatus(check);
    return toPermissionStatus((await checkNotifications()).status);
  },
  async requestPermission(name) {
    // On iOS, a grant through another library's EKEventStore may not reach expo-calendar's until the next launch.
    if (name === 'calendar') return toCalendarStatus(await requestCalendarPermissions());
    if (name === 'microphone') return resolveMicrophoneStatus(request);
    return toPermissionStatus((await requestNotifications(['alert', 'sound'])).status);
  },
  openSystemSettings: () => openSettings('application'),
};
