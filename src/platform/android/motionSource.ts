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
  /** The first sample of a subscription is 1 even without a step, so it is only the baseline. */
  isBaseline: boolean;
}

export function createMotionSource(): MotionSource {
  return {
    ...motionPermission,
    start: (today, listener) => {
      let totalSteps = today.steps;
      let emittedSteps = today.steps;
      let previousSample: CounterSample | null = null;

      function emitTotal(endAt: EpochMs): void {
        emittedSteps = totalSteps;
        void listener({ startAt: today.startAt, endAt, steps: totalSteps });
      }

      const subscription = Pedometer.watchStepCount(({ steps }) => {
        const sample = { steps, receivedAt: Date.now(), isBaseline: previousSample === null };
        if (previousSample !== null) totalSteps += countNewSteps(previousSample, sample);
        previousSample = sample;
      });
      const timerId = setInterval(() => emitTotal(Date.now()), EMIT_INTERVAL_MS);

      return () => {
        clearInterval(timerId);
        subscription.remove();
        // No later read can recover the steps since the last emission.
        if (previousSample !== null && totalSteps > emittedSteps) {
          emitTotal(previousSample.receivedAt);
        }
      };
    },
    // Android's step counter keeps no history.
    readSteps: () => Promise.resolve([]),
  };
}

/**
 * Returns 0 for an increase faster than a person can run. The baseline can be stale, and the next
 * sample then adds steps that the health total already includes. That sample arrives with the next
 * step, so the idle time since the baseline does not raise its limit.
 */
function countNewSteps(previous: CounterSample, current: CounterSample): number {
  const newSteps = current.steps - previous.steps;
  const elapsedMs = previous.isBaseline ? 0 : current.receivedAt - previous.receivedAt;
  const maxSteps = ((elapsedMs + MAX_SENSOR_LATENCY_MS) / MS_PER_SECOND) * MAX_STEPS_PER_SECOND;
  return newSteps > 0 && newSteps <= maxSteps ? newSteps : 0;
}
