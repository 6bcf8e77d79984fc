import type { PermissionStatus } from '../../src/domain/permissions';
import type { PickedApps } from '../../src/domain/selection';
import type { EpochMs } from '../../src/domain/time';
import type {
  BlockScreenContent,
  GuardDialogs,
  Listener,
  ScreenTimeGuard,
  Unsubscribe,
} from '../../src/services/ports';
import type { AsyncMethodName, CallMonitor } from './CallMonitor';
import type { DeviceState, ReblockSchedule } from './deviceState';
import type { FakeClock } from './FakeClock';
import { FakePermissionSource } from './FakePermissionSource';
import { INSTALLED_APPS } from './installedApps';
import { ListenerSet } from './ListenerSet';

const IOS_MAX_APP_COUNT = 50;

/** The system's app blocker. Its re-block fires on the fake clock, also while the app is killed. */
export class FakeScreenTime {
  /** The apps that the picker sheet lists. */
  installedApps = INSTALLED_APPS;
  /** The tokens that `openApp` brought to the foreground, oldest first. */
  readonly openedTokens: string[] = [];
  private readonly permission: FakePermissionSource;
  private readonly listeners = new ListenerSet<[status: PermissionStatus]>();
  private isAuthorizationSettled = false;
  private pickerResult: PickedApps | null = null;
  private isNextPickScripted = false;

  constructor(
    private readonly state: DeviceState,
    private readonly clock: FakeClock,
    private readonly monitor: CallMonitor,
    private readonly dialogs?: GuardDialogs,
  ) {
    this.permission = new FakePermissionSource(state, 'screenTime');
    clock.observeTime(() => this.reblockIfDue());
  }

  get maxAppCount(): number {
    return this.state.platform === 'ios' ? IOS_MAX_APP_COUNT : Infinity;
  }

  get revocationVoidsTokens(): boolean {
    return this.state.platform === 'ios';
  }

  get blockedTokens(): string[] {
    return this.state.protectedTokens.filter((token) => this.isBlocked(token));
  }

  get schedule(): ReblockSchedule | null {
    return this.state.reblockSchedule;
  }

  get blockScreenContent(): BlockScreenContent | null {
    return this.state.blockScreenContent;
  }

  isBlocked(token: string): boolean {
    const isExempt = this.schedule?.token === token && this.schedule.isUnblocked;
    return this.permission.isGranted && this.state.protectedTokens.includes(token) && !isExempt;
  }

  /**
   * Sets what the user picks, with null for Cancel. On a device with `dialogs`, it replaces the
   * picker sheet for one call.
   */
  setPickerResult(appTokens: string[] | null, categoryCount = 0): void {
    this.isNextPickScripted = true;
    this.pickerResult =
      appTokens === null
        ? null
        : { selectionData: JSON.stringify(appTokens), appTokens: [...appTokens], categoryCount };
  }

  /** Sets the user's answer to all later authorization dialogs. The default is `granted`. */
  setRequestResult(status: PermissionStatus): void {
    this.permission.setRequestResult(status);
  }

  /** Changes the authorization as the system settings would, and notifies a running app. */
  setAuthorizationStatus(status: PermissionStatus): Promise<void> {
    this.permission.setPermissionStatus(status);
    if (status !== 'granted' && this.revocationVoidsTokens) this.clearAll();
    return this.settleAuthorization();
  }

  revokeAuthorization(): Promise<void> {
    return this.setAuthorizationStatus('denied');
  }

  /** Makes the status `unknown`, as it is at each launch. */
  unsettleAuthorization(): void {
    this.isAuthorizationSettled = false;
  }

  /** Replaces `unknown` with the actual status, notifies a running app and awaits its work. */
  settleAuthorization(): Promise<void> {
    this.isAuthorizationSettled = true;
    return this.monitor.waitUntilIdle(this.listeners.emit(this.getAuthorizationStatus()));
  }

  failNextCall(methodName: AsyncMethodName<ScreenTimeGuard>): void {
    this.monitor.failNextCall(`screenTime.${methodName}`);
  }

  async authorize(): Promise<PermissionStatus> {
    const needsDisclosure = this.state.platform === 'android' && !this.permission.isGranted;
    const isDeclined =
      needsDisclosure && (await this.dialogs?.presentAccessibilityDisclosure()) === false;
    if (!isDeclined) this.permission.requestPermission();
    await this.settleAuthorization();
    return this.getAuthorizationStatus();
  }

  getAuthorizationStatus(): PermissionStatus {
    return this.isAuthorizationSettled ? this.permission.getPermissionStatus() : 'unknown';
  }

  subscribeToAuthorization(listener: Listener<[status: PermissionStatus]>): Unsubscribe {
    return this.listeners.add(listener);
  }

  async pickApps(currentSelection: PickedApps | null): Promise<PickedApps | null> {
    this.assertAuthorized();
    if (this.dialogs === undefined || this.isNextPickScripted) {
      this.isNextPickScripted = false;
      return this.pickerResult;
    }
    const { installedApps } = this;
    return this.dialogs.presentAppPicker(() => Promise.resolve(installedApps), currentSelection);
  }

  setProtectedApps(tokens: string[]): void {
    if (tokens.length > this.maxAppCount) {
      throw new Error(`tokens.length (${tokens.length}) exceeds maxAppCount (${this.maxAppCount})`);
    }
    this.state.protectedTokens = [...tokens];
    if (this.schedule !== null && !tokens.includes(this.schedule.token)) this.reblockApp();
  }

  scheduleReblock(token: string, endsAt: EpochMs): void {
    this.assertAuthorized();
    const { elapsedMs, bootId } = this.clock.getMonotonicTime();
    this.state.reblockSchedule = {
      token,
      endsAt,
      endsAtElapsedMs: elapsedMs + endsAt - this.clock.getNow(),
      bootId,
      isUnblocked: this.schedule?.token === token && this.schedule.isUnblocked,
    };
    this.reblockIfDue();
  }

  unblock(token: string): void {
    this.assertAuthorized();
    if (this.schedule?.token !== token) {
      throw new Error(`No future re-block is scheduled for token (${token})`);
    }
    this.schedule.isUnblocked = true;
  }

  reblockApp(): void {
    this.state.reblockSchedule = null;
  }

  clearAll(): void {
    this.setProtectedApps([]);
  }

  openApp(token: string): void {
    if (this.state.platform === 'android') this.openedTokens.push(token);
  }

  setBlockScreenContent(content: BlockScreenContent): void {
    this.state.blockScreenContent = content;
  }

  /** iOS schedules by the wall clock. Android also applies a monotonic deadline until a reboot. */
  private reblockIfDue(): void {
    if (this.schedule === null) return;
    const { elapsedMs, bootId } = this.clock.getMonotonicTime();
    const isMonotonicDeadlineDue =
      this.state.platform === 'android' &&
      this.schedule.bootId === bootId &&
      elapsedMs >= this.schedule.endsAtElapsedMs;
    if (isMonotonicDeadlineDue || this.clock.getNow() >= this.schedule.endsAt) this.reblockApp();
  }

  private assertAuthorized(): void {
    if (!this.permission.isGranted) {
      throw new Error(`Authorization status is ${this.permission.getPermissionStatus()}`);
    }
  }
}
