import { Pedometer } from 'expo-sensors';

import { createMotionSource } from '../motionSource';

jest.mock('expo-sensors', () => ({
  Pedometer: { watchStepCount: jest.fn(), isAvailableAsync: jest.fn() },
}));

const NOW = Date.parse('2027-01-07T13:00:00Z');
const TODAY = {
  startAt: Date.parse('2027-01-07T05:00:00Z'),
  endAt: Date.parse('2027-01-08T05:00:00Z'),
  steps: 400,
};

function startMotionSource() {
  jest.setSystemTime(NOW);
  const removeSubscription = jest.fn();
  const watchStepCount = jest.mocked(Pedometer.watchStepCount);
  watchStepCount.mockReturnValue({ remove: removeSubscription });
  const listener = jest.fn().mockResolvedValue(undefined);
  const unsubscribe = createMotionSource().start(TODAY, listener);
  const [emitSample] = watchStepCount.mock.lastCall!;
  return { listener, emitSample, unsubscribe, removeSubscription };
}

afterEach(() => jest.clearAllTimers());

it.each([
  { name: 'emits the stored total without a sample', samples: [], expectedSteps: 400 },
  { name: 'uses the first sample as the baseline', samples: [1], expectedSteps: 400 },
  { name: 'adds new steps to the stored total', samples: [1, 5, 10], expectedSteps: 409 },
  { name: 'ignores a jump after a resume', samples: [1, 3001, 3004], expectedSteps: 403 },
  { name: 'continues after the counter restarts', samples: [300, 1, 8], expectedSteps: 407 },
])('$name', ({ samples, expectedSteps }) => {
  const { listener, emitSample } = startMotionSource();

  samples.forEach((steps) => emitSample({ steps }));
  jest.advanceTimersByTime(5000);

  expect(listener.mock.calls).toEqual([
    [{ startAt: TODAY.startAt, endAt: NOW + 5000, steps: expectedSteps }],
  ]);
});

it('counts one minute of steps that arrive as a batch', () => {
  const { listener, emitSample } = startMotionSource();
  emitSample({ steps: 1 });
  emitSample({ steps: 2 });
  jest.advanceTimersByTime(60_000);

  emitSample({ steps: 121 });
  jest.advanceTimersByTime(5000);

  expect(listener).toHaveBeenLastCalledWith(expect.objectContaining({ steps: 520 }));
});

it('ignores a jump from a stale baseline after ten idle minutes', () => {
  const { listener, emitSample } = startMotionSource();
  emitSample({ steps: 1 });
  jest.advanceTimersByTime(600_000);

  emitSample({ steps: 2001 });
  jest.advanceTimersByTime(5000);

  expect(listener).toHaveBeenLastCalledWith(expect.objectContaining({ steps: 400 }));
});

it('emits the steps since the last emission on unsubscribe', () => {
  const { listener, emitSample, unsubscribe } = startMotionSource();
  emitSample({ steps: 1 });
  jest.advanceTimersByTime(3000);
  emitSample({ steps: 7 });
  jest.advanceTimersByTime(1000);

  unsubscribe();

  expect(listener.mock.calls).toEqual([
    [{ startAt: TODAY.startAt, endAt: NOW + 3000, steps: 406 }],
  ]);
});

it('releases the sensor and the timer on unsubscribe', () => {
  const { listener, unsubscribe, removeSubscription } = startMotionSource();

  unsubscribe();
  jest.advanceTimersByTime(5000);

  expect(removeSubscription).toHaveBeenCalledTimes(1);
  expect(listener).not.toHaveBeenCalled();
});

it('is unavailable without a step counter', async () => {
  jest.mocked(Pedometer.isAvailableAsync).mockResolvedValue(false);

  expect(await createMotionSource().requestPermission()).toBe('unavailable');
});

it('has no history', async () => {
  expect(await createMotionSource().readSteps([TODAY])).toEqual([]);
});
