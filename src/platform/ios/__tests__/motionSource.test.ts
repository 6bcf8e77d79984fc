import type { PermissionResponse } from 'expo';
import { Pedometer } from 'expo-sensors';

import { createMotionSource } from '../motionSource';

jest.mock('expo-sensors', () => ({
  Pedometer: {
    getPermissionsAsync: jest.fn(),
    getStepCountAsync: jest.fn(),
    isAvailableAsync: jest.fn(),
  },
}));
jest.mock('../../logger');

const NOW = Date.parse('2027-01-10T08:00Z');
const TODAY = { startAt: Date.parse('2027-01-10'), endAt: Date.parse('2027-01-11'), steps: 900 };

const pedometer = jest.mocked(Pedometer);
const motion = createMotionSource();
const listener = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  jest.clearAllTimers();
  jest.setSystemTime(NOW);
  pedometer.isAvailableAsync.mockResolvedValue(true);
  pedometer.getPermissionsAsync.mockResolvedValue({
    status: 'granted',
    granted: true,
  } as PermissionResponse);
  pedometer.getStepCountAsync.mockResolvedValue({ steps: 300 });
});

it("emits the phone's total since the start of the day at once and every 5 s", async () => {
  motion.start(TODAY, listener);

  await jest.advanceTimersByTimeAsync(0);
  await jest.advanceTimersByTimeAsync(5000);

  expect(listener.mock.calls).toEqual([
    [{ startAt: TODAY.startAt, endAt: NOW, steps: 300 }],
    [{ startAt: TODAY.startAt, endAt: NOW + 5000, steps: 300 }],
  ]);
});

it('emits nothing after it is stopped, even for a pending query', async () => {
  const stopPolling = motion.start(TODAY, listener);

  stopPolling();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(listener).not.toHaveBeenCalled();
});

it.each([
  ['rejects', () => Promise.reject(new Error('CMErrorDomain error 103'))],
  ['never settles', () => new Promise<never>(() => {})],
])('keeps polling after a query that %s', async (_, queryStepCount) => {
  pedometer.getStepCountAsync.mockImplementationOnce(queryStepCount);
  motion.start(TODAY, listener);

  await jest.advanceTimersByTimeAsync(5000);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('omits the days that ended more than 7 days ago', async () => {
  const expiredDay = { startAt: Date.parse('2027-01-02'), endAt: Date.parse('2027-01-03') };
  const oldestDay = { startAt: Date.parse('2027-01-03'), endAt: Date.parse('2027-01-04') };

  expect(await motion.readSteps([expiredDay, oldestDay])).toEqual([{ ...oldestDay, steps: 300 }]);
});

it.each(['undetermined', 'denied'])('sends no query while the permission is %s', async (status) => {
  pedometer.getPermissionsAsync.mockResolvedValue({ status } as PermissionResponse);

  expect(await motion.readSteps([TODAY])).toEqual([]);
  expect(pedometer.getStepCountAsync).not.toHaveBeenCalled();
});

it('is unavailable on a device without a step counter', async () => {
  pedometer.isAvailableAsync.mockResolvedValue(false);

  expect(await motion.getPermissionStatus()).toBe('unavailable');
});
