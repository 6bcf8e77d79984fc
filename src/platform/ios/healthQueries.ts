import {
  AuthorizationRequestStatus,
  ComparisonPredicateOperator,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryStatisticsForQuantity,
  type FilterForSamples,
} from '@kingstinct/react-native-healthkit';

import type { StepReading } from '../../domain/day';
import { isPermissionMissing, type PermissionStatus } from '../../domain/permissions';
import type { Interval } from '../../domain/time';

export const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';
export const PUSH_COUNT = 'HKQuantityTypeIdentifierPushCount';

export type QuantityType = typeof STEP_COUNT | typeof PUSH_COUNT;

/** HealthKit reveals whether read access was requested, but not the user's answer. */
const PERMISSION_STATUSES: Record<AuthorizationRequestStatus, PermissionStatus> = {
  [AuthorizationRequestStatus.unknown]: 'unknown',
  [AuthorizationRequestStatus.shouldRequest]: 'notRequested',
  [AuthorizationRequestStatus.unnecessary]: 'granted',
};

const MANUAL_SAMPLE_PREDICATE = {
  withMetadataKey: 'HKWasUserEntered',
  operatorType: ComparisonPredicateOperator.equalTo,
  value: true,
};

export async function getReadPermissionStatus(type: QuantityType): Promise<PermissionStatus> {
  if (!isHealthDataAvailable()) return 'unavailable';
  return PERMISSION_STATUSES[await getRequestStatusForAuthorization({ toRead: [type] })];
}

/** A statistics query merges overlapping watch and phone samples instead of adding them. */
async function querySum(type: QuantityType, filter: FilterForSamples): Promise<number> {
  const { sumQuantity } = await queryStatisticsForQuantity(type, ['cumulativeSum'], {
    filter,
    unit: 'count',
  });
  return sumQuantity?.quantity ?? 0;
}

async function readTotal(type: QuantityType, { startAt, endAt }: Interval): Promise<number> {
  // A date skipped by travel has an empty interval.
  if (endAt <= startAt) return 0;

  // With `strictStartDate` alone, a sample that spans midnight matches exactly one day.
  const date = { startDate: new Date(startAt), endDate: new Date(endAt), strictStartDate: true };
  const total = await querySum(type, { date });
  if (total === 0) return 0;

  // A predicate that excludes manual samples is reported to inflate the merged total.
  const manualTotal = await querySum(type, { date, metadata: MANUAL_SAMPLE_PREDICATE });
  return Math.max(Math.round(total - manualTotal), 0);
}

export async function readTotals(
  type: QuantityType,
  intervals: Interval[],
): Promise<StepReading[]> {
  // A query fails until access to its type has been requested.
  const isReadable = !isPermissionMissing(await getReadPermissionStatus(type));
  return Promise.all(
    intervals.map(async ({ startAt, endAt }) => ({
      startAt,
      endAt,
      steps: isReadable ? await readTotal(type, { startAt, endAt }) : 0,
    })),
  );
}
