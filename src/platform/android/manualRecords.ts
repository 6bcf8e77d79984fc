import { readRecords, RecordingMethod, type RecordResult } from 'react-native-health-connect';

import { MS_PER_HOUR, type Interval } from '../../domain/time';
import type { CountRecordType } from './healthPermissions';
import { createTimeRangeFilter, hasErrorCode } from './healthQueries';

/** The largest page that Health Connect allows. Each page counts against its rate limit. */
const RECORD_PAGE_SIZE = 5000;
/** Records are selected by start time, so the query starts early to find those that overlap. */
export const RECORD_LOOKBACK_MS = 24 * MS_PER_HOUR;

/**
 * One stored record of zero duration makes the client reject its whole page. The origins are then
 * read separately, so that only the origin with that record goes unchecked.
 */
export async function readManualCount(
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
