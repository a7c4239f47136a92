export const PERMISSION_NAMES = ['calendar', 'notifications', 'microphone'] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/**
 * "requestable" may show the system prompt, and "blocked" can change only in the system settings.
 * Android reports "blocked" only as the result of a request.
 */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
