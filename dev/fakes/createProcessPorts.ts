import { version } from '../../package.json';
import type { PhonePlatform } from '../../src/domain/platform';
import type { Clock, FileExchange, Ports, SqlDatabase } from '../../src/services/ports';
import type { AppProcess } from './AppProcess';
import type { FakeDevice } from './FakeDevice';

const STORE_URLS: Record<PhonePlatform, string> = {
  ios: 'https://apps.apple.com/us/iphone/search?term=Stridejar',
  android: 'https://play.google.com/store/apps/details?id=app.stridejar',
};

function generateId(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x+/g, ({ length }) =>
    Math.floor(Math.random() * 16 ** length)
      .toString(16)
      .padStart(length, '0'),
  );
}

function bindClock(clock: Clock, appProcess: AppProcess): Clock {
  return {
    getNow: () => clock.getNow(),
    getMonotonicTime: () => clock.getMonotonicTime(),
    getTimeZone: () => clock.getTimeZone(),
    getLocalDate: (instant) => clock.getLocalDate(instant),
    getLocalMidnight: (date) => clock.getLocalMidnight(date),
    getLocalInstant: (date, time) => clock.getLocalInstant(date, time),
    setTimer: (delayMs, listener) => {
      const releaseTimer = appProcess.addSubscription(() =>
        clock.setTimer(delayMs, () => {
          releaseTimer();
          return listener();
        }),
      );
      return releaseTimer;
    },
  };
}

function bindDatabase(database: SqlDatabase, appProcess: AppProcess): SqlDatabase {
  return {
    execSync: (sql) => {
      appProcess.beginCall('database.execSync');
      database.execSync(sql);
    },
    runSync: (sql, parameters) => {
      appProcess.beginCall('database.runSync');
      database.runSync(sql, parameters);
    },
    getFirstSync: (sql, parameters) => {
      appProcess.assertAlive();
      return database.getFirstSync(sql, parameters);
    },
    getAllSync: (sql, parameters) => {
      appProcess.assertAlive();
      return database.getAllSync(sql, parameters);
    },
    withTransactionSync: (task) => {
      appProcess.assertAlive();
      database.withTransactionSync(() => {
        task();
        appProcess.beginCall('database.commit');
      });
    },
  };
}

/** Connects one app process to the fakes of `device`. */
export function createProcessPorts(
  device: FakeDevice,
  files: FileExchange,
  appProcess: AppProcess,
): Ports {
  const { health, motion, screenTime, widget, countdown, reminders, lifecycle, state } = device;
  const callPort = appProcess.callPort.bind(appProcess);
  const addSubscription = appProcess.addSubscription.bind(appProcess);

  return {
    health: {
      getPermissionStatus: () =>
        callPort('health.getPermissionStatus', () => health.getPermissionStatus()),
      requestPermission: () =>
        callPort('health.requestPermission', () => health.requestPermission()),
      requestWheelchairPermission: () =>
        callPort('health.requestWheelchairPermission', () =>
          health.wheelchairPermission.requestPermission(),
        ),
      readSteps: (intervals) => callPort('health.readSteps', () => health.readSteps(intervals)),
      readWheelchairPushes: (intervals) =>
        callPort('health.readWheelchairPushes', () => health.readWheelchairPushes(intervals)),
      subscribe: (listener) => addSubscription(() => health.subscribe(listener)),
    },
    motion: {
      getPermissionStatus: () =>
        callPort('motion.getPermissionStatus', () => motion.getPermissionStatus()),
      requestPermission: () =>
        callPort('motion.requestPermission', () => motion.requestPermission()),
      readSteps: (intervals) => callPort('motion.readSteps', () => motion.readSteps(intervals)),
      start: (today, listener) => addSubscription(() => motion.start(today, listener)),
    },
    screenTime: {
      maxAppCount: screenTime.maxAppCount,
      revocationVoidsTokens: screenTime.revocationVoidsTokens,
      authorize: () => callPort('screenTime.authorize', () => screenTime.authorize()),
      getAuthorizationStatus: () =>
        callPort('screenTime.getAuthorizationStatus', () => screenTime.getAuthorizationStatus()),
      subscribeToAuthorization: (listener) =>
        addSubscription(() => screenTime.subscribeToAuthorization(listener)),
      pickApps: (selection) =>
        callPort('screenTime.pickApps', () => screenTime.pickApps(selection)),
      setProtectedApps: (tokens) =>
        callPort('screenTime.setProtectedApps', () => screenTime.setProtectedApps(tokens)),
      scheduleReblock: (token, endsAt) =>
        callPort('screenTime.scheduleReblock', () => screenTime.scheduleReblock(token, endsAt)),
      unblock: (token) => callPort('screenTime.unblock', () => screenTime.unblock(token)),
      reblockApp: () => callPort('screenTime.reblockApp', () => screenTime.reblockApp()),
      clearAll: () => callPort('screenTime.clearAll', () => screenTime.clearAll()),
      openApp: (token) => callPort('screenTime.openApp', () => screenTime.openApp(token)),
      setBlockScreenContent: (content) =>
        callPort('screenTime.setBlockScreenContent', () =>
          screenTime.setBlockScreenContent(content),
        ),
    },
    widget: { write: (snapshot) => callPort('widget.write', () => widget.write(snapshot)) },
    countdown: {
      show: (content) => callPort('countdown.show', () => countdown.show(content)),
      hide: () => callPort('countdown.hide', () => countdown.hide()),
    },
    reminders: {
      getPermissionStatus: () =>
        callPort('reminders.getPermissionStatus', () => reminders.getPermissionStatus()),
      requestPermission: () =>
        callPort('reminders.requestPermission', () => reminders.requestPermission()),
      replaceAll: (pending) =>
        callPort('reminders.replaceAll', () => reminders.replaceAll(pending)),
    },
    clock: bindClock(device.clock, appProcess),
    lifecycle: {
      isForeground: () => lifecycle.isForeground,
      subscribe: (listener) => addSubscription(() => lifecycle.subscribe(listener)),
    },
    links: {
      getInitialUrl: () => Promise.resolve(appProcess.initialUrl),
      subscribe: (listener) => addSubscription(() => device.linkListeners.add(listener)),
    },
    files: {
      shareImage: (pngUri) => callPort('files.shareImage', () => files.shareImage(pngUri)),
      shareTextFile: (file) => callPort('files.shareTextFile', () => files.shareTextFile(file)),
      pickFile: () => callPort('files.pickFile', () => files.pickFile()),
      deleteSharedFiles: () => callPort('files.deleteSharedFiles', () => files.deleteSharedFiles()),
    },
    systemSettings: {
      open: (kind) => callPort('systemSettings.open', () => device.systemSettings.open(kind)),
    },
    logger: {
      warn: (message, cause) => {
        if (appProcess.isAlive) device.logger.warn(message, cause);
      },
    },
    appInfo: { platform: state.platform, version, storeUrl: STORE_URLS[state.platform] },
    openDatabase: () => {
      appProcess.beginCall('database.open');
      return bindDatabase(device.databaseFile.open(), appProcess);
    },
    deleteDatabase: () => {
      appProcess.beginCall('database.delete');
      device.databaseFile.delete();
    },
    getDeviceLocale: () => state.locale,
    generateId,
  };
}
