import type { KeepAwake } from '../../src/services/KeepAwake';

export class FakeKeepAwake implements KeepAwake {
  isKeptAwake = false;

  async setScreenKeptAwake(isKeptAwake: boolean): Promise<void> {
    this.isKeptAwake = isKeptAwake;
  }
}
