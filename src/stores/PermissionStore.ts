import { observable, reaction, runInAction } from 'mobx';
import type { DeviceStorage } from '../services/DeviceStorage';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type Permissions,
  type PermissionStatus,
} from '../services/Permissions';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { ClockStore } from './ClockStore';

function getBlockedStorageKey(name: PermissionName): string {
  return `isPermissionBlocked.${name}`;
}

export class PermissionStore {
  /** Observable. A status is null until its first check completes. */
  readonly statuses = observable<Record<PermissionName, PermissionStatus | null>>({
    calendar: null,
    notifications: null,
    microphone: null,
  });

  constructor(
    private readonly permissions: Permissions,
    private readonly deviceStorage: DeviceStorage,
    private readonly clock: ClockStore,
  ) {}

  start(): Unsubscribe {
    return reaction(
      () => this.clock.isInForeground,
      () => this.refreshStatuses(),
      { fireImmediately: true },
    );
  }

  async refreshStatuses(): Promise<void> {
    await Promise.all(PERMISSION_NAMES.map((name) => this.refreshStatus(name).catch(console.warn)));
  }

  /** Shows the system prompt, and resolves to whether the permission is granted. */
  async requestPermission(name: PermissionName): Promise<boolean> {
    const status = await this.permissions.requestPermission(name);
    this.setStatus(name, status);
    return status === 'granted';
  }

  /** Shows the system prompt while that is possible, and the system settings otherwise. */
  async requestOrOpenSettings(name: PermissionName): Promise<void> {
    const wasBlocked = this.statuses[name] === 'blocked';
    // The stored block can be stale, and a request that is still blocked resolves without a prompt.
    await this.requestPermission(name);
    if (wasBlocked && this.statuses[name] === 'blocked') await this.permissions.openSystemSettings();
  }

  private async refreshStatus(name: PermissionName): Promise<void> {
    const status = await this.permissions.getStatus(name);
    // An Android check reports a blocked permission as requestable, so the result of the last request stands.
    this.setStatus(name, status === 'requestable' && this.isStoredAsBlocked(name) ? 'blocked' : status);
  }

  private isStoredAsBlocked(name: PermissionName): boolean {
    return this.deviceStorage.getValue(getBlockedStorageKey(name)) === 'true';
  }

  private setStatus(name: PermissionName, status: PermissionStatus): void {
    runInAction(() => {
      this.statuses[name] = status;
    });
    const isBlocked = status === 'blocked';
    if (isBlocked !== this.isStoredAsBlocked(name))
      this.deviceStorage.setValue(getBlockedStorageKey(name), String(isBlocked)).catch(console.warn);
  }
}
