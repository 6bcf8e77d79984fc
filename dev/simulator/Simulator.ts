import type { PermissionKind, PermissionStatus } from '../../src/domain/permissions';
import type { PhonePlatform } from '../../src/domain/platform';
import { MS_PER_SECOND } from '../../src/domain/time';
import type { AppServices } from '../../src/services/appServices';
import type { InstalledApp, Unsubscribe } from '../../src/services/ports';
import type { CallName } from '../fakes/CallMonitor';
import { createDeviceState, type DeviceState } from '../fakes/deviceState';
import type { FakeDevice } from '../fakes/FakeDevice';
import { ListenerSet } from '../fakes/ListenerSet';
import type { PreviewHost } from '../host/previewHost';
import { replayDemoHistory } from './demoHistory';
import { findPreviewApp } from './previewApps';
import {
  cancelAppDialogs,
  createNewPhoneState,
  createPreviewDevice,
  setDialogAnswer,
} from './previewDevice';

const WALKING_STEPS_PER_SECOND = 5;
const PAINT_DELAY_MS = 100;

export type PhoneScreen =
  | { name: 'stridejar' | 'home' | 'systemSettings' | 'loadingHistory' }
  | { name: 'otherApp'; app: InstalledApp };

/** Runs a fake device in real time, saves it, and tracks what its screen shows. */
export class Simulator {
  device: FakeDevice;
  /** The services that the phone renders. Null while Stridejar is closed or launching. */
  app: AppServices | null = null;
  launchCount = 0;
  screen: PhoneScreen = { name: 'home' };
  isWalking = false;
  deniesPermissionRequests = false;
  /** Increases with every change. */
  version = 0;
  private readonly listeners = new ListenerSet();
  private actionQueue = Promise.resolve();
  private isDatabaseDirty = false;
  private lastTickAt = Date.now();

  constructor(private readonly host: PreviewHost) {
    const savedJson = host.loadState();
    this.device = this.createDevice(
      savedJson === null
        ? createNewPhoneState('ios', host.initialNow)
        : (JSON.parse(savedJson) as DeviceState),
    );
  }

  async start(): Promise<void> {
    await this.runAction(() => this.openStridejar());
    setInterval(() => void this.runAction(() => this.followRealTime()), MS_PER_SECOND);
    this.host.onUnload?.(() => this.saveDevice());
  }

  readonly subscribe = (listener: () => void): Unsubscribe => this.listeners.add(listener);

  /** Runs `action` after all earlier ones, then saves the device and notifies the subscribers. */
  runAction(action: () => unknown): Promise<void> {
    this.actionQueue = this.actionQueue
      .then(action)
      .then(() => {
        this.saveDevice();
        for (const { message, cause } of this.device.logger.entries.splice(0)) {
          console.warn(message, cause);
        }
        return this.notifySubscribers();
      })
      .catch(console.error);
    return this.actionQueue;
  }

  /** Brings Stridejar to the foreground, and launches it if it is closed. */
  async openStridejar(url?: string): Promise<void> {
    if (url !== undefined) await this.device.openLink(url);
    if (this.app === null) {
      this.app = await this.device.launchApp();
      this.launchCount += 1;
    }
    await this.showScreen({ name: 'stridejar' });
  }

  closeStridejar(): void {
    this.device.killApp();
    cancelAppDialogs();
    this.app = null;
    if (this.screen.name === 'stridejar') this.screen = { name: 'home' };
  }

  async showScreen(screen: PhoneScreen): Promise<void> {
    this.screen = screen;
    await this.device.setForeground(screen.name === 'stridejar');
  }

  rebootPhone(): void {
    this.closeStridejar();
    this.device.reboot();
    this.screen = { name: 'home' };
  }

  async addSteps(steps: number): Promise<void> {
    this.device.recordSteps(steps);
    await this.device.motion.emitReading();
  }

  setWalking(isWalking: boolean): void {
    this.isWalking = isWalking;
  }

  /** Stridejar leaves the foreground meanwhile, as it does for a visit to the system settings. */
  async setPermission(kind: PermissionKind, status: PermissionStatus): Promise<void> {
    await this.device.setForeground(false);
    if (kind === 'screenTime') await this.device.screenTime.setAuthorizationStatus(status);
    else this.device.state.permissions[kind] = status;
    await this.showScreen(this.screen);
  }

  setDeniesPermissionRequests(isDenied: boolean): void {
    this.deniesPermissionRequests = isDenied;
    setDialogAnswer(this.device, isDenied);
  }

  async setPlatform(platform: PhonePlatform): Promise<void> {
    this.closeStridejar();
    this.device.state.platform = platform;
    await this.openStridejar();
  }

  async erasePhone(): Promise<void> {
    this.replaceDevice(createNewPhoneState(this.device.state.platform, this.host.initialNow));
    await this.openStridejar();
  }

  async loadDemoHistory(): Promise<void> {
    const { now, timeZone, platform } = this.device.state;
    this.replaceDevice(createDeviceState({ now, timeZone, platform }));
    this.screen = { name: 'loadingHistory' };
    await this.notifySubscribers();
    // The replay blocks the thread for seconds, so the loading screen has to be painted first.
    await new Promise((resolve) => setTimeout(resolve, PAINT_DELAY_MS));
    await replayDemoHistory(this.device);
    await this.openStridejar();
  }

  private replaceDevice(state: DeviceState): void {
    this.closeStridejar();
    this.device.dispose();
    this.device = this.createDevice(state);
  }

  private createDevice(state: DeviceState): FakeDevice {
    const device = createPreviewDevice(state, this.host);
    setDialogAnswer(device, this.deniesPermissionRequests);
    device.setCallInterceptor((name) => this.handleCall(name));
    return device;
  }

  private handleCall(name: CallName): void {
    if (name.startsWith('database.')) this.isDatabaseDirty = true;
    if (name === 'systemSettings.open') {
      void this.runAction(() => this.showScreen({ name: 'systemSettings' }));
    }
    if (name === 'screenTime.openApp' && this.app !== null) {
      void this.runAction(async () => {
        const app = findPreviewApp(this.device.screenTime.openedTokens.at(-1));
        const isAndroid = this.device.state.platform === 'android';
        if (isAndroid && app !== undefined) await this.showScreen({ name: 'otherApp', app });
      });
    }
  }

  /** Advances by whole seconds, so that timer jitter skips no value of a countdown. */
  private async followRealTime(): Promise<void> {
    const elapsedMs = Math.round((Date.now() - this.lastTickAt) / MS_PER_SECOND) * MS_PER_SECOND;
    this.lastTickAt += elapsedMs;
    if (this.isWalking) this.device.recordSteps(WALKING_STEPS_PER_SECOND);
    await this.device.clock.advanceTime(Math.max(0, elapsedMs));
  }

  private notifySubscribers(): Promise<void> {
    this.version += 1;
    return this.listeners.emit();
  }

  private saveDevice(): void {
    this.host.saveState(JSON.stringify(this.device.state));
    if (this.isDatabaseDirty) this.host.saveDatabase?.();
    this.isDatabaseDirty = false;
  }
}
