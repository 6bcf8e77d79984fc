import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { defineBackgroundTask } from '../backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn().mockResolvedValue(undefined),
}));

function setUpTask() {
  const subscribe = defineBackgroundTask();
  const runTask = jest.mocked(defineTask).mock.lastCall![1] as () => Promise<number>;
  return { subscribe, runTask, listener: jest.fn().mockResolvedValue(undefined) };
}

it('registers an hourly task', () => {
  const { subscribe, listener } = setUpTask();

  subscribe(listener);

  expect(registerTaskAsync).toHaveBeenLastCalledWith('credit-steps', { minimumInterval: 60 });
});

it('delivers a run that started before the first subscription', async () => {
  const { subscribe, runTask, listener } = setUpTask();
  const taskRun = runTask();
  await jest.advanceTimersByTimeAsync(500);

  subscribe(listener);
  await taskRun;

  expect(listener).toHaveBeenCalledTimes(1);
});

it('finishes only after the listener has finished', async () => {
  const { subscribe, runTask } = setUpTask();
  const onFinish = jest.fn();
  subscribe(() => new Promise((resolve) => setTimeout(resolve, 1000)));

  void runTask().then(onFinish);

  await jest.advanceTimersByTimeAsync(999);
  expect(onFinish).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFinish).toHaveBeenCalledWith(1);
});

it('does not call a listener that has unsubscribed', async () => {
  const { subscribe, runTask, listener } = setUpTask();
  const unsubscribe = subscribe(listener);

  unsubscribe();
  await runTask();

  expect(listener).not.toHaveBeenCalled();
});
