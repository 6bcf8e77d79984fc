import { AppError } from '../domain/appError';
import type { Settings } from '../domain/settings';
import { getDayContaining, listDaysFrom, updateDay } from '../storage/dayRepository';
import { updateSettings } from '../storage/settingsRepository';
import type { ChangeOutcome } from './appServices';
import type { ServiceContext } from './core/context';
import { commitMutation } from './core/mutation';
import { refreshPermissions, requestPermission } from './permissions';
import { syncSteps } from './steps/stepSync';
import { updateTrackedDays } from './steps/trackedDays';
import { confirmRestrictedChange } from './strictConfirmation';

export function saveSettings(context: ServiceContext, changes: Partial<Settings>): Promise<void> {
  return commitMutation(context, (database) => updateSettings(database, changes));
}

export async function setReminderOn(context: ServiceContext, isOn: boolean): Promise<void> {
  if (isOn) {
    const status = await requestPermission(context, 'notifications');
    if (status !== 'granted') {
      throw new AppError('notifications_denied', `The notification permission is ${status}`);
    }
  }
  await saveSettings(context, { reminderOn: isOn });
}

export async function setStrictModeOn(
  context: ServiceContext,
  isOn: boolean,
): Promise<ChangeOutcome> {
  if (!isOn && !(await confirmRestrictedChange(context, 'disableStrictMode'))) return 'cancelled';
  await saveSettings(context, { strictModeOn: isOn });
  return 'applied';
}

/** Applies from today on. Past days keep their value, so that reading them again credits nothing. */
export async function setWheelchairPushesOn(context: ServiceContext, isOn: boolean): Promise<void> {
  const { health, clock } = context.ports;
  if (isOn) {
    const status = await health.requestWheelchairPermission();
    if (status !== 'granted') {
      throw new AppError('wheelchair_permission_denied', `The wheelchair permission is ${status}`);
    }
    await refreshPermissions(context);
  }

  await commitMutation(context, (database) => {
    updateTrackedDays(database, clock);
    updateSettings(database, { wheelchairPushesOn: isOn });
    const now = clock.getNow();
    const todayDate = getDayContaining(database, now)?.date ?? clock.getLocalDate(now);
    for (const day of listDaysFrom(database, todayDate)) {
      updateDay(database, { ...day, includesPushes: isOn });
    }
  });
  await syncSteps(context, 'recent');
}
