import { makeAutoObservable } from 'mobx';
import type { DeviceStorage } from '../../src/services/DeviceStorage';

export class FakeDeviceStorage implements DeviceStorage {
  readonly state: Record<string, string> = {};

  constructor() {
    makeAutoObservable(this);
  }

  getValue(key: string): string | null {
    return this.state[key] ?? null;
  }

  async setValue(key: string, value: string): Promise<void> {
    this.state[key] = value;
  }
}
