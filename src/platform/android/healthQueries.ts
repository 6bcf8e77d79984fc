import type { ReadRecordsOptions } from 'react-native-health-connect';

import type { Interval } from '../../domain/time';

export function createTimeRangeFilter(interval: Interval): ReadRecordsOptions['timeRangeFilter'] {
  return {
    operator: 'between',
    startTime: new Date(interval.startAt).toISOString(),
    endTime: new Date(interval.endAt).toISOString(),
  };
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
