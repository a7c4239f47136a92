import { makeAutoObservable } from 'mobx';
import type { PermissionName, Permissions, PermissionStatus } from '../../src/services/Permissions';

export class FakePermissions implements Permissions {
  readonly state: Record<PermissionName, PermissionStatus> = {
    calendar: 'granted',
    notifications: 'granted',
    microphone: 'granted',
  };
  /** The tutor's answer to a system prompt. */
  shouldGrantRequests = true;
  settingsOpenCount = 0;

  constructor() {
    makeAutoObservable(this);
  }

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    return this.state[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (this.state[name] === 'requestable')
      this.setStatus(name, this.shouldGrantRequests ? 'granted' : 'blocked');
    return this.state[name];
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  setStatus(name: PermissionName, status: PermissionStatus): void {
    this.state[name] = status;
  }
}
