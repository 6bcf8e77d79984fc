import {
  aggregateRecord,
  readRecords,
  RecordingMethod,
  type ReadRecordsOptions,
  type RecordResult,
} from 'react-native-health-connect';

import { MS_PER_HOUR, type EpochMs, type Interval } from '../../domain/time';
import type { CountRecordType } from './healthPermissions';

/** The largest page that Health Connect allows. Each page counts against its rate limit. */
const RECORD_PAGE_SIZE = 5000;
/** Records are selected by start time, so the query starts early to find those that overlap. */
const RECORD_LOOKBACK_MS = 24 * MS_PER_HOUR;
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

/**
 * One stored record of zero duration makes the client reject its whole page. The origins are then
 * read separately, so that only the origin with that record goes unchecked.
 */
async function readManualCount(
  recordType: CountRecordType,
  interval: Interval,
  dataOrigins: string[],
): Promise<number> {
  const sumOrigins = (dataOriginFilter: string[]): Promise<number | null> =>
    sumManualRecords(recordType, interval, dataOriginFilter).catch((error: unknown) => {
      if (hasErrorCode(error, 'ARGUMENT_VALIDATION_ERROR')) return null;
      throw error;
    });

  const unfilteredCount = await sumOrigins([]);
  if (unfilteredCount !== null) return unfilteredCount;

  let manualCount = 0;
  for (const dataOrigin of dataOrigins) manualCount += (await sumOrigins([dataOrigin])) ?? 0;
  return manualCount;
}

/** An empty `dataOriginFilter` selects all origins. */
async function sumManualRecords(
  recordType: CountRecordType,
  interval: Interval,
  dataOriginFilter: string[],
): Promise<number> {
  const timeRangeFilter = createTimeRangeFilter({
    startAt: interval.startAt - RECORD_LOOKBACK_MS,
    endAt: interval.endAt,
  });
  let manualCount = 0;
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, {
      timeRangeFilter,
      dataOriginFilter,
      pageSize: RECORD_PAGE_SIZE,
      pageToken,
    });
    for (const record of page.records) {
      if (record.metadata?.recordingMethod === RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY) {
        manualCount += prorateCount(record, interval);
      }
    }
    pageToken = page.pageToken;
  } while (pageToken);
  return Math.ceil(manualCount);
}

/** Returns the part of `record.count` that an aggregate over `interval` includes. */
function prorateCount(record: RecordResult<CountRecordType>, interval: Interval): number {
  const startAt = Date.parse(record.startTime);
  const endAt = Math.max(Date.parse(record.endTime), startAt + 1);
  const overlapMs = Math.min(endAt, interval.endAt) - Math.max(startAt, interval.startAt);
  return (record.count * Math.max(overlapMs, 0)) / (endAt - startAt);
}

function createTimeRangeFilter(interval: Interval): ReadRecordsOptions['timeRangeFilter'] {
  return {
    operator: 'between',
    startTime: new Date(interval.startAt).toISOString(),
    endTime: new Date(interval.endAt).toISOString(),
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

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
