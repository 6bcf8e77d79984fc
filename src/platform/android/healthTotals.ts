import { aggregateRecord } from 'react-native-health-connect';

import { MS_PER_HOUR, type EpochMs, type Interval } from '../../domain/time';
import type { CountRecordType } from './healthPermissions';
import { createTimeRangeFilter, hasErrorCode } from './healthQueries';
import { readManualCount, RECORD_LOOKBACK_MS } from './manualRecords';

/** Reads are allowed from 30 days before the first grant, so at least this much is readable. */
const READABLE_HISTORY_MS = 30 * 24 * MS_PER_HOUR;

export type TotalReader = (interval: Interval) => Promise<number>;

/** Returns a function that reads an interval's merged total without manually entered records. */
export function createTotalReader(recordType: CountRecordType): TotalReader {
  const countsByInterval = new Map<string, { aggregateCount: number; manualCount: number }>();

  async function readTotal(interval: Interval): Promise<number> {
    // The range is not cut off at now: that would prorate Samsung Health's whole-day record.
    const { COUNT_TOTAL: aggregateCount, dataOrigins } = await aggregateRecord({
      recordType,
      timeRangeFilter: createTimeRangeFilter(interval),
    });
    if (aggregateCount === 0) return 0;

    const cacheKey = `${interval.startAt}-${interval.endAt}`;
    let counts = countsByInterval.get(cacheKey);
    if (counts?.aggregateCount !== aggregateCount) {
      const manualCount = await readManualCount(recordType, interval, dataOrigins);
      counts = { aggregateCount, manualCount };
      countsByInterval.set(cacheKey, counts);
    }
    return Math.max(aggregateCount - counts.manualCount, 0);
  }

  /**
   * A refused background read has the same error code as the history limit, so one query in the
   * readable history must succeed before any part of `interval` counts as empty.
   */
  async function readReadableTotal({ endAt }: Interval): Promise<number> {
    const startAt = getReadableStart();
    if (endAt > startAt) return readTotal({ startAt, endAt });
    const timeRangeFilter = createTimeRangeFilter({ startAt, endAt: startAt + MS_PER_HOUR });
    await aggregateRecord({ recordType, timeRangeFilter });
    return 0;
  }

  return async (interval) => {
    // A date skipped by travel has an empty interval, which Health Connect rejects.
    if (interval.endAt <= interval.startAt) return 0;
    try {
      return await readTotal(interval);
    } catch (error) {
      if (isRefusal(error) && interval.startAt < getReadableStart()) {
        return readReadableTotal(interval);
      }
      throw error;
    }
  };
}

/** Returns the earliest `startAt` whose record query is certain to be within the history limit. */
function getReadableStart(): EpochMs {
  return Date.now() - READABLE_HISTORY_MS + RECORD_LOOKBACK_MS;
}

function isRefusal(error: unknown): boolean {
  return (
    hasErrorCode(error, 'PERMISSION_ERROR') || hasErrorCode(error, 'ARGUMENT_VALIDATION_ERROR')
  );
}
