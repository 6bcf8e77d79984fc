import { Pedometer } from 'expo-sensors';

import { MS_PER_SECOND, type EpochMs } from '../../domain/time';
import type { MotionSource } from '../../services/ports';
import { motionPermission } from '../motionPermission';

const EMIT_INTERVAL_MS = 5000;
const MAX_STEPS_PER_SECOND = 5;
/** Android allows the step counter to report a step this late. */
const MAX_SENSOR_LATENCY_MS = 10_000;

interface CounterSample {
  steps: number;
  receivedAt: EpochMs;
}

export function createMotionSource(): MotionSource {
  return {
    ...motionPermission,
    start: (today, listener) => {
      let totalSteps = today.steps;
      let previousSample: CounterSample | null = null;

      const subscription = Pedometer.watchStepCount(({ steps }) => {
        const sample = { steps, receivedAt: Date.now() };
        // The first sample of a subscription is 1 even without a step, so it is only the baseline.
        if (previousSample !== null) totalSteps += countNewSteps(previousSample, sample);
        previousSample = sample;
      });
      const timer = setInterval(() => {
        void listener({ startAt: today.startAt, endAt: Date.now(), steps: totalSteps });
      }, EMIT_INTERVAL_MS);

      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    },
    // Android's step counter keeps no history.
    readSteps: () => Promise.resolve([]),
  };
}

/**
 * After a resume the counter can jump by the steps walked in the background, which the health
 * total already includes. An increase faster than a person can run therefore counts as 0.
 */
function countNewSteps(previous: CounterSample, current: CounterSample): number {
  const newSteps = current.steps - previous.steps;
  const durationMs = current.receivedAt - previous.receivedAt + MAX_SENSOR_LATENCY_MS;
  const maxSteps = (durationMs / MS_PER_SECOND) * MAX_STEPS_PER_SECOND;
  return newSteps > 0 && newSteps <= maxSteps ? newSteps : 0;
}
