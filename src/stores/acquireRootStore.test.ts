import { createTestContext } from '../../test/createTestContext';
import { getSettings } from '../database/settings';
import { acquireRootStore } from './acquireRootStore';

async function acquireTwice() {
  const { services } = await createTestContext();
  return Promise.all([acquireRootStore(services), acquireRootStore(services)]);
}

test('shares the stores between concurrent callers', async () => {
  const [first, second] = await acquireTwice();

  expect(second.rootStore).toBe(first.rootStore);
});

test('keeps the database open while a reference remains', async () => {
  const [first, second] = await acquireTwice();

  await first.releaseRootStore();

  await expect(second.rootStore.database.read(getSettings)).resolves.toMatchObject({ id: 1 });
});

test('closes the database with the last reference', async () => {
  const [first, second] = await acquireTwice();

  await first.releaseRootStore();
  await second.releaseRootStore();

  await expect(second.rootStore.database.read(getSettings)).rejects.toThrow('not open');
});
