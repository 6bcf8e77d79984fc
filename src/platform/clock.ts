import type { CommonNativeModule } from '../../modules/stridejar-native/src/commonModule';
import type { Clock } from '../services/ports';
import { parseLocalTime } from './localTime';

/** Takes local values from the native calendar, because Hermes caches the time zone until a restart. */
export function createClock(nativeModule: CommonNativeModule): Clock {
  return {
    getNow: () => Date.now(),
    getMonotonicTime: () => nativeModule.getMonotonicTime(),
    getTimeZone: () => nativeModule.getTimeZone(),
    getLocalDate: (instant) => nativeModule.getLocalDate(instant),
    getLocalMidnight: (date) => nativeModule.getLocalInstant(date, 0, 0),
    getLocalInstant: (date, time) => {
      const { hour, minute } = parseLocalTime(time);
      return nativeModule.getLocalInstant(date, hour, minute);
    },
    setTimer: (delayMs, listener) => {
      const timerId = setTimeout(() => void listener(), delayMs);
      return () => clearTimeout(timerId);
    },
  };
}
