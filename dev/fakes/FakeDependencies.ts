import type { FakeClock } from './FakeClock';
import type { FakePermissions } from './FakePermissions';

export interface FakeDependencies {
  clock: FakeClock;
  permissions: FakePermissions;
}
