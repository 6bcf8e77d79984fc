import type { CountdownContent } from '../../src/services/ports';
import type { DeviceState } from './deviceState';

export class FakeCountdown {
  constructor(private readonly state: DeviceState) {}

  /** Null while hidden. Android's notification times out at `endsAt`; a Live Activity stays. */
  get content(): CountdownContent | null {
    const { countdownContent, platform, now } = this.state;
    if (countdownContent === null) return null;
    return platform === 'android' && now >= countdownContent.endsAt ? null : countdownContent;
  }

  show(content: CountdownContent): void {
    this.state.countdownContent = content;
  }

  hide(): void {
    this.state.countdownContent = null;
  }
}
