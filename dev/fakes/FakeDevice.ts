import type { AppServices } from '../../src/services/appServices';
import { createAppServices } from '../../src/services/createAppServices';
import type { FileExchange, GuardDialogs, SqlDatabase } from '../../src/services/ports';
import { AppProcess } from './AppProcess';
import { CallMonitor, type CallInterceptor, type CallName } from './CallMonitor';
import { createProcessPorts } from './createProcessPorts';
import type { DatabaseFile } from './databaseFile';
import type { DeviceState } from './deviceState';
import { FakeClock } from './FakeClock';
import { FakeCountdown } from './FakeCountdown';
import { FakeFiles } from './FakeFiles';
import { FakeHealth } from './FakeHealth';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeLogger } from './FakeLogger';
import { FakeMotion } from './FakeMotion';
import { FakeReminders } from './FakeReminders';
import { FakeScreenTime } from './FakeScreenTime';
import { FakeSystemSettings } from './FakeSystemSettings';
import { FakeWidget } from './FakeWidget';
import { ListenerSet } from './ListenerSet';

/** Parts that a person operates. Without them, the fakes return scripted results. */
export interface InteractivePorts {
  dialogs?: GuardDialogs;
  files?: FileExchange;
}

interface LaunchOptions {
  /** False launches the app as a background health delivery would. */
  isForeground?: boolean;
  /** False leaves the status `unknown` until `screenTime.settleAuthorization`. */
  settlesAuthorization?: boolean;
}

/** A phone that runs the real services. The preview, the tests and the benchmarks share it. */
export class FakeDevice {
  readonly clock: FakeClock;
  readonly health: FakeHealth;
  readonly motion: FakeMotion;
  readonly screenTime: FakeScreenTime;
  readonly widget: FakeWidget;
  readonly countdown: FakeCountdown;
  readonly reminders: FakeReminders;
  readonly lifecycle = new FakeLifecycle();
  readonly linkListeners = new ListenerSet<[url: string]>();
  readonly files = new FakeFiles();
  readonly systemSettings = new FakeSystemSettings();
  readonly logger = new FakeLogger();
  /** The services of the running app, or null while it is killed. */
  app: AppServices | null = null;
  private readonly monitor = new CallMonitor();
  private appProcess: AppProcess | null = null;
  private nextInitialUrl: string | null = null;

  constructor(
    readonly state: DeviceState,
    readonly databaseFile: DatabaseFile,
    private readonly interactivePorts: InteractivePorts = {},
  ) {
    this.clock = new FakeClock(state, this.monitor);
    this.health = new FakeHealth(state, this.clock, this.monitor);
    this.motion = new FakeMotion(state, this.clock);
    this.screenTime = new FakeScreenTime(state, this.clock, this.monitor, interactivePorts.dialogs);
    this.widget = new FakeWidget(state, this.monitor);
    this.countdown = new FakeCountdown(state);
    this.reminders = new FakeReminders(state, this.monitor);
  }

  /** A connection for direct SQL, which neither `killApp` nor the call interceptor affects. */
  get database(): SqlDatabase {
    return this.databaseFile.open();
  }

  /**
   * Kills a running instance and starts a new one. Resolves after `start` has finished or is
   * blocked on a fake timer, and after the authorization status has settled.
   */
  async launchApp({
    isForeground = true,
    settlesAuthorization = true,
  }: LaunchOptions = {}): Promise<AppServices> {
    this.killApp();
    this.lifecycle.isForeground = isForeground;
    this.screenTime.unsettleAuthorization();
    this.appProcess = new AppProcess(this.monitor, this.nextInitialUrl);
    this.nextInitialUrl = null;

    const files = this.interactivePorts.files ?? this.files;
    const app = createAppServices(createProcessPorts(this, files, this.appProcess));
    this.app = app;
    await this.monitor.waitUntilIdle(app.start());
    if (settlesAuthorization) await this.screenTime.settleAuthorization();
    return app;
  }

  /** Removes the app's timers and listeners, and makes its later calls throw without an effect. */
  killApp(): void {
    this.appProcess?.kill();
    this.appProcess = null;
    this.app = null;
    this.lifecycle.isForeground = false;
  }

  /** Kills the app and restarts monotonic time. The blocks and the wall clock are unaffected. */
  reboot(): void {
    this.killApp();
    this.state.bootCount += 1;
    this.state.elapsedMs = 0;
  }

  /** Has no effect while the app is killed. */
  async setForeground(isForeground: boolean): Promise<void> {
    if (this.app === null) return;
    await this.monitor.waitUntilIdle(this.lifecycle.setForeground(isForeground));
  }

  /**
   * Brings a running app to the foreground and delivers `url`. While the app is killed, `url`
   * becomes the initial URL of the next `launchApp`.
   */
  async openLink(url: string): Promise<void> {
    if (this.app === null) {
      this.nextInitialUrl = url;
      return;
    }
    await this.setForeground(true);
    await this.monitor.waitUntilIdle(this.linkListeners.emit(url));
  }

  /** Records phone steps at the current instant, in the motion sensor and in the health store. */
  recordSteps(steps: number): void {
    this.motion.recordSteps(steps);
    this.health.addSample({ steps });
  }

  /**
   * Calls `interceptor` before every asynchronous port call and database write. If it throws or
   * calls `killApp`, that call fails without an effect.
   */
  setCallInterceptor(interceptor: CallInterceptor | null): void {
    this.monitor.interceptor = interceptor;
  }

  failNextCall(name: CallName): void {
    this.monitor.failNextCall(name);
  }

  /** Awaits the work that the app can do without the clock advancing. */
  waitUntilIdle(): Promise<void> {
    return this.monitor.waitUntilIdle();
  }

  /** Kills the app and frees the database, whose memory is not garbage-collected in sql.js. */
  dispose(): void {
    this.killApp();
    this.databaseFile.delete();
  }
}
