import { getElapsedInterval } from '../../domain/dayIntervals';
import { listDaysUpTo } from '../../storage/dayRepository';
import { setTimestamp } from '../../storage/timestampRepository';
import { attemptTask, getDatabase, type ServiceContext } from '../core/context';
import { commitMutation } from '../core/mutation';
import { applyTimeout } from '../core/timeout';
import { creditReadings } from './crediting';
import { SENSOR_TIMEOUT_MS } from './healthQueries';
import { syncHealth, type ReadScope } from './healthSync';
import { updateTrackedDays } from './trackedDays';

/** The 7 days of iOS motion history overlap 8 dates. */
const MOTION_HISTORY_DAY_COUNT = 8;

async function syncMotionHistory(context: ServiceContext): Promise<void> {
  const { ports, resetCount } = context;
  const now = ports.clock.getNow();
  const intervals = listDaysUpTo(getDatabase(context), now, MOTION_HISTORY_DAY_COUNT)
    .filter((day) => day.startAt < day.endAt)
    .map((day) => getElapsedInterval(day, now));
  const readings = await applyTimeout(
    ports.clock,
    SENSOR_TIMEOUT_MS,
    ports.motion.readSteps(intervals),
  );
  await creditReadings(context, readings, resetCount);
}

/** Reads and credits every permitted step source, and returns whether none failed. */
export async function syncSteps(context: ServiceContext, scope: ReadScope): Promise<boolean> {
  const { clock } = context.ports;
  await commitMutation(context, (database) => updateTrackedDays(database, clock));

  const { resetCount } = context;
  const { rule, isClockBeforeFirstDay, permissions } = context.store.getState();
  if (rule === null || isClockBeforeFirstDay) return true;

  const reads: Promise<boolean>[] = [];
  if (permissions.health === 'granted') {
    reads.push(attemptTask(context, 'syncHealth', syncHealth(context, scope)));
  }
  if (permissions.motion === 'granted') {
    reads.push(attemptTask(context, 'syncMotionHistory', syncMotionHistory(context)));
  }
  const isComplete = (await Promise.all(reads)).every(Boolean);

  if (isComplete && reads.length > 0) {
    await commitMutation(context, (database) => {
      if (resetCount !== context.resetCount) return;
      setTimestamp(database, 'lastRefreshAt', clock.getNow());
    });
  }
  return isComplete;
}
