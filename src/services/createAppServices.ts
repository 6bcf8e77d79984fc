import { toAppError, type AppErrorCode } from '../domain/appError';
import type { AppServices } from './appServices';
import { attemptTask, createServiceContext, type ServiceContext } from './core/context';
import { exportBackup, exportHistoryCsv, restoreBackup } from './fileTransfer';
import { startServices, syncWithDevice } from './lifecycle';
import { refreshPermissions, requestPermission } from './permissions';
import type { Ports } from './ports';
import { editSelection } from './protection/editSelection';
import { getRemainingMs } from './protection/endSession';
import { reconcileProtection } from './protection/reconcileProtection';
import { confirmSession, endSessionEarly } from './protection/sessions';
import {
  queryDayDetail,
  queryDefaultSessionMinutes,
  queryProgress,
  querySessionApps,
} from './queries';
import { resetAllData } from './resetAllData';
import { saveSettings, setReminderOn, setStrictModeOn, setWheelchairPushesOn } from './settings';
import { readUsualDaySteps } from './steps/healthQueries';
import { saveRule } from './steps/saveRule';
import { syncSteps } from './steps/stepSync';
import {
  approveConfirmation,
  cancelConfirmation,
  getConfirmationRemainingMs,
} from './strictConfirmation';

async function refreshSteps(context: ServiceContext): Promise<boolean> {
  await refreshPermissions(context);
  return syncSteps(context, 'full');
}

export function createAppServices(ports: Ports): AppServices {
  const context = createServiceContext(ports);

  /** After a failure, reconciles the blocks and rejects with an AppError, by default `errorCode`. */
  async function runUseCase<Result>(
    task: () => Promise<Result>,
    errorCode: AppErrorCode = 'unexpected',
  ): Promise<Result> {
    try {
      return await task();
    } catch (error) {
      await attemptTask(context, 'reconcileProtection', reconcileProtection(context));
      throw toAppError(error, errorCode);
    }
  }

  return {
    store: context.store,
    appInfo: ports.appInfo,
    links: ports.links,
    subscribeToEvents: (listener) => {
      context.eventListeners.add(listener);
      return () => {
        context.eventListeners.delete(listener);
      };
    },
    start: () => startServices(context),
    reopenDatabase: () => syncWithDevice(context),

    saveRule: (values) => runUseCase(() => saveRule(context, values)),
    refreshSteps: () => runUseCase(() => refreshSteps(context)),
    readUsualDaySteps: () => runUseCase(() => readUsualDaySteps(context)),

    requestPermission: (kind) => runUseCase(() => requestPermission(context, kind)),
    openSystemSettings: (kind) => runUseCase(() => ports.systemSettings.open(kind)),

    editSelection: () => runUseCase(() => editSelection(context)),
    confirmSession: (request) => runUseCase(() => confirmSession(context, request)),
    endSessionEarly: () => runUseCase(() => endSessionEarly(context)),
    reconcileProtection: () => reconcileProtection(context),

    updatePreferences: (changes) => runUseCase(() => saveSettings(context, changes)),
    setReminderOn: (isOn) => runUseCase(() => setReminderOn(context, isOn)),
    setWheelchairPushesOn: (isOn) => runUseCase(() => setWheelchairPushesOn(context, isOn)),
    setStrictModeOn: (isOn) => runUseCase(() => setStrictModeOn(context, isOn)),
    resetAllData: () => runUseCase(() => resetAllData(context), 'storage_failed'),

    approveConfirmation: () => approveConfirmation(context),
    cancelConfirmation: () => cancelConfirmation(context),

    exportBackup: () => runUseCase(() => exportBackup(context), 'share_failed'),
    exportHistoryCsv: () => runUseCase(() => exportHistoryCsv(context), 'share_failed'),
    restoreBackup: () => runUseCase(() => restoreBackup(context)),
    shareImage: (pngUri) => runUseCase(() => ports.files.shareImage(pngUri), 'share_failed'),

    getNow: () => ports.clock.getNow(),
    getSessionRemainingMs: () =>
      getRemainingMs(context.store.getState().activeSession, ports.clock),
    getConfirmationRemainingMs: () => getConfirmationRemainingMs(context),
    getSessionApps: () => querySessionApps(context),
    getDefaultSessionMinutes: () => queryDefaultSessionMinutes(context),
    getProgress: (dayCount) => queryProgress(context, dayCount),
    getDayDetail: (date) => queryDayDetail(context, date),
  };
}
