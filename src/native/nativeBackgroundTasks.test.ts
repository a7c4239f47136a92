import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { silenceWarnings } from '../../test/silenceWarnings';
import { nativeBackgroundTasks } from './nativeBackgroundTasks';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(async () => undefined),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));

function runDefinedTask() {
  return defineTask.mock.lastCall[1]();
}

test('defines the task synchronously and registers it', () => {
  void nativeBackgroundTasks.registerDailyTask(async () => undefined);

  expect(defineTask).toHaveBeenCalledWith('daily-maintenance', expect.any(Function));
  expect(registerTaskAsync).toHaveBeenCalledWith('daily-maintenance', { minimumInterval: 720 });
});

test('reports success when the task resolves', async () => {
  await nativeBackgroundTasks.registerDailyTask(async () => undefined);

  expect(await runDefinedTask()).toBe(1);
});

test('reports failure when the task rejects', async () => {
  silenceWarnings();
  await nativeBackgroundTasks.registerDailyTask(() => Promise.reject(new Error('disk I/O error')));

  expect(await runDefinedTask()).toBe(2);
});
