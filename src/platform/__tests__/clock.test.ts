import type { CommonNativeModule } from '../../../modules/stridejar-native/src/commonModule';
import { createClock } from '../clock';

const getLocalInstant = jest.fn();
const clock = createClock({ getLocalInstant } as unknown as CommonNativeModule);

it('passes a local time to the native calendar as hour and minute', () => {
  clock.getLocalInstant('2027-01-07', '09:05');

  expect(getLocalInstant).toHaveBeenLastCalledWith('2027-01-07', 9, 5);
});

it('fires only the timers that were not cancelled', () => {
  const listener = jest.fn();
  const cancelledListener = jest.fn();
  clock.setTimer(1000, listener);
  const cancelTimer = clock.setTimer(1000, cancelledListener);

  cancelTimer();
  jest.advanceTimersByTime(1000);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(cancelledListener).not.toHaveBeenCalled();
});
