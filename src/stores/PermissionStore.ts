import { observable, reaction, runInAction } from 'mobx';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type Permissions,
  type PermissionStatus,
} from '../services/Permissions';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { ClockStore } from './ClockStore';

export class PermissionStore {
  /** Observable. A status is null until its first check completes. */
  readonly statuses = observable<Record<PermissionName, PermissionStatus | null>>({
    calendar: null,
    notifications: null,
    microphone: null,
  });

  constructor(
    private readonly permissions: Permissions,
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
    if (this.statuses[name] === 'blocked') await this.permissions.openSystemSettings();
    else await this.requestPermission(name);
  }

  private async refreshStatus(name: PermissionName): Promise<void> {
    const status = await this.permissions.getStatus(name);
    // An Android check reports a blocked permission as requestable, so the result of the last request stands.
    if (status === 'requestable' && this.statuses[name] === 'blocked') return;
    this.setStatus(name, status);
  }

  private setStatus(name: PermissionName, status: PermissionStatus): void {
    runInAction(() => {
      this.statuses[name] = status;
    });
  }
}
