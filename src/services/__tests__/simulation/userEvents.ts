import { AppError, type AppErrorCode } from '../../../domain/appError';
import { isPermissionMissing } from '../../../domain/permissions';
import type { AppServices } from '../../appServices';
import { selectApps } from '../setUp';
import type { SimulationEvent, UserEvent } from './events';
import type { Simulation } from './model';
import { readRecords } from './records';

type Handler<Event> = (app: AppServices, event: Event, simulation: Simulation) => Promise<unknown>;

const HANDLERS: { [Type in UserEvent['type']]: Handler<UserEvent & { type: Type }> } = {
  saveRule: (app, { values }) => app.saveRule(values),
  selectApps: (_app, { tokens }, { device }) => selectApps(device, tokens),
  confirm: (app, { appToken, minutesBooked }) => app.confirmSession({ appToken, minutesBooked }),
  endEarly: (app) => app.endSessionEarly(),
  refresh: (app) => app.refreshSteps(),
  reconcile: (app) => app.reconcileProtection(),
  enableReminder: (app) => app.setReminderOn(true),
  reset: (app) => app.resetAllData(),
  authorize: async (app) => {
    const isOffered = isPermissionMissing(app.store.getState().permissions.screenTime);
    if (isOffered) await app.requestPermission('screenTime');
  },
  exportBackup: async (app, _event, { device, model }) => {
    // Settings is unreachable before the first rule exists.
    if (readRecords(device.database).rules.length === 0) return;
    await app.exportBackup();
    model.backupText = device.files.sharedFiles.at(-1)?.text ?? model.backupText;
  },
  restoreBackup: (app, _event, { device, model }) => {
    if (model.backupText !== null) device.files.setNextPickedFile(model.backupText);
    return app.restoreBackup();
  },
};

export function isUserEvent(event: SimulationEvent): event is UserEvent {
  return event.type in HANDLERS;
}

/** Returns the code with which the use case rejects, or null. Rethrows any other error type. */
export async function applyUserEvent(
  simulation: Simulation,
  event: UserEvent,
): Promise<AppErrorCode | null> {
  const { app } = simulation.device;
  const handleEvent = HANDLERS[event.type] as Handler<UserEvent>;
  try {
    if (app !== null) await handleEvent(app, event, simulation);
    return null;
  } catch (error) {
    if (error instanceof AppError) return error.code;
    throw error;
  }
}
